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
  /** Plus the rank that the match would have had without its typo. */
  nearMiss: 20,
  none: 255,
};
