/** How well a record matches. Lower is better; ties keep the guide's order. */
export const RANK = {
  whole: 0,
  insideSiteRange: 1,
  start: 2,
  /** "rmw" for "R. M. W. Saddlery", or "c21" for site "C 212". */
  startSpacedOtherwise: 3,
  wholeInAnotherOrder: 4,
  wordStart: 5,
  wordStartsInAnyOrder: 6,
  inside: 7,
  /** Plus the field's place among the record's fields. */
  otherField: 10,
  wholeButForATypo: 20,
  /** No one field has every word. Plus the place of the last field needed. */
  scattered: 21,
  /** Plus the rank that the match would have had without its typo. */
  nearMiss: 30,
  none: 255,
};

/** The best rank of any match in a name, or of any in another field. */
export function bestOfItsSort(rank: number): number {
  return rank - (rank % RANK.otherField);
}
