import {
  SITE_PLAN_KINDS,
  type SitePlanFeature,
  type SitePlanKind,
} from '../../src/domain/bundle/sitePlan';
import { isSiteNumber, wordsIn } from '../values/names';

type Form = 'Point' | 'LineString' | 'Polygon';

/** The kinds that each form of shape can be, and the words for each kind. */
const KIND_WORDS: Record<Form, Partial<Record<SitePlanKind, RegExp>>> = {
  Point: { site: /\b(sites|stands|booths|stalls|lots)\b/ },
  LineString: {
    lane: /\b(lane|laneway|road|street|avenue|track|path|walkway|drive)s?\b/,
    boundary: /\b(boundary|boundaries|fences?|perimeter)\b/,
    water: /\b(creek|river|channel)s?\b/,
    other: /\b(power|pipe|cable|drain|water)s?\b/,
  },
  Polygon: {
    boundary: /\b(boundary|boundaries|perimeter)\b/,
    parking: /\b(car ?parks?|parking)\b/,
    building:
      /\b(building|pavilion|shed|woolshed|hall|marquee|tent|office|toilet)s?\b/,
    arena: /\b(arena|ring|oval|stage)s?\b/,
    water: /\b(dam|lake|pond|lagoon|creek|river|water)s?\b/,
    site: /\b(sites|stands|booths|stalls|lots)\b/,
    block: /\b(block|precinct|zone)s?\b/,
  },
};

const UNLESS_SAID: Record<Form, SitePlanKind> = {
  Point: 'label',
  LineString: 'lane',
  Polygon: 'other',
};

/**
 * What a shape is: what its own `kind` says, or else its name, or else the
 * folders that it is in. "A12" is a site even in a folder named "Block A".
 */
export function kindOf(
  type: SitePlanFeature['geometry']['type'],
  clues: { kind: string; name: string; folders: string[] },
): SitePlanKind {
  const form = type.replace('Multi', '') as Form;
  const [kind, name, ...folders] = [
    clues.kind,
    clues.name,
    ...clues.folders,
  ].map((text) => wordsIn(text).join(' '));
  const numbered = form !== 'LineString' && isSiteNumber(name);
  const said = [kind, name, ...folders]
    .flatMap((words) =>
      Object.entries(KIND_WORDS[form]).filter(([, it]) => it.test(words)),
    )
    .map(([found]) => found as SitePlanKind)
    .find((found) => !numbered || (found !== 'block' && found !== 'building'));
  return (
    SITE_PLAN_KINDS.find((it) => it === kind) ??
    said ??
    (numbered ? 'site' : UNLESS_SAID[form])
  );
}
