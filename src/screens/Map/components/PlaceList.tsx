import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RowList } from '../../../components/RowList';
import { stateOf } from '../../../domain/schedule/timing';
import { useClock, useGuide } from '../../../hooks/useStores';
import type { Pin } from '../../../map/markers';
import { themedStyles, useTheme } from '../../../theme';
import { PlaceRow } from './PlaceRow';

interface Props {
  pins: Pin[];
  /** Scrolls away with the rows when large text leaves no room for both. */
  heading: ReactElement;
  /** A half row shows that there is more to scroll to. */
  rowsInView: number;
}

const ROW_HEIGHT = 68;

function keyOf({ kind, id, siteNumber }: Pin): string {
  return `${kind} ${id} ${siteNumber}`;
}

/** The places at one marker. Activities that have ended go to the foot. */
export const PlaceList = observer(function PlaceList({
  pins,
  heading,
  rowsInView,
}: Props): ReactNode {
  const styles = useStyles();
  const guide = useGuide();
  const clock = useClock();
  const { cramped, totalScale } = useTheme();
  const hasEnded = ({ kind, id }: Pin): boolean => {
    const activity = kind === 'activity' && guide.activity(id);
    return Boolean(
      activity && stateOf(activity, guide.calendar, clock.now) === 'ended',
    );
  };
  const rows = cramped ? pins.length + 2 : Math.min(pins.length, rowsInView);
  return (
    <>
      {!cramped && heading}
      <View style={[styles.list, { height: rows * ROW_HEIGHT * totalScale }]}>
        <RowList
          key={keyOf(pins[0])}
          data={[
            ...pins.filter((pin) => !hasEnded(pin)),
            ...pins.filter(hasEnded),
          ]}
          ListHeaderComponent={cramped ? heading : null}
          keyExtractor={keyOf}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => <PlaceRow pin={item} />}
        />
      </View>
    </>
  );
});

const useStyles = themedStyles(({ colours, cramped }) => ({
  list: {
    flexShrink: 1,
    borderTopWidth: cramped ? 0 : 1,
    borderColor: colours.hairline,
  },
}));
