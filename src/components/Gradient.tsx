import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColourName } from '../theme';

interface Props {
  top: ColourName;
  bottom: ColourName;
  /** How far down, from 0 to 1, the bottom colour is reached. */
  reach?: number;
}

/** Fills its parent from behind. */
export const Gradient = memo(function Gradient({
  top,
  bottom,
  reach = 1,
}: Props): ReactNode {
  const { colours } = useTheme();
  const id = `wash${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={styles.behind}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colours[top]} />
            <Stop offset={reach} stopColor={colours[bottom]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
