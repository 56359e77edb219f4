import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../../domain/geo';
import { fonts, useTheme } from '../../../theme';

interface Props {
  size: number;
  arrived: boolean;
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

/** The ring, ticks and letters, with north at the top. */
export const DialFace = memo(function DialFace({
  size,
  arrived,
}: Props): ReactNode {
  const { colours } = useTheme();
  const ring = arrived ? colours.good : colours.gumDeep;
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={RADIUS} fill={arrived ? colours.goodWash : colours.paper} />
      <Path d={SMALL_TICKS} stroke={colours.straw} strokeWidth={1} />
      <Path d={LARGE_TICKS} stroke={ring} strokeWidth={2} />
      <Circle r={RADIUS} fill="none" stroke={ring} strokeWidth={2.2} />
      {['N', 'E', 'S', 'W'].map((letter, quarter) => (
        <Text
          key={letter}
          y={-71}
          transform={`rotate(${90 * quarter})`}
          textAnchor="middle"
          fontFamily={fonts.slab}
          fontSize={15}
          fill={letter === 'N' ? colours.danger : colours.inkMuted}
        >
          {letter}
        </Text>
      ))}
    </Svg>
  );
});
