import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useHeading } from '../../../hooks/useStores';
import { BearingArrow } from '../../shared/heading/BearingArrow';
import { Pointing } from '../../shared/heading/Pointing';
import type { Journey } from '../Journey';
import { DialFace } from './DialFace';

interface Props {
  journey: Journey;
}

/** At the least, the dial's letters are 13 points. */
const SMALLEST = 176;
const LARGEST = 320;

const Needle = observer(function Needle({
  journey,
  size,
}: Props & { size: number }): ReactNode {
  const { leg, stage } = journey;
  if (!leg) {
    return <Icon name="crosshairs-question" size={0.3 * size} colour="straw" />;
  }
  // Closer than the GPS can tell, the bearing is only noise.
  if (stage === 'arrived' && leg.metres <= leg.accuracy) {
    return <Icon name="check-bold" size={0.45 * size} colour="good" />;
  }
  return <BearingArrow bearing={leg.bearing} size={0.72 * size} />;
});

/** The dial and its arrow, as large as the rest of the screen leaves room for. */
export const Dial = observer(function Dial({ journey }: Props): ReactNode {
  const { isKnown } = useHeading();
  const [size, setSize] = useState(SMALLEST);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(
          Math.max(SMALLEST, Math.floor(Math.min(layout.width, layout.height))),
        )
      }
    >
      <View style={styles.layer}>
        <Pointing bearing={0}>
          <DialFace
            size={size}
            lettered={isKnown}
            arrived={journey.stage === 'arrived'}
          />
        </Pointing>
      </View>
      <View style={styles.layer}>
        <Needle journey={journey} size={size} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The turning face is a square, whose corners would otherwise be scrolled to.
  room: {
    flexGrow: 1,
    minHeight: SMALLEST,
    maxHeight: LARGEST,
    overflow: 'hidden',
  },
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
