import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../theme';
import { FormScroll } from './FormScroll';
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
          <FormScroll style={[styles.content, styles.scrolled]}>
            {children}
          </FormScroll>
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
  scrolled: { paddingTop: space.sm },
  footer: { gap: space.sm, padding: space.md, paddingTop: space.sm },
}));
