import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { buildGuide } from '../../organiser/build/buildGuide';
import { loadBundleFile } from '../../organiser/bundleFile';

export const EVENT = [
  ['Name', 'Boree Field Days'],
  ['Time zone', 'Australia/Sydney'],
  ['First day', '21/9/2027'],
  ['Last day', '23/9/2027'],
];

/** The middle of the test plan's nth plot. Plots are about 90 m apart. */
export const plot = (n) => ({
  lat: -35.1,
  lng: Number((147 + n / 1000).toFixed(3)),
});

export function ring(n) {
  const { lat, lng } = plot(n);
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => [lng + x / 1e4, lat + y / 1e4]);
}

export const polygon = (n) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring(n).join(',0 ')},0</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
export const pin = ({ lat, lng }) =>
  `<Point><coordinates>${lng},${lat},0</coordinates></Point>`;
export const placemark = (name, geometry) =>
  `<Placemark><name>${name}</name>${geometry}</Placemark>`;
export const kml = (...content) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content.join('\n')}</Document></kml>`;

export const PLOTS = [
  'Main Arena',
  'A1',
  'A2',
  'A3',
  'B7',
  'Wool Pavilion',
  'M12-14',
];
export const PLACEMARKS = PLOTS.map((name, n) => placemark(name, polygon(n)));

export const workbook = (sheets) =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  )
    .toArrayBuffer()
    .then(Buffer.from);

const scratch = mkdtempSync(join(tmpdir(), 'headland-office-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** An office's folder, with a small event in it unless `files` says otherwise. */
export class Office {
  root = mkdtempSync(join(scratch, 'test-'));
  folder = join(this.root, 'office');
  out = join(this.root, 'out');
  now = Date.parse('2027-09-01T02:03:04.005Z');

  constructor(files = {}) {
    mkdirSync(this.folder);
    this.save({
      'Event.csv': EVENT,
      'Exhibitors.csv': 'Name,Site\nMulga Ag,A1\nTine & Disc,A2',
      'Plan.kml': kml(...PLACEMARKS),
      ...files,
    });
  }

  /** Each file is text, bytes, rows for a CSV, or null to remove it. */
  save(files) {
    Object.entries(files).forEach(([name, content]) => {
      const path = join(this.folder, name);
      if (content === null) {
        rmSync(path, { force: true });
      } else {
        writeFileSync(
          path,
          Array.isArray(content) ? Papa.unparse(content) : content,
        );
      }
    });
    return this;
  }

  run() {
    this.now += 60_000;
    return buildGuide(this.folder, this.out, new Date(this.now));
  }

  /** Builds, and reads back what a phone would get. */
  build() {
    const { built, problems, notes } = this.run();
    expect(problems).toEqual([]);
    const { bundle } = JSON.parse(this.published()['version.json']);
    const verdict = loadBundleFile(join(this.out, bundle));
    expect(verdict.problems).toEqual([]);
    return {
      ...verdict.content,
      sitePlan: verdict.sitePlan,
      changes: built.changes,
      notes,
    };
  }

  problems() {
    const { built, problems } = this.run();
    expect(built).toBeUndefined();
    return problems;
  }

  published() {
    return Object.fromEntries(
      readdirSync(this.out).map((name) => [
        name,
        readFileSync(join(this.out, name), 'utf8'),
      ]),
    );
  }
}

/** Expects one line for each fragment, in order. */
export const saying = (...fragments) =>
  fragments.map((it) => expect.stringContaining(it));
