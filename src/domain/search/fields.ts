import type { Activity, Exhibitor, Facility } from '../bundle/schema';
import { FACILITY_LABELS, type FacilityType } from '../facilityTypes';
import type { Guide } from '../Guide';
import { sitesOf } from '../places';
import type { Term } from './query';
import { wordsOf } from './words';

/** Anything that search can find. */
export type Listing =
  | { kind: 'exhibitor'; record: Exhibitor }
  | { kind: 'activity'; record: Activity }
  | { kind: 'facility'; record: Facility };

export type ListingKind = Listing['kind'];

export function listingsOf({ content }: Guide): Listing[] {
  return [
    content.exhibitors.map((record): Listing => ({
      kind: 'exhibitor',
      record,
    })),
    content.activities.map((record): Listing => ({ kind: 'activity', record })),
    content.facilities.map((record): Listing => ({ kind: 'facility', record })),
  ].flat();
}

export type FieldName =
  | 'name'
  | 'site'
  | 'keyword'
  | 'category'
  | 'host'
  | 'venue'
  | 'type'
  | 'description'
  | 'everyday';

export interface Field {
  name: FieldName;
  values: readonly string[];
}

const EVERYDAY_WORDS: Record<FacilityType, string> = {
  food: 'eat lunch breakfast meal snack tucker canteen kiosk takeaway cafe',
  drinks: 'coffee tea cuppa cafe beer wine bar pub refreshments',
  toilet:
    'loo dunny dunnies wc bathroom restroom lavatory amenities portaloo ladies gents',
  water: 'drinking tap bubbler fountain refill bottle',
  info: 'information help desk enquiries office lost property',
  firstAid: 'firstaid 1st ambulance ambo medical doctor nurse emergency',
  lostChildren: 'missing kids',
  gate: 'entrance entry exit way out tickets',
  parking: 'car park carpark',
  shuttle: 'courtesy bus stop transport',
  atm: 'cash money bank eftpos',
  parentsRoom: 'baby babies change nappy nappies breastfeeding feeding mothers',
};

const ACCESSIBLE_WORDS = 'wheelchair disabled disability';

/** Whether the terms are whole words for this type, such as "loo" or "toilet". */
export function meansType(terms: readonly Term[], type: FacilityType): boolean {
  const words = wordsOf(`${FACILITY_LABELS[type]} ${EVERYDAY_WORDS[type]}`);
  const isOne = ({ typed, alternatives }: Term): boolean =>
    [typed, `${typed}s`, ...alternatives].some((word) => words.includes(word));
  return terms.length > 0 && terms.every(isOne);
}

/** A listing's searchable text: its name first, then the most telling. */
export function fieldsOf({ kind, record }: Listing, guide: Guide): Field[] {
  switch (kind) {
    case 'exhibitor':
      return [
        { name: 'name', values: [record.name] },
        { name: 'site', values: sitesOf(record).map((it) => it.siteNumber) },
        { name: 'keyword', values: record.keywords ?? [] },
        { name: 'category', values: guide.categoryNames(record) },
        { name: 'description', values: [record.description] },
      ];
    case 'activity':
      return [
        { name: 'name', values: [record.title] },
        { name: 'host', values: [guide.hostOf(record)?.name ?? ''] },
        { name: 'venue', values: [record.locationName] },
        { name: 'description', values: [record.description] },
      ];
    case 'facility': {
      const { name, type, note, accessible } = record;
      return [
        { name: 'name', values: [name] },
        {
          name: 'type',
          values: [FACILITY_LABELS[type], accessible ? 'Accessible' : ''],
        },
        { name: 'description', values: [note ?? ''] },
        {
          name: 'everyday',
          values: [EVERYDAY_WORDS[type], accessible ? ACCESSIBLE_WORDS : ''],
        },
      ];
    }
  }
}
