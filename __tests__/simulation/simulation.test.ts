import { simulate } from '../../dev/simulation/simulate';
import { MINUTE } from '../../src/domain/time';
import * as faults from './plantedFaults';

test(
  '200 days of every fault break no invariant',
  async () => {
    const { failure, tally } = await simulate({ days: 200, seed: 1 });
    expect(failure).toBeNull();
    const counts = Object.values(tally.Fault);
    expect(counts).toHaveLength(18);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(10);
    expect(tally.Outcome['Feedback delivered']).toBeGreaterThan(200);
    expect(tally.Outcome['Update check: updated']).toBeGreaterThan(200);
  },
  5 * MINUTE,
);

test('a day replays exactly from its seed alone', async () => {
  const alone = await simulate({ days: 1, seed: 7 });
  const afterOthers = await simulate({ days: 3, seed: 5 });
  const another = await simulate({ days: 1, seed: 8 });
  expect(afterOthers.trace).toEqual(alone.trace);
  expect(another.trace).not.toEqual(alone.trace);
});

test.each([
  ['a batch that is not atomic', faults.nonAtomicBatch, /one whole version/],
  ['a lost star', faults.lostWriteTo('favourites'), /is lost: star/],
  ['a lost note', faults.lostWriteTo('notes'), /is lost: note/],
  ['a lost spot', faults.lostWriteTo('spots'), /is lost: spot/],
  ['lost feedback', faults.lostWriteTo('outbox'), /is lost: feedback/],
  ['a swallowed write error', faults.swallowedWriteError, /save is shown/],
  ['forgotten event ids', faults.forgottenEventIds, /with their event/],
  ['trust in any 200', faults.senderThatTrustsAny200, /host does not have/],
  ['a host that stores repeats', faults.hostThatStoresRepeats, /than once/],
  ['a post with no timeout', faults.senderThatWaitsForEver, /recovers.*still/],
  ['a map that stays connected', faults.mapThatStaysConnected, /calls out/],
])('it catches %s', async (_, planted, breach) => {
  const { failure } = await simulate({ days: 100, seed: 1, planted });
  expect(failure?.reason).toMatch(breach);
});
