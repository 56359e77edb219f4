import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';
import type { Bounds, LatLng } from '../domain/geo';

export interface MapSource {
  type: 'geojson';
  data: FeatureCollection;
}

/** A layer in the part of the style specification that both libraries draw. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'circle' | 'symbol';
  source: string;
  minzoom?: number;
  maxzoom?: number;
  filter?: unknown[];
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

/**
 * What is drawn over the base map, bottom layer first. A map's source and layer
 * ids never change, and a source or layer whose content is unchanged keeps its
 * identity, so a view resends only those that differ.
 */
export interface MapDescription {
  sources: Record<string, MapSource>;
  layers: MapLayer[];
}

export interface Viewpoint {
  centre: LatLng;
  zoom: number;
}

/** The camera moves whenever `serial` changes, even to the same viewpoint. */
export interface CameraRequest extends Viewpoint {
  serial: number;
  animated: boolean;
}

export interface CameraLimits {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** A map view is always north up and flat. It fills its parent. */
export interface MapViewProps {
  styleUrl: string;
  description: MapDescription;
  camera: CameraRequest;
  limits: CameraLimits;
  /** False for a mini map, which takes no gestures and may be scrolled. */
  interactive: boolean;
  accessibilityLabel: string;
  onTap?(point: LatLng, zoom: number): void;
  /** The camera has come to rest. */
  onSettled?(viewpoint: Viewpoint): void;
  /** The style, and everything in view, has loaded. */
  onLoaded?(): void;
  onLoadFailed?(): void;
}

/** Handed in by the entry point. Keeps its attribution in the top left corner. */
export type MapViewComponent = ComponentType<MapViewProps>;
