import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { Gradient } from './Gradient';

export interface PageProps {
  plate?: ReactNode;
  /** Otherwise the children share the height, and bring their own list. */
  scroll?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar is below, and keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  children: ReactNode;
}

/** The ground, margins and safe areas of every screen. */
export function Page({
  plate,
  scroll,
  footer,
  aboveTabs,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top + space.sm,
    paddingBottom: aboveTabs ? 0 : bottom,
  };
  return (
    <View style={[styles.page, insets]}>
      <Gradient top="groundTop" bottom="ground" reach={0.45} />
      {plate}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!aboveTabs}
        style={styles.fill}
      >
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.content, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.ground },
  fill: { flex: 1 },
  content: { gap: space.md, padding: space.md },
  scroller: { marginTop: space.xs },
  scrolled: { flexGrow: 1, paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
