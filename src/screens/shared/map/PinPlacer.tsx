import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { LatLng } from '../../../domain/geo';
import { useGuide, useMap } from '../../../hooks/useStores';
import { ZOOMS, cameraLimits } from '../../../map/camera';
import { useTheme } from '../../../theme';
import { MapFrame } from './MapFrame';
import { SiteMap } from './SiteMap';

interface Props {
  /** Where the pin stands until it is moved. Later values are ignored. */
  start: LatLng;
  onMove(point: LatLng): void;
}

const PIN = { width: 40, height: 52 };
const TEARDROP = 'M20 51C14 40 2 31 2 20a18 18 0 1 1 36 0c0 11-12 20-18 31Z';

/** A map that is dragged under a fixed pin, or tapped to bring a point to it. */
export const PinPlacer = observer(function PinPlacer({
  start,
  onMove,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { content } = useMap();
  const { mapBounds } = useGuide().content;
  const [first] = useState({
    centre: start,
    zoom: ZOOMS.sites,
    serial: 0,
    animated: true,
  });
  const [camera, setCamera] = useState(first);
  const limits = useMemo(
    () => cameraLimits(mapBounds, [first.centre]),
    [mapBounds, first],
  );
  return (
    <MapFrame fill>
      <SiteMap
        interactive
        sources={{ ...content.sources, dot: content.dot }}
        camera={camera}
        limits={limits}
        accessibilityLabel="Map with the pin at its centre"
        onSettled={({ centre }) => onMove(centre)}
        onTap={(centre, zoom) => {
          setCamera({ ...camera, centre, zoom, serial: camera.serial + 1 });
          onMove(centre);
        }}
      />
      <View aria-hidden style={styles.overlay}>
        <Svg {...PIN}>
          <Path
            d={TEARDROP}
            fill={colours.action}
            stroke={colours.onAction}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={20} cy={20} r={6} fill={colours.onAction} />
        </Svg>
      </View>
    </MapFrame>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Puts the pin's tip, not its middle, on the centre of the map.
    paddingBottom: PIN.height,
    pointerEvents: 'none',
  },
});
