import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../theme';
import { Button, ButtonPair } from './Button';
import { Type } from './Type';

interface Props {
  title: string;
  message?: string;
  /** The words on the button that closes it with nothing done. */
  closeLabel?: string;
  onClose(): void;
  /** Goes ahead with something that cannot be undone. */
  confirm?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** A question at the foot of the screen, within a thumb's reach. Open while mounted. */
export function Dialog({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  confirm,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.sheet}>
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <Type variant="heading" role="heading">
              {title}
            </Type>
            {Boolean(message) && <Type>{message}</Type>}
            {children}
          </ScrollView>
          <ButtonPair>
            <Button label={closeLabel} onPress={onClose} />
            {confirm && <Button kind="danger" {...confirm} />}
          </ButtonPair>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: space.md,
    margin: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
    boxShadow: `0 4px 16px ${colours.shadow}`,
  },
  scroller: { flexGrow: 0, outlineWidth: 0, outlineStyle: 'solid' },
  content: { gap: space.md },
}));
