const INVARIANTS = {
  whole: 'The guide is one whole version',
  kept: 'Nothing confirmed is lost',
  sent: '"Sent" means that the host has it, once',
  shown: 'A failed save is shown',
  ownEvent: 'Marks stay with their event',
  quietMap: 'A map on screen never calls out',
  recovery: 'The app recovers once the faults stop',
};

/** A promise to the visitor that the app has broken. */
export class Breach extends Error {}

export function insist(
  holds: unknown,
  invariant: keyof typeof INVARIANTS,
  evidence: string,
): asserts holds {
  if (!holds) {
    throw new Breach(`${INVARIANTS[invariant]}: ${evidence}`);
  }
}
