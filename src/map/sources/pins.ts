import type { Feature } from 'geojson';
import type { SitePlan } from '../../domain/bundle/sitePlan';
import type { Fix, LatLng } from '../../domain/geo';
import { foldText } from '../../domain/text';
import { venueAt } from '../areas';
import { ZOOMS, metresPerPoint } from '../camera';
import type { MapSource } from '../mapView';
import { formOf, hostAmong, type Marker, type Pin } from '../markers';
import { PIN_LOOKS, PRECEDENCE } from '../pinLooks';
import { labelText, pointAt, sourceOf } from './points';

// Text has sources of its own throughout: Mapbox draws nothing of a source
// while one of its layers waits for a font that the offline pack lacks.
export type Labelled<Name extends string> = Record<
  Name | `${Name}Labels`,
  MapSource
>;

/** With this many markers, full-sized dots would blot out the plan far out. */
const DENSE_FROM = 250;

function rankOf({ pins }: Marker): number {
  return pins.reduce(
    (best, { symbol }) => Math.min(best, PRECEDENCE.indexOf(symbol)),
    PRECEDENCE.length,
  );
}

interface PinOptions {
  /** Folded names that the site plan shows already. */
  planNames: ReadonlySet<string>;
  /** Whether these are a chosen few, each with an icon at every zoom. */
  picked: boolean;
}

export function pinSources(
  markers: readonly Marker[],
  { planNames, picked }: PinOptions,
): Labelled<'pins'> {
  const sparse = markers.length < DENSE_FROM;
  const sources = { pins: sourceOf([]), pinsLabels: sourceOf([]) };
  markers.forEach((marker) => {
    const [{ kind, name, siteNumber = '' }] = marker.pins;
    const isCrowd = formOf(marker) === 'crowd';
    const form = picked && !isCrowd ? 'picked' : formOf(marker);
    const count = marker.pins.length;
    const rank = rankOf(marker);
    const image = PRECEDENCE[rank];
    const { colour } = PIN_LOOKS[image];
    const isNamed =
      !isCrowd && (kind === 'exhibitor' || !planNames.has(foldText(name)));
    sources.pins.data.features.push(
      pointAt(marker, { form, kind, count, rank, image, colour, sparse }),
    );
    sources.pinsLabels.data.features.push(
      pointAt(marker, {
        form,
        kind,
        count,
        name: isNamed ? labelText(name) : '',
        site: isCrowd ? '' : labelText(siteNumber),
      }),
    );
  });
  return sources;
}

/** With the site number, which the star leaves no room for above. */
function standLabel(marker: Marker): Feature[] {
  const [{ kind, name, siteNumber }] = marker.pins;
  return kind === 'exhibitor' && formOf(marker) !== 'crowd'
    ? [pointAt(marker, { name: `${labelText(name)}\n${siteNumber}` })]
    : [];
}

/** A star takes the place of a dot, and sits on the shoulder of the rest. */
export function starSources(
  starred: readonly Marker[],
  picked: boolean,
): Labelled<'stars'> {
  const isAlone = (marker: Marker): boolean =>
    !picked && formOf(marker) === 'dot';
  return {
    stars: sourceOf(starred.map((it) => pointAt(it, { alone: isAlone(it) }))),
    starsLabels: sourceOf(picked ? [] : starred.flatMap(standLabel)),
  };
}

export function spotSources(markers: readonly Marker[]): Labelled<'spots'> {
  const nameOf = ({ pins }: Marker): string =>
    labelText(pins.map((pin) => pin.name).join(', '));
  return {
    spots: sourceOf(
      markers.map((it) =>
        pointAt(it, { image: PRECEDENCE[rankOf(it)], count: it.pins.length }),
      ),
    ),
    spotsLabels: sourceOf(
      markers.map((it) =>
        pointAt(it, { name: nameOf(it), count: it.pins.length }),
      ),
    ),
  };
}

export type Highlight = LatLng & Pick<Pin, 'name' | 'symbol'>;

/** A shared marker goes by its host's name, or its venue's, or none. */
export function highlightOf(pins: Pin[], plan: SitePlan | null): Highlight {
  const [{ kind, lat, lng, name }] = pins;
  const marker = { lat, lng, pins };
  const symbol =
    formOf(marker) === 'crowd' ? 'exhibitor' : PRECEDENCE[rankOf(marker)];
  const venue = kind === 'activity' ? name : (venueAt(marker, plan) ?? '');
  return hostAmong(pins) ?? { lat, lng, name: venue, symbol };
}

export function selectionSources(
  highlight: Highlight | null,
): Labelled<'selection'> {
  const all = highlight ? [highlight] : [];
  return {
    selection: sourceOf(
      all.map((it) => pointAt(it, { image: `${it.symbol}Selected` })),
    ),
    selectionLabels: sourceOf(
      all.map((it) => pointAt(it, { name: labelText(it.name) })),
    ),
  };
}

/** `spread` is the fix's accuracy in points, at the closest zoom. */
export function dotSource(fix: Fix | null, stale: boolean): MapSource {
  return sourceOf(
    (fix ? [fix] : []).map((it) =>
      pointAt(it, {
        stale,
        spread: it.accuracy / metresPerPoint(ZOOMS.closest, it.lat),
      }),
    ),
  );
}
