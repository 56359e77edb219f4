import { extname, join } from 'node:path';
import {
  sitePlanSchema,
  type SitePlanFeature,
} from '../../src/domain/bundle/sitePlan';
import type { LatLng } from '../../src/domain/geo';
import { countOf } from '../../src/domain/text';
import { readWithinLimit } from '../files/bytes';
import { tidy } from '../files/grid';
import type { Findings } from '../Findings';
import { quote } from '../report';
import { refuse } from '../userError';
import { roundDegrees } from '../values/coordinates';
import { readGeoJson } from './geoJson';
import { kindOf } from './kinds';
import { readKml, readKmz, type Placemark } from './kml';

type Geometry = SitePlanFeature['geometry'];
type Nested = number[] | Nested[];

export interface Plan {
  file: string;
  shapes: SitePlanFeature[];
}

/** What Google Earth, My Maps, QGIS and GPS loggers call a nameless shape. */
const UNNAMED =
  /^(untitled( \w+)?|(point|line|polygon) \d+|null|\d{4}-\d\d-\d\d[ T][\d:]+Z?)$/i;

const geometrySchema = sitePlanSchema.shape.features.element.shape.geometry;

export function cornersOf({ geometry }: SitePlanFeature): LatLng[] {
  const numbers = (geometry.coordinates as unknown[]).flat(3) as number[];
  return numbers.flatMap((lng, at) =>
    at % 2 ? [] : { lat: numbers[at + 1], lng },
  );
}

/** Drops heights, and the digits that are finer than a centimetre. */
function flatten(nested: Nested): Nested {
  return typeof nested[0] === 'number'
    ? (nested as number[]).slice(0, 2).map(roundDegrees)
    : (nested as Nested[]).map(flatten);
}

function closed(ring: number[][]): number[][] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]];
}

/** The single points, lines and polygons of a geometry that can be drawn. */
function partsOf(raw: unknown): Geometry[] {
  const { geometries } = (raw ?? {}) as { geometries?: unknown };
  if (Array.isArray(geometries)) {
    return geometries.flatMap(partsOf);
  }
  const whole = geometrySchema.safeParse(raw).data;
  if (!whole) {
    return [];
  }
  const all = whole.type.startsWith('Multi')
    ? whole.coordinates
    : [whole.coordinates];
  return (flatten(all as Nested) as Nested[]).flatMap((part): Geometry | [] => {
    if (whole.type.endsWith('Point')) {
      return { type: 'Point', coordinates: part as number[] };
    }
    if (whole.type.endsWith('LineString')) {
      return part.length > 1
        ? { type: 'LineString', coordinates: part as number[][] }
        : [];
    }
    const rings = (part as number[][][]).map(closed);
    return rings.length > 0 && rings.every((ring) => ring.length > 3)
      ? { type: 'Polygon', coordinates: rings }
      : [];
  });
}

function property({ properties }: Placemark, ...names: string[]): string {
  const keys = Object.keys(properties);
  const value = names
    .flatMap((name) => keys.filter((key) => key.toLowerCase() === name))
    .map((key) => properties[key])
    .find(
      (it) => typeof it === 'number' || (typeof it === 'string' && it.trim()),
    );
  return tidy(String(value ?? '')).replace(/\n+/g, ' ');
}

function nameOf(placemark: Placemark): string {
  const name = property(placemark, 'name', 'site', 'label', 'title');
  return UNNAMED.test(name) ? '' : name;
}

function shapesOf(placemark: Placemark): SitePlanFeature[] {
  const name = nameOf(placemark);
  const kind = property(placemark, 'kind', 'type', 'layer');
  const parts = partsOf(placemark.geometry);
  return [...new Set(parts.map(({ type }) => type))].map((type) => {
    const alike = parts.filter((part) => part.type === type);
    const coordinates = alike.map((part) => part.coordinates);
    return {
      type: 'Feature',
      properties: {
        kind: kindOf(type, { kind, name, folders: placemark.folders }),
        name: name || undefined,
      },
      geometry:
        alike.length > 1
          ? ({ type: `Multi${type}`, coordinates } as Geometry)
          : alike[0],
    };
  });
}

/** `3 placemarks ("Home", "Depot")`, naming the first few. */
export function placemarksLabel(names: (string | null | undefined)[]): string {
  const some = [...new Set(names.flatMap((name) => (name ? quote(name) : [])))];
  const examples = some.slice(0, 5).join(', ') + (some.length > 5 ? ', …' : '');
  return countOf(names.length, 'placemark') + (examples && ` (${examples})`);
}

/** Reads a KML, KMZ or GeoJSON file as the shapes that the app draws. */
export function readPlan(
  folder: string,
  file: string,
  findings: Findings,
): Plan {
  const read = { '.kml': readKml, '.kmz': readKmz }[
    extname(file).toLowerCase()
  ];
  const placemarks = (read ?? readGeoJson)(readWithinLimit(join(folder, file)));
  const drawn = placemarks.map(shapesOf);
  const shapes = drawn.flat();
  if (shapes.length === 0) {
    refuse(
      'has no points, lines or polygons. Save the plan’s whole folder, or move this file out.',
    );
  }
  const empty = placemarks.filter((_, index) => drawn[index].length === 0);
  if (empty.length > 0) {
    findings.note(
      file,
      `left out for having no whole point, line or polygon: ${placemarksLabel(empty.map(nameOf))}.`,
    );
  }
  return { file, shapes };
}
