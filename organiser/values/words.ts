import {
  FACILITY_LABELS,
  FACILITY_TYPES,
  type FacilityType,
} from '../../src/domain/facilityTypes';
import type { Cell } from '../files/grid';
import { refuse } from '../userError';
import { wordsIn } from './names';

const FACILITY_WORDS: Record<FacilityType, string> = {
  food: 'food|eat|eatery|meal|catering|canteen|kiosk|bbq|barbecue|cafe|restaurant|takeaway|snack|sausage sizzle|ice ?cream',
  drinks: 'drink|bar|coffee|beverage|refreshment|beer|wine|tea',
  toilet: 'toilet|loo|portaloo|wc|dunny|dunnies|rest ?room|bathroom|amenities',
  water: 'water|tap|bubbler|refill|drinking fountain',
  info: 'info|information|help ?desk|enquiries|office|lost property',
  firstAid: '(first|1st) ?aid|medical|medic|ambulance|st john',
  lostChildren: 'lost ?(children|child|kid)',
  gate: 'gate|entry|entrance|exit',
  parking: 'parking|car ?park',
  shuttle: 'shuttle|bus|buses',
  atm: 'atm|cash',
  parentsRoom: 'parent|parents ?room|parenting|baby|mother|nappy',
};

const FACILITY_PATTERNS = FACILITY_TYPES.map(
  (type) => [type, new RegExp(`\\b(${FACILITY_WORDS[type]})s?\\b`)] as const,
);

/** "Loos" is one type, and "Food & drink" is two. */
export function parseFacilityTypes(value: string): FacilityType[] {
  const types = value.split(/[,;&+/\n]| and /i).map((part) => {
    const words = wordsIn(part).join(' ');
    const [first, second] = FACILITY_PATTERNS.filter(([, it]) =>
      it.test(words),
    );
    if (second) {
      refuse(
        `could be ${FACILITY_LABELS[first[0]]} or ${FACILITY_LABELS[second[0]]}. Write one, or both with "&" between.`,
      );
    }
    return (
      first?.[0] ??
      refuse(
        `is not a type of facility. Use one of: ${Object.values(FACILITY_LABELS).join(', ')}.`,
      )
    );
  });
  return [...new Set(types)];
}

export function parseYesNo(value: string): boolean {
  if (
    /^(y|yes|t|true|1|x|[✓✔☑✅]\ufe0f?|cancell?ed|accessible)$/iu.test(value)
  ) {
    return true;
  }
  return /^(n|no|f|false|0|[✗✘☐]|confirmed|scheduled|not \w+ed|not accessible)$/iu.test(
    value,
  )
    ? false
    : refuse('is neither yes nor no. Write Yes or No, or leave it empty.');
}

const EXCEL_MONTH = '(Jan|Feb|Mar|Apr|May|June?|July?|Aug|Sept?|Oct|Nov|Dec)';

/** How a date looks in a CSV file, or once its cell's format is changed. */
const FORMER_DATE = new RegExp(
  `^(\\d\\d?-${EXCEL_MONTH}(-\\d+)?|${EXCEL_MONTH}-\\d\\d|\\d\\d?/\\d\\d?/20\\d\\d|20\\d\\d-\\d\\d-\\d\\d|4[5-9]\\d{3})([ T]0?0:00(:00)?)?$`,
);

/** Refuses a site number that Excel has changed: 3-4 to a date, 2E5 to 200000. */
export function parseSite(_: string, { text, isDate }: Cell): string {
  const became =
    isDate || FORMER_DATE.test(text)
      ? 'a date'
      : /^\d[.,]\d+E[+-]\d+$/.test(text) && 'a large number';
  return became
    ? refuse(
        `looks like a site number that Excel turned into ${became}. Format the column as Text, then type the site number again.`,
      )
    : text.replace(/,?\n+/g, ', ');
}
