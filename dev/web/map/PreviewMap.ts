import { LngLat, MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import { MAP_IMAGE_SCALE } from '../../../src/map/images';
import type {
  MapDescription,
  MapViewProps,
  Viewpoint,
} from '../../../src/map/mapView';
import { pinImages } from './mapAssets';
import { previewLayer, previewStyle } from './previewStyle';

/** Browser tests ask the map itself what it has drawn, and where. */
export type MapElement = HTMLElement & { map?: MapLibreMap };

const GLIDE_MS = 400;

function clamp(value: number, low: number, high: number): number {
  return Math.min(Math.max(value, low), high);
}

/**
 * Keeps a MapLibre map in step with a map view's props. The container's
 * `data-state` is `idle` once all is drawn, and `data-lat`, `data-lng` and
 * `data-zoom` give the camera.
 */
export class PreviewMap {
  private readonly map: MapLibreMap;
  private readonly container: MapElement;
  private props: MapViewProps;
  /** Null until the style has loaded, since it cannot be changed before. */
  private drawn: MapDescription | null = null;

  constructor(container: MapElement, props: MapViewProps) {
    this.container = container;
    this.props = props;
    const { camera, description, interactive } = props;
    this.map = container.map = new MapLibreMap({
      container,
      interactive,
      style: previewStyle(description, camera.centre),
      center: camera.centre,
      zoom: camera.zoom,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      fadeDuration: interactive ? 150 : 0,
      validateStyle: false,
      locale: { 'Map.Title': props.accessibilityLabel },
      transformConstrain: (centre, zoom) => this.constrain(centre, zoom),
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();
    this.map.once('style.load', () => {
      pinImages.forEach((image, name) =>
        this.map.addImage(name, image, { pixelRatio: MAP_IMAGE_SCALE }),
      );
      this.drawn = description;
      this.draw();
    });
    this.listen();
    this.report('busy');
  }

  update(props: MapViewProps): void {
    const hasMoved = props.camera.serial !== this.props.camera.serial;
    this.props = props;
    this.draw();
    if (hasMoved) {
      const { centre, zoom, animated } = props.camera;
      const duration = animated ? GLIDE_MS : 0;
      this.map.easeTo({ center: centre, zoom, duration });
    }
  }

  remove(): void {
    this.map.remove();
  }

  private get viewpoint(): Viewpoint {
    const { lat, lng } = this.map.getCenter();
    return { centre: { lat, lng }, zoom: this.map.getZoom() };
  }

  /** As on a phone, the limits hold the centre rather than the whole view. */
  private constrain(
    centre: LngLat,
    zoom: number,
  ): { center: LngLat; zoom: number } {
    const { bounds, minZoom, maxZoom } = this.props.limits;
    return {
      center: new LngLat(
        clamp(centre.lng, bounds.minLng, bounds.maxLng),
        clamp(centre.lat, bounds.minLat, bounds.maxLat),
      ),
      zoom: clamp(zoom, minZoom, maxZoom),
    };
  }

  private listen(): void {
    const { map } = this;
    map.on('click', ({ lngLat: { lat, lng } }) =>
      this.props.onTap?.({ lat, lng }, map.getZoom()),
    );
    map.on('movestart', () => this.report('busy'));
    map.on('moveend', () => this.props.onSettled?.(this.viewpoint));
    map.on('idle', () => this.report('idle'));
    map.once('load', () => this.props.onLoaded?.());
    map.on('error', ({ error }) => {
      console.error(error);
      this.props.onLoadFailed?.();
    });
  }

  private report(state: 'busy' | 'idle'): void {
    const { centre, zoom } = this.viewpoint;
    Object.assign(this.container.dataset, { state, zoom, ...centre });
  }

  private draw(): void {
    const { map, drawn } = this;
    const { sources, layers } = this.props.description;
    if (!drawn) {
      return;
    }
    this.drawn = this.props.description;
    for (const [id, source] of Object.entries(sources)) {
      if (source !== drawn.sources[id]) {
        map.getSource<GeoJSONSource>(id)?.setData(source.data);
        this.report('busy');
      }
    }
    if (layers !== drawn.layers) {
      drawn.layers.forEach(({ id }) => map.removeLayer(id));
      layers.forEach((layer) => map.addLayer(previewLayer(layer)));
      this.report('busy');
    }
  }
}
