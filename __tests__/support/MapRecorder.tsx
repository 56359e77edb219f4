import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/map/mapView';

/** A map view that draws nothing and remembers what it was asked to draw. */
export class MapRecorder {
  /** The props of every render of every map, oldest first. */
  readonly renders: MapViewProps[] = [];

  readonly View = (props: MapViewProps) => {
    this.renders.push(props);
    return <BlankMap {...props} />;
  };
}

function BlankMap(props: MapViewProps) {
  const atMount = useRef(props);
  useEffect(() => {
    atMount.current.onLoaded?.();
  }, []);
  return (
    <View
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      {...{ map: props }}
    />
  );
}
