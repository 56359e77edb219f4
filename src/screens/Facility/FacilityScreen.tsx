import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Type } from '../../components/Type';
import { FACILITY_LABELS } from '../../domain/facilityTypes';
import { useGuide } from '../../hooks/useStores';
import { FACILITY_LOOKS } from '../../theme/facilities';
import type { ScreenProps } from '../../types/routes';
import { NotListed } from '../shared/NotListed';
import { StackPage } from '../shared/pages';
import { PlaceActions } from '../shared/PlaceActions';

export const FacilityScreen = observer(function FacilityScreen({
  route,
  navigation,
}: ScreenProps<'Facility'>): ReactNode {
  const guide = useGuide();
  const facility = guide.facility(route.params.id);
  if (!facility) {
    return <NotListed />;
  }
  const { id, name, type, note, accessible } = facility;
  return (
    <StackPage scroll title="Facility">
      <Type variant="title" role="heading">
        {name}
      </Type>
      <Fact icon={FACILITY_LOOKS[type].icon} words={FACILITY_LABELS[type]} />
      {accessible && (
        <Fact icon="wheelchair-accessibility" words="Wheelchair accessible" />
      )}
      <PlaceActions kind="facility" id={id} />
      {Boolean(note) && (
        <Card>
          <Type selectable>{note}</Type>
        </Card>
      )}
      {guide.facilitiesOf(type).length > 1 && (
        <Button
          icon="map-marker-radius-outline"
          label="Find others nearby"
          onPress={() => navigation.navigate('Nearby', { type })}
        />
      )}
    </StackPage>
  );
});
