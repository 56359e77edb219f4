import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { Tap, type TapProps } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import type { Facility } from '../../../domain/bundle/schema';
import { distanceLabel } from '../../../domain/distance';
import { bearingBetween, metresBetween } from '../../../domain/geo';
import { compassPointOf } from '../../../domain/heading/directions';
import { dotted, spoken } from '../../../domain/text';
import { useStack } from '../../../hooks/useStack';
import { useHeading, usePosition } from '../../../hooks/useStores';
import { space, themedStyles, useTheme } from '../../../theme';
import { FACILITY_LOOKS } from '../../../theme/facilities';
import { BearingArrow } from '../../shared/heading/BearingArrow';
import type { NearbyList } from '../NearbyList';

interface Props {
  facility: Facility;
  list: NearbyList;
}

function holdingStill(
  list: NearbyList,
): Pick<TapProps, 'onPressIn' | 'onPressOut'> {
  return {
    onPressIn: () => list.begin('press'),
    onPressOut: () => list.end('press'),
  };
}

/** The arrow and the distance, which open Compass. */
const Way = observer(function Way({ facility, list }: Props): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  const { here } = usePosition();
  const { isKnown, hasCompass } = useHeading();
  const size = useTheme().cramped ? 52 : 36;
  const distance = here && distanceLabel(metresBetween(here, facility));
  const bearing = here ? bearingBetween(here, facility) : 0;
  return (
    <Tap
      {...holdingStill(list)}
      label={spoken(`Compass to ${facility.name}`, distance)}
      onPress={() =>
        stack.navigate('Compass', { kind: 'facility', id: facility.id })
      }
      style={styles.way}
    >
      {here && isKnown ? (
        <BearingArrow bearing={bearing} size={size} />
      ) : (
        (!here || hasCompass) && (
          <Icon name="compass-outline" size={size} colour="gumDeep" />
        )
      )}
      {distance && (
        <Type variant="label" centred style={styles.distance}>
          {distance}
        </Type>
      )}
      {here && !hasCompass && (
        <Type variant="small" colour="inkMuted" centred>
          {compassPointOf(bearing)}
        </Type>
      )}
    </Tap>
  );
});

export const NearbyRow = memo(function NearbyRow({
  facility,
  list,
}: Props): ReactNode {
  const stack = useStack();
  const { cramped } = useTheme();
  const { id, name, type, note, accessible } = facility;
  const access = accessible === true && 'Accessible';
  const way = <Way key={id} facility={facility} list={list} />;
  return (
    <>
      <ListRow
        {...holdingStill(list)}
        label={spoken(name, access, note)}
        title={name}
        detail={dotted(access, note)}
        leading={!cramped && <IconDisc {...FACILITY_LOOKS[type]} />}
        control={!cramped && way}
        onPress={() => stack.navigate('Facility', { id })}
      />
      {cramped && way}
    </>
  );
});

const useStyles = themedStyles(({ colours, cramped }) => ({
  way: cramped
    ? {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: space.md,
        paddingVertical: space.xs,
        paddingHorizontal: space.md,
        borderBottomWidth: 1,
        borderColor: colours.straw,
      }
    : {
        minWidth: 80,
        alignItems: 'center',
        justifyContent: 'center',
        marginLeft: space.sm,
        padding: space.xs,
        borderLeftWidth: 1,
        borderColor: colours.hairline,
      },
  distance: { fontVariant: ['tabular-nums'] },
}));
