import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  visible: boolean;
  children: ReactNode;
}

/**
 * Fills its parent, and keeps `children` mounted while `visible` is false.
 * `display: 'none'` would zero a list's measurements and lose its scroll offset.
 */
export function Layer({ visible, children }: Props): ReactNode {
  return (
    <View
      aria-hidden={!visible}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !visible && styles.hidden]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
