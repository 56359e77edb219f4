import { useMemo, type MouseEvent, type ReactElement } from 'react';
import { offsetBy, type LatLng } from '../../../src/domain/geo';
import { useCondition, usePhone } from '../phone/hooks';

/** Metres to the east and to the south of `origin`. */
function onSketch(point: LatLng, origin: LatLng): [x: number, y: number] {
  const metre = offsetBy(origin, 1, -1);
  return [
    (point.lng - origin.lng) / (metre.lng - origin.lng),
    (point.lat - origin.lat) / (metre.lat - origin.lat),
  ];
}

/** The event's places as dots, with the visitor among them. A click moves them. */
export function SiteSketch({ places }: { places: LatLng[] }): ReactElement {
  const phone = usePhone();
  const { siteCentre, mapBounds: box } = phone.setup;
  const visitor = onSketch(useCondition('position'), siteCentre);
  const heading = useCondition('heading');
  const dots = useMemo(
    () => places.map((place) => `M${onSketch(place, siteCentre)}h0`).join(''),
    [places, siteCentre],
  );
  const [left, top] = onSketch(
    { lat: box.maxLat, lng: box.minLng },
    siteCentre,
  );
  const [right, bottom] = onSketch(
    { lat: box.minLat, lng: box.maxLng },
    siteCentre,
  );
  const unit = Math.max((right - left) / 2, bottom - top) / 140;

  const moveVisitor = (click: MouseEvent<SVGSVGElement>): void => {
    const { x, y } = new DOMPoint(click.clientX, click.clientY).matrixTransform(
      click.currentTarget.getScreenCTM()?.inverse(),
    );
    phone.set({ position: offsetBy(siteCentre, x, -y) });
  };
  return (
    <svg
      className="sketch"
      role="img"
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      onClick={moveVisitor}
    >
      <title>Click the site to put the visitor there</title>
      <path className="places" d={dots} strokeWidth={2.5 * unit} />
      <path
        className="visitor"
        d="M0-10 7 8 0 4-7 8Z"
        transform={`translate(${visitor}) rotate(${heading}) scale(${unit})`}
      />
    </svg>
  );
}
