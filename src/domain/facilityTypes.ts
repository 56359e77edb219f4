/** The types that every event offers, whether or not it has any. */
export const CORE_FACILITY_TYPES = [
  'food',
  'drinks',
  'toilet',
  'water',
  'info',
] as const;

export const FACILITY_TYPES = [
  ...CORE_FACILITY_TYPES,
  'firstAid',
  'lostChildren',
  'gate',
  'parking',
  'shuttle',
  'atm',
  'parentsRoom',
] as const;

export type FacilityType = (typeof FACILITY_TYPES)[number];

export const FACILITY_LABELS: Record<FacilityType, string> = {
  food: 'Food',
  drinks: 'Drinks',
  toilet: 'Toilets',
  water: 'Water',
  info: 'Info',
  firstAid: 'First aid',
  lostChildren: 'Lost children',
  gate: 'Gates',
  parking: 'Parking',
  shuttle: 'Shuttle',
  atm: 'ATM',
  parentsRoom: 'Parents’ room',
};
