import initSqlJs from 'sql.js';
import { MINUTE, SECOND } from '../../src/domain/time';
import type { RootStore } from '../../src/stores/RootStore';
import { spendEvening } from './evening';
import { EVENTS, changeLuck, reachForGuide } from './events';
import { Inspector } from './Inspector';
import { Breach } from './invariants';
import { emptyTally, type Tally } from './Journal';
import { ACTIONS, type Tap } from './visitor';
import { World, type PlantedFault } from './World';

export const STEPS_PER_DAY = 120;

/** Mostly short, so that the next step lands on work that is under way. */
const LONGEST_PAUSES = [0, 30, 300, 3 * SECOND, 30 * SECOND, 20 * MINUTE];

const eventDeck = EVENTS.flatMap(([weight, event]) =>
  Array(weight)
    .fill(0)
    .map(() => event),
);
const actionDeck = ACTIONS.flatMap((it) =>
  Array(it[1])
    .fill(0)
    .map(() => it),
);

export interface Options {
  days: number;
  /** That of the first day. Each later day's is one more. */
  seed: number;
  planted?: PlantedFault;
}

export interface Result {
  tally: Tally;
  /** The simulation stops at the first. */
  failure: { seed: number; reason: string } | null;
  /** That of the last day. */
  trace: string[];
}

function press({ ledger }: World, { run, change, typed }: Tap): void {
  const entry = change && ledger.enter(...change);
  run().then((saved) => {
    // Typing that is refused stays on screen, and may be stored later.
    if (entry && (saved || !typed)) {
      entry.state = saved ? 'confirmed' : 'refused';
    }
  });
}

async function tapSomething(root: RootStore, world: World): Promise<void> {
  const { clock, dice, journal } = world;
  const [name, , choose] = dice.pick(actionDeck);
  const tap = choose(root, world);
  if (!tap) {
    return;
  }
  journal.count('Action', name, tap.change?.[0]);
  press(world, tap);
  if (!tap.typed && dice.chance(15)) {
    await clock.advance(dice.between(0, 150));
    if (world.openGuide === root) {
      journal.count('Fault', 'Tap doubled');
      press(world, tap);
    }
  }
}

async function takeStep(world: World): Promise<void> {
  const { clock, dice, openGuide } = world;
  if (dice.chance(35)) {
    await dice.pick(eventDeck)(world);
  } else if (openGuide) {
    await tapSomething(openGuide, world);
  } else {
    reachForGuide(world);
  }
  await clock.advance(dice.between(0, dice.pick(LONGEST_PAUSES)));
}

async function liveDay(world: World): Promise<void> {
  const inspector = new Inspector(world);
  // The rest install the app at home, where nothing goes wrong.
  if (world.dice.chance(30)) {
    changeLuck(world);
  } else {
    reachForGuide(world);
    await world.clock.advance(MINUTE);
  }
  for (let step = 0; step < STEPS_PER_DAY; step += 1) {
    await takeStep(world);
    await inspector.inspect();
  }
  await spendEvening(world);
  await inspector.inspectAtRest();
}

/** Each day is a new phone, and depends on nothing but its own seed. */
export async function simulate({
  days,
  seed: first,
  planted = {},
}: Options): Promise<Result> {
  const sqlite = await initSqlJs();
  const tally = emptyTally();
  for (let seed = first; ; seed += 1) {
    const world = new World(sqlite, seed, tally, planted);
    const failure = await liveDay(world).then(
      () => null,
      (error) => ({
        seed,
        reason: error instanceof Breach ? error.message : error.stack,
      }),
    );
    world.phone.kill();
    if (failure || seed === first + days - 1) {
      return { tally, failure, trace: world.journal.trace() };
    }
  }
}
