import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

/** A field reports its box here as it gains the focus, and null as it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => {},
);

/**
 * A scroller that keeps the focused field in view as the keyboard takes its
 * room. iOS does not do that for a field of several lines.
 */
export function FormScroll({ style, children }: ViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const window = useRef({ top: 0, height: 0 }).current;

  const reveal = useCallback(
    (field: View | null) => {
      focused.current = field;
      if (field && content.current) {
        field.measureLayout(content.current, (_left, top, _width, height) => {
          const y = Math.min(top, top + height + space.sm - window.height);
          if (y > window.top) {
            scroller.current?.scrollTo({ y, animated: false });
          }
        });
      }
    },
    [window],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (window.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        window.height = nativeEvent.layout.height;
        reveal(focused.current);
      }}
      style={styles.scroller}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <FocusedFieldContext value={reveal}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: space.xs },
  grow: { flexGrow: 1 },
});
