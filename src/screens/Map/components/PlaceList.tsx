import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowList } from '../../../components/RowList';
import { stateOf } from '../../../domain/schedule/timing';
import { useClock, useGuide } from '../../../hooks/useStores';
import { tallyOf, type Pin } from '../../../map/markers';
import { useTheme } from '../../../theme';
import { PlaceRow } from './PlaceRow';
import { SheetTitle } from './SheetBody';

const ROW_HEIGHT = 68;

/** The half row shows that there is more to scroll to. */
const MOST_ROWS = 4.5;

function keyOf({ kind, id, siteNumber }: Pin): string {
  return `${kind} ${id} ${siteNumber}`;
}

/** Everything at one marker. Activities that have ended go to the foot. */
export const PlaceList = observer(function PlaceList({
  pins,
}: {
  pins: Pin[];
}): ReactNode {
  const guide = useGuide();
  const clock = useClock();
  const { cramped } = useTheme();
  const hasEnded = ({ kind, id }: Pin): boolean => {
    const activity = kind === 'activity' && guide.activity(id);
    return Boolean(
      activity && stateOf(activity, guide.calendar, clock.now) === 'ended',
    );
  };
  const rows = [
    ...pins.filter((pin) => !hasEnded(pin)),
    ...pins.filter(hasEnded),
  ];
  const height =
    ROW_HEIGHT * (cramped ? 2 * MOST_ROWS : Math.min(rows.length, MOST_ROWS));
  const title = <SheetTitle title={`${tallyOf(pins)} here`} />;
  return (
    <>
      {!cramped && title}
      <View style={[styles.list, { height }]}>
        <RowList
          key={keyOf(pins[0])}
          keyExtractor={keyOf}
          data={rows}
          ListHeaderComponent={cramped ? title : null}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => <PlaceRow pin={item} />}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
