import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Type } from '../../../components/Type';
import { distanceLabel } from '../../../domain/distance';
import { useHeading } from '../../../hooks/useStores';
import { space } from '../../../theme';
import { CalibrationBanner } from '../../shared/heading/CalibrationBanner';
import type { Journey } from '../Journey';
import { smallPrintOf, STAGE_WORDS } from '../words';

interface Props {
  journey: Journey;
}

/** The hint takes the place of words that may be wrong, and so stays in view. */
const DirectionLine = observer(function DirectionLine({
  journey,
}: Props): ReactNode {
  return useHeading().hint ? (
    <CalibrationBanner silent />
  ) : (
    <Type variant="strong" centred>
      {journey.direction ?? 'Finding north…'}
    </Type>
  );
});

/** The distance, the status line, the walking time and the GPS's accuracy. */
export const Progress = observer(function Progress({
  journey,
}: Props): ReactNode {
  const { leg, stage } = journey;
  const arrived = stage === 'arrived';
  return (
    <View style={styles.progress}>
      {leg && (
        <Type variant="figure" centred>
          {distanceLabel(leg.metres)}
        </Type>
      )}
      {stage !== 'walking' && (
        <Type
          variant={arrived ? 'title' : 'heading'}
          colour={arrived ? 'good' : 'ink'}
          centred
        >
          {STAGE_WORDS[stage]}
        </Type>
      )}
      {leg && !arrived && <DirectionLine journey={journey} />}
      <Type variant="secondary" centred>
        {smallPrintOf(journey)}
      </Type>
    </View>
  );
});

const styles = StyleSheet.create({ progress: { gap: space.sm } });
