import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { Frame } from '../../components/Card';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ListBand } from '../../components/ListRow';
import { RowList } from '../../components/RowList';
import { FACILITY_LABELS, FACILITY_TYPES } from '../../domain/facilityTypes';
import { useLivePosition } from '../../hooks/useLivePosition';
import {
  useGuide,
  useGuideStore,
  useHeading,
  usePosition,
  useServices,
} from '../../hooks/useStores';
import { useWhileInFront } from '../../hooks/useWhileInFront';
import { useTheme } from '../../theme';
import { FACILITY_LOOKS } from '../../theme/facilities';
import type { ScreenProps } from '../../types/routes';
import { CalibrationBanner } from '../shared/heading/CalibrationBanner';
import { StackPage } from '../shared/pages';
import { NearbyRow } from './components/NearbyRow';
import { NoFixBanner } from './components/NoFixBanner';
import { NearbyList } from './NearbyList';

const Rows = observer(function Rows({ list }: { list: NearbyList }): ReactNode {
  const { type, rows, byDistance } = list;
  const label = FACILITY_LABELS[type];
  const hasOthers = useGuide().content.facilities.length > 0;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={FACILITY_LOOKS[type].icon}
        title={`Nothing listed under ${label}`}
        hint={
          hasOthers
            ? 'Choose another type above, or ask one of the event’s staff.'
            : 'This guide lists no facilities. Ask one of the event’s staff.'
        }
      />
    );
  }
  return (
    <RowList
      key={type}
      data={rows}
      renderItem={({ item }) => <NearbyRow facility={item} list={list} />}
      ListHeaderComponent={
        <>
          {!byDistance && <NoFixBanner />}
          <ListBand
            title={`${label}, ${byDistance ? 'nearest first' : 'by name'}`}
          />
        </>
      }
      onScrollBeginDrag={() => list.begin('drag')}
      onScrollEndDrag={() => list.end('drag')}
    />
  );
});

export const NearbyScreen = observer(function NearbyScreen({
  route,
}: ScreenProps<'Nearby'>): ReactNode {
  const guide = useGuideStore();
  const position = usePosition();
  const services = useServices();
  const { cramped } = useTheme();
  const firstType = route.params?.type ?? FACILITY_TYPES[0];
  const list = useMemo(
    () => new NearbyList({ guide, position, services }, firstType),
    [guide, position, services, firstType],
  );
  useWhileInFront(list.start);
  const { hold } = useHeading();
  const current = useGuide();
  const hasRows = current.facilitiesOf(list.type).length > 0;
  useWhileInFront(hasRows ? hold : null);
  useLivePosition(current.content.facilities.length > 0 ? 'ask' : 'off');
  return (
    <StackPage title="Nearby facilities">
      <ChipStrip label="Type of facility">
        {current.facilityTypes().map((type) => (
          <Chip
            key={type}
            label={FACILITY_LABELS[type]}
            selected={type === list.type}
            onPress={() => list.choose(type)}
          />
        ))}
      </ChipStrip>
      <Frame>
        <Rows list={list} />
      </Frame>
      {/* Below the rows, so that they do not move when it appears. */}
      <CalibrationBanner brief={cramped} />
    </StackPage>
  );
});
