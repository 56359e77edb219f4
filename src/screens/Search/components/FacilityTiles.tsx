import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { IconDisc } from '../../../components/IconDisc';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import {
  FACILITY_LABELS,
  type FacilityType,
} from '../../../domain/facilityTypes';
import { useStack } from '../../../hooks/useStack';
import { useGuide } from '../../../hooks/useStores';
import { radius, space, themedStyles } from '../../../theme';
import { FACILITY_LOOKS } from '../../../theme/facilities';

/** Opens Nearby at a type. First aid leads, so that no keyboard can cover it. */
export const FacilityTiles = observer(function FacilityTiles(): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  const types = useGuide()
    .facilityTypes()
    .sort((a, b) => Number(b === 'firstAid') - Number(a === 'firstAid'));

  const open = (type: FacilityType): void => {
    Keyboard.dismiss();
    stack.navigate('Nearby', { type });
  };

  return (
    <View style={styles.grid}>
      {types.map((type) => (
        <View key={type} style={styles.cell}>
          <Tap
            label={FACILITY_LABELS[type]}
            onPress={() => open(type)}
            style={styles.tile}
          >
            <IconDisc {...FACILITY_LOOKS[type]} />
            <Type variant="label" style={styles.label}>
              {FACILITY_LABELS[type]}
            </Type>
          </Tap>
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ colours, cramped }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: cramped ? '100%' : '33.33%', padding: space.xs },
  tile: {
    flexGrow: 1,
    flexDirection: cramped ? 'row' : 'column',
    alignItems: 'center',
    gap: cramped ? space.md : 2,
    paddingVertical: space.sm,
    paddingHorizontal: cramped ? space.md : space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  label: cramped ? { flex: 1 } : { textAlign: 'center' },
}));
