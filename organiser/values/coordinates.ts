import { refuse } from '../userError';

type Axis = 'lat' | 'lng';

const EXAMPLES = {
  lat: '-35.1023 or 35°06\'08"S',
  lng: '147.0041 or 147°00\'15"E',
};

const DEGREES =
  /^(?<before>[NSEW])? ?(?<sign>[+-])? ?(?<degrees>\d{1,3}(?:\.\d+)?(?:E[+-]?0?\d)?)(?:[ °:]+(?<minutes>[0-5]?\d(?:\.\d+)?)(?:[ ':]+(?<seconds>[0-6]?\d(?:\.\d+)?))?)?[ °'"]*(?<after>[NSEW])?$/;

/** To about a centimetre, so that the same point always has the same digits. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

/** Decimal degrees, or the degrees, minutes and seconds of Google Earth. */
export function parseDegrees(value: string, axis: Axis): number {
  const text = value
    .trim()
    .toUpperCase()
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/^'|,$/g, '')
    .replace(',', '.');
  const parts =
    DEGREES.exec(text)?.groups ??
    refuse(`is not a coordinate. Write it as ${EXAMPLES[axis]}.`);
  const side = parts.before ?? parts.after;
  if (side && 'NS'.includes(side) !== (axis === 'lat')) {
    refuse('is in the wrong column: Latitude and Longitude are swapped.');
  }
  const size =
    Number(parts.degrees) +
    Number(parts.minutes ?? 0) / 60 +
    Number(parts.seconds ?? 0) / 3600;
  return roundDegrees(
    parts.sign === '-' || side === 'S' || side === 'W' ? -size : size,
  );
}

/** The halves of "-35.1023, 147.0041", as copied from a map; else null. */
export function splitPair(value: string): [string, string] | null {
  const text = value.replace(/^\(|\)$/g, '');
  const halves = [
    /(?<=[\d°'"″] ?[NS])[,;]?\s?(?=\d)/i,
    /;|,\s/,
    /(?<=\.\d{1,20})[,\s]/,
  ]
    .map((gap) => text.split(gap))
    .find((parts) => parts.length === 2 && parts.every((it) => /\d/.test(it)));
  return halves ? [halves[0], halves[1]] : null;
}
