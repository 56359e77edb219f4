import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { isInside } from '../../../domain/geo';
import type { Place } from '../../../domain/places';
import { useMap, usePosition } from '../../../hooks/useStores';
import { ZOOMS, viewpointOver, type Frame } from '../../../map/camera';
import type { CameraRequest, Viewpoint } from '../../../map/mapView';
import { selectionSources } from '../../../map/sources/pins';
import { MINI_FRAME, MapFrame } from './MapFrame';
import { SiteMap } from './SiteMap';
import { useShowOnMap } from './useShowOnMap';

interface Props {
  place: Place;
  /** Fills its parent, and keeps both the place and the visitor in view. */
  fill?: boolean;
}

/** Room for the target's name, which is wider than its pin. */
const NAME_ROOM = 128;

/** Whether this screen is in view and has already been painted once. */
function useIsShowing(): boolean {
  const [showing, setShowing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      let frame = requestAnimationFrame(() => {
        frame = requestAnimationFrame(() => setShowing(true));
      });
      return () => {
        cancelAnimationFrame(frame);
        setShowing(false);
      };
    }, []),
  );
  return showing;
}

function useCameraOn({ centre, zoom }: Viewpoint): CameraRequest {
  const [camera, setCamera] = useState({
    centre,
    zoom,
    serial: 0,
    animated: true,
  });
  const { lat, lng } = camera.centre;
  if (centre.lat !== lat || centre.lng !== lng || zoom !== camera.zoom) {
    setCamera({ ...camera, centre, zoom, serial: camera.serial + 1 });
  }
  return camera;
}

const PlaceMap = observer(function PlaceMap({
  place,
  fill,
  frame,
}: Props & { frame: Frame }): ReactNode {
  const { content } = useMap();
  const position = usePosition();
  const { sources, limits } = content;
  const { lat, lng, name, symbol } = content.highlightOf(place);
  const selection = useMemo(
    () => selectionSources({ lat, lng, name, symbol }),
    [lat, lng, name, symbol],
  );
  const here = fill && position.here;
  const points =
    here && isInside(here, limits.bounds) ? [place, here] : [place];
  const room = {
    width: frame.width - NAME_ROOM,
    height: frame.height - NAME_ROOM,
  };
  const camera = useCameraOn(
    viewpointOver(points, room, fill ? ZOOMS.names : ZOOMS.surroundings),
  );
  return (
    <SiteMap
      sources={{ ...sources, ...selection, ...(fill && { dot: content.dot }) }}
      camera={camera}
      limits={limits}
      interactive={false}
      accessibilityLabel={`Map around ${name}`}
    />
  );
});

/** A still map of one place, which opens the Map tab on it when tapped. */
export function MiniMap({ place, fill }: Props): ReactNode {
  const isShowing = useIsShowing();
  const showOnMap = useShowOnMap();
  const [frame, setFrame] = useState(MINI_FRAME);
  return (
    <MapFrame fill={fill} onMeasure={fill ? setFrame : undefined}>
      <View style={StyleSheet.absoluteFill}>
        {isShowing && <PlaceMap place={place} fill={fill} frame={frame} />}
      </View>
      <Tap
        label={`Open the full map at ${place.name}`}
        onPress={() => showOnMap.place(place)}
        style={styles.cover}
      />
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
});
