import { Images, MapView, Style } from '@rnmapbox/maps';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_IMAGE_SCALE, MAP_IMAGES } from '../../../src/map/images';
import type { MapViewProps } from '../../../src/map/mapView';
import { MapboxCamera } from './MapboxCamera';
import { useMapEvents } from './useMapEvents';

/** The library types `source-layer` and `buffer` as required; neither is. */
type StyleJson = ComponentProps<typeof Style>['json'];

const IMAGES = Object.fromEntries(
  Object.entries(MAP_IMAGES).map(([name, image]) => [
    name,
    { image, scale: MAP_IMAGE_SCALE },
  ]),
);

/** Mapbox's terms require both on every map. Cards cover the bottom edge. */
const LOGO_POSITION = { top: 8, left: 8 };
const ATTRIBUTION_POSITION = { top: 8, left: 96 };

export function MapboxView(props: MapViewProps): ReactElement {
  const { styleUrl, description, camera, limits, interactive } = props;
  const events = useMapEvents(props);
  return (
    <View
      style={styles.fill}
      pointerEvents={interactive ? 'auto' : 'none'}
      // Reading the full map as one image would hide its attribution button.
      accessible={!interactive}
      accessibilityRole="image"
      accessibilityLabel={props.accessibilityLabel}
    >
      <MapView
        {...events}
        style={styles.fill}
        styleURL={styleUrl}
        projection="mercator"
        // Android's faster kind of surface does not clip as a page scrolls.
        surfaceView={interactive}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={LOGO_POSITION}
        attributionPosition={ATTRIBUTION_POSITION}
      >
        <MapboxCamera camera={camera} limits={limits} />
        <Images images={IMAGES} />
        <Style json={description as unknown as StyleJson} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
