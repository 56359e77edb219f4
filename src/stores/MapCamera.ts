import type { LatLng } from '../domain/geo';
import type { Guide } from '../domain/Guide';
import {
  openingViewpoint,
  viewpointBesideButtons,
  viewpointClearOf,
  type Frame,
} from '../map/camera';
import type { CameraRequest, Viewpoint } from '../map/mapView';
import { observeStore } from './support';

/** What the camera was last asked to show. */
interface Aim {
  points: readonly LatLng[];
  maxZoom: number;
}

/** A common phone's map, assumed until the real one has been laid out. */
const LIKELY_FRAME = { width: 360, height: 560 };

/** Where the Map tab looks. Requests may come before it has ever been opened. */
export class MapCamera {
  frame: Frame = LIKELY_FRAME;
  /** How much of the foot of the map is under a sheet. */
  covered = 0;
  private aim: Aim | null = null;
  private serial = 0;
  private animated = false;
  private rested: Viewpoint | null = null;

  constructor(private readonly site: { readonly guide: Guide }) {
    observeStore(this);
  }

  get request(): CameraRequest {
    const { aim, frame, serial, animated } = this;
    const viewpoint = aim
      ? viewpointBesideButtons(aim.points, frame, aim.maxZoom)
      : openingViewpoint(this.site.guide.content.exhibitors, frame);
    return { ...viewpoint, serial, animated };
  }

  /** Where the visitor left it, or else where it is heading. */
  get viewpoint(): Viewpoint {
    return this.rested ?? this.request;
  }

  measure(frame: Frame): void {
    if (this.frame === LIKELY_FRAME) {
      this.serial += 1;
    }
    this.frame = frame;
  }

  settle(viewpoint: Viewpoint): void {
    this.rested = viewpoint;
  }

  /** No points means the opening view. */
  jumpOver(points: readonly LatLng[], maxZoom: number): void {
    this.move(points.length > 0 ? { points, maxZoom } : null, false);
  }

  /** Closes in to at least `zoom`, but never backs out. */
  approach(point: LatLng, zoom: number): void {
    this.glideTo({ centre: point, zoom: Math.max(zoom, this.viewpoint.zoom) });
  }

  /** Records a sheet's height, and moves only if it would hide `point`. */
  cover(height: number, point?: LatLng): void {
    const { viewpoint, frame } = this;
    const clear = point && viewpointClearOf(height, point, viewpoint, frame);
    this.covered = height;
    if (clear) {
      this.glideTo(clear);
    }
  }

  glideTo({ centre, zoom }: Viewpoint): void {
    this.move({ points: [centre], maxZoom: zoom }, true);
  }

  private move(aim: Aim | null, animated: boolean): void {
    this.aim = aim;
    this.animated = animated;
    this.rested = null;
    this.serial += 1;
  }
}
