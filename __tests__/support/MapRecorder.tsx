import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/map/mapView';

/** A map view that draws nothing and remembers what it was asked to draw. */
export class MapRecorder {
  /** The props of every render of every map, oldest first. */
  readonly renders: MapViewProps[] = [];
  /** Whether a map that mounts from now on reports loading, or failing to. */
  loads = true;

  readonly View = (props: MapViewProps) => {
    this.renders.push(props);
    return <BlankMap {...props} loads={this.loads} />;
  };
}

function BlankMap(props: MapViewProps & { loads: boolean }) {
  const atMount = useRef(props);
  useEffect(() => {
    const { loads, onLoaded, onLoadFailed } = atMount.current;
    (loads ? onLoaded : onLoadFailed)?.();
  }, []);
  return (
    <View
      testID="map"
      accessibilityLabel={props.accessibilityLabel}
      {...{ map: props }}
    />
  );
}
