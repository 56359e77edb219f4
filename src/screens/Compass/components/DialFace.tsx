import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../../domain/geo';
import { fonts, useTheme } from '../../../theme';
import { Upright } from '../../shared/heading/Pointing';

interface Props {
  size: number;
  arrived: boolean;
  /** False until north is known. */
  lettered: boolean;
}

const RADIUS = 98;

/** Marks running in from the rim, every so many degrees. */
function ticks(every: number, length: number): string {
  return Array.from({ length: 360 / every }, (_, index) => {
    const x = Math.sin(index * every * RADIANS_PER_DEGREE);
    const y = -Math.cos(index * every * RADIANS_PER_DEGREE);
    const at = (radius: number): string =>
      `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
    return `M${at(RADIUS)} L${at(RADIUS - length)}`;
  }).join(' ');
}

const SMALL_TICKS = ticks(15, 6);
const LARGE_TICKS = ticks(45, 11);
/** Each with the way from the centre to it: rightwards, then downwards. */
const LETTERS = [
  ['N', 0, -1],
  ['E', 1, 0],
  ['S', 0, 1],
  ['W', -1, 0],
] as const;
const LETTER_BOX = 40;

/** The ring, ticks and letters, with north at the top. */
export const DialFace = memo(function DialFace({
  size,
  arrived,
  lettered,
}: Props): ReactNode {
  const { colours } = useTheme();
  const ring = arrived ? colours.good : colours.gumDeep;
  const inset = (way: number): number =>
    size * (0.5 + 0.385 * way) - LETTER_BOX / 2;
  return (
    <>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={RADIUS} fill={arrived ? colours.goodWash : colours.paper} />
        <Path d={SMALL_TICKS} stroke={colours.straw} strokeWidth={1} />
        <Path d={LARGE_TICKS} stroke={ring} strokeWidth={2} />
        <Circle r={RADIUS} fill="none" stroke={ring} strokeWidth={2.2} />
      </Svg>
      {lettered &&
        LETTERS.map(([letter, right, down]) => {
          const color = letter === 'N' ? colours.danger : colours.inkMuted;
          return (
            <Upright
              key={letter}
              style={[styles.box, { left: inset(right), top: inset(down) }]}
            >
              <Text
                allowFontScaling={false}
                style={[styles.letter, { color, fontSize: 0.075 * size }]}
              >
                {letter}
              </Text>
            </Upright>
          );
        })}
    </>
  );
});

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: LETTER_BOX,
    height: LETTER_BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { fontFamily: fonts.slab },
});
