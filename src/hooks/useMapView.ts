import { createContext, useContext } from 'react';
import type { MapViewComponent } from '../map/mapView';

export const MapViewContext = createContext<MapViewComponent>(() => null);

/** The map view that the entry point handed in. */
export function useMapView(): MapViewComponent {
  return useContext(MapViewContext);
}
