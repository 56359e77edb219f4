import { observer } from 'mobx-react-lite';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useStack } from '../../../hooks/useStack';
import { useGuide, useMap, useSpots } from '../../../hooks/useStores';
import { TOUCH_TARGET, space, themedStyles } from '../../../theme';
import { FACILITY_LOOKS } from '../../../theme/facilities';

interface Props {
  onLocate(): void;
}

const PITCH = TOUCH_TARGET + space.sm;

function RoundButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton {...props} style={useStyles().round} />;
}

/** Down the right-hand edge. None is left half hidden behind a sheet. */
export const MapButtons = observer(function MapButtons({
  onLocate,
}: Props): ReactNode {
  const styles = useStyles();
  const stack = useStack();
  const map = useMap();
  const { car } = useSpots();
  const buttons: ComponentProps<typeof RoundButton>[] = [
    { icon: 'crosshairs-gps', label: 'My location', onPress: onLocate },
    {
      icon: 'map-marker-radius-outline',
      label: 'Nearby facilities',
      onPress: () => stack.navigate('Nearby'),
    },
    car
      ? {
          icon: 'car',
          label: 'My car',
          onPress: () => map.show({ kind: 'spot', id: car.id }),
        }
      : {
          icon: 'car-outline',
          label: 'Save my car',
          onPress: () => stack.navigate('SaveSpot', { isCar: true }),
        },
  ];
  if (useGuide().facilitiesOf('firstAid').length > 0) {
    buttons.push({
      icon: FACILITY_LOOKS.firstAid.icon,
      label: 'Nearest first aid',
      onPress: () => stack.navigate('Nearby', { type: 'firstAid' }),
    });
  }
  const { covered, frame } = map.camera;
  const slots = Math.floor((frame.height - covered) / PITCH);
  return (
    <>
      <View style={[styles.column, styles.top]}>
        {buttons.slice(0, covered ? slots : undefined).map((button) => (
          <RoundButton key={button.label} {...button} />
        ))}
      </View>
      {!covered && slots > buttons.length + 2 && (
        <View style={styles.column}>
          <RoundButton
            icon="plus"
            label="Zoom in"
            onPress={() => map.zoomBy(1)}
          />
          <RoundButton
            icon="minus"
            label="Zoom out"
            onPress={() => map.zoomBy(-1)}
          />
        </View>
      )}
    </>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  column: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  top: { top: space.sm },
  round: {
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colours.gumDeep,
    backgroundColor: colours.gum,
    boxShadow: `0 2px 6px ${colours.shadow}`,
  },
}));
