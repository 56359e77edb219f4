import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SiteTag } from '../../../components/SiteTag';
import { Type } from '../../../components/Type';
import { distanceLabel } from '../../../domain/distance';
import { metresBetween } from '../../../domain/geo';
import type { Place } from '../../../domain/places';
import { usePosition } from '../../../hooks/useStores';
import { space } from '../../../theme';
import type { Journey } from '../Journey';

interface Props {
  journey: Journey;
  place: Place;
}

const SiteChoice = observer(function SiteChoice({
  journey,
  place,
}: Props): ReactNode {
  const { here } = usePosition();
  return (
    <View role="radiogroup" aria-label="Site to walk to" style={styles.sites}>
      {journey.sites.map((site, index) => {
        const name = site.siteNumber || 'Main site';
        return (
          <Chip
            key={index}
            label={
              here
                ? `${name} · ${distanceLabel(metresBetween(here, site))}`
                : name
            }
            selected={site.siteNumber === place.siteNumber}
            onPress={() => journey.chooseSite(site.siteNumber)}
          />
        );
      })}
    </View>
  );
});

/** The place's name over its site number, its choice of sites or its note. */
export const Destination = observer(function Destination({
  journey,
  place,
}: Props): ReactNode {
  const { name, siteNumber, detail } = place;
  const where = siteNumber ? (
    <SiteTag siteNumber={siteNumber} />
  ) : (
    detail !== '' && (
      <Type centred style={styles.words}>
        {detail}
      </Type>
    )
  );
  return (
    <View style={styles.destination}>
      <Type variant="title" role="heading" centred style={styles.words}>
        {name}
      </Type>
      {journey.sites.length > 1 ? (
        <SiteChoice journey={journey} place={place} />
      ) : (
        where
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  destination: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
  words: { alignSelf: 'stretch' },
  sites: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
});
