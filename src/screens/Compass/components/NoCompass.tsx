import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Type } from '../../../components/Type';
import { distanceLabel } from '../../../domain/distance';
import { compassPointOf } from '../../../domain/heading/directions';
import type { Journey } from '../Journey';
import { smallPrintOf, STAGE_WORDS } from '../words';

/** What the GPS alone can tell, above the map that stands in for the arrow. */
export const NoCompass = observer(function NoCompass({
  journey,
}: {
  journey: Journey;
}): ReactNode {
  const { leg, stage } = journey;
  return (
    <>
      <Banner
        icon="compass-off-outline"
        title="This phone has no compass"
        hint="Follow your dot on the map instead."
      />
      <View>
        {stage !== 'walking' && (
          <Type
            variant="heading"
            colour={stage === 'arrived' ? 'good' : 'ink'}
            centred
          >
            {STAGE_WORDS[stage]}
          </Type>
        )}
        {leg && stage !== 'arrived' && (
          <Type variant="heading" centred>
            {`${distanceLabel(leg.metres)} to the ${compassPointOf(leg.bearing)}`}
          </Type>
        )}
        <Type variant="secondary" centred>
          {smallPrintOf(journey)}
        </Type>
      </View>
    </>
  );
});
