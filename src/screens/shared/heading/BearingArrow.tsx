import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useHeading } from '../../../hooks/useStores';
import { useTheme } from '../../../theme';
import { Pointing } from './Pointing';

interface Props {
  bearing: number;
  size: number;
}

const OUTLINE = 'M0 -48 L23 -9 L11 -12 V40 H-11 V-12 L-23 -9 Z';

const Shape = observer(function Shape({
  size,
}: Pick<Props, 'size'>): ReactNode {
  const { colours } = useTheme();
  const inDoubt = useHeading().hint !== null;
  const edge = size > 100 ? 2 : 4;
  return (
    <Svg width={size} height={size} viewBox="-52 -52 104 104">
      <Path
        d={OUTLINE}
        fill={inDoubt ? colours.hairline : colours.action}
        stroke={colours.ink}
        strokeWidth={edge}
        strokeDasharray={inDoubt ? [2 * edge, 1.5 * edge] : undefined}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

/** Points along a bearing. It is drawn hollow while the heading is in doubt. */
export const BearingArrow = observer(function BearingArrow({
  bearing,
  size,
}: Props): ReactNode {
  return (
    useHeading().isKnown && (
      <Pointing name="Arrow" bearing={bearing}>
        <Shape size={size} />
      </Pointing>
    )
  );
});
