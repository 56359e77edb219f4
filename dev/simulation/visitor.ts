import { feedbackFormSchema } from '../../src/domain/feedback';
import { isDeletable } from '../../src/domain/outbox';
import { CAR_ID } from '../../src/domain/places';
import type { RootStore } from '../../src/stores/RootStore';
import type { Dice } from '../sample/Dice';
import type { Effect } from './Ledger';
import { keyOf, spotsOf } from './records';
import type { World } from './World';

/** What one tap or keystroke asks of the stores. */
export interface Tap {
  run(): Promise<unknown>;
  /** The record that it changes, if it resolves to true. */
  change?: [key: string, effect: Effect];
  typed?: boolean;
}

/** Chooses a tap from what is on screen, or none if there is nothing to tap. */
type Action = (root: RootStore, world: World) => Tap | undefined;

function anyOf<T>(dice: Dice, items: readonly T[] = []): T | undefined {
  return items.length > 0 ? dice.pick(items) : undefined;
}

function someWords(dice: Dice): string {
  const words = dice.pick(['Quoted $', 'Ask Dave’s mate 🚜 ', "'; -- \\ ? "]);
  return `${words}${dice.between(1000, 999_999)}`;
}

const star: Action = (root, { dice }) => {
  const { exhibitors, activities } = root.guide.current?.content ?? {};
  const type = dice.pick(['exhibitor', 'activity'] as const);
  const targets = type === 'exhibitor' ? exhibitors : activities;
  const { id } = dice.pick<{ id: string }>(targets ?? []);
  const starred = !root.favourites.has(type, id);
  return {
    run: () => root.favourites.setStarred(type, id, starred),
    change: [
      keyOf(root, 'star', `${type}/${id}`),
      (before) => (starred ? (before ?? 'starred') : undefined),
    ],
  };
};

const tick: Action = (root, { dice }) => {
  const exhibitor = anyOf(dice, root.favourites.exhibitors);
  const visited = !root.favourites.isVisited(exhibitor?.id ?? '');
  return (
    exhibitor && {
      run: () => root.favourites.setVisited(exhibitor.id, visited),
      change: [
        keyOf(root, 'star', `exhibitor/${exhibitor.id}`),
        (before) => before && (visited ? 'visited' : 'starred'),
      ],
    }
  );
};

const typeNote: Action = (root, { dice }) => {
  const exhibitor = dice.pick(root.guide.current?.content.exhibitors ?? []);
  const text = dice.chance(15) ? '' : someWords(dice);
  return {
    run: () => root.notes.write(exhibitor, text),
    typed: true,
    change: [keyOf(root, 'note', exhibitor.id), () => text || undefined],
  };
};

const deleteNote: Action = ({ notes }, { dice }) => {
  const note = anyOf(dice, [...notes.unlisted, ...notes.fromOtherEvents]);
  return (
    note && {
      run: () => notes.remove(note),
      change: [`note ${note.eventKey}/${note.id}`, () => undefined],
    }
  );
};

const saveSpot: Action = (root, world) => {
  const { dice } = world;
  const id = dice.chance(70) ? CAR_ID : world.newId();
  const name = `Row ${dice.between(1, 999_999)}`;
  return {
    run: () => root.spots.save(id, name, { lat: -35.11, lng: 147.01 }),
    change: [keyOf(root, 'spot', id), () => `${name}: `],
  };
};

const typeSpotNote: Action = (root, { dice }) => {
  const spot = anyOf(dice, spotsOf(root));
  const note = someWords(dice);
  return (
    spot && {
      run: () => root.spots.writeNote(spot.id, note),
      typed: true,
      change: [
        keyOf(root, 'spot', spot.id),
        (before) => {
          const name = before?.split(':')[0];
          const noted = name && `${name}: ${note}`;
          // A spot that was already being replaced may take the note with it.
          return name === spot.name ? noted : [before, noted];
        },
      ],
    }
  );
};

const forgetSpot: Action = (root, { dice }) => {
  const spot = anyOf(dice, spotsOf(root));
  return (
    spot && {
      run: () => root.spots.remove(spot),
      change: [keyOf(root, 'spot', spot.id), () => undefined],
    }
  );
};

const submitFeedback: Action = ({ drafts }, { dice }) => {
  const { id, fields: before } = drafts.open(null);
  const fields = { ...before, message: `Feedback: ${someWords(dice)}` };
  drafts.keep(id, fields);
  return {
    run: () => drafts.submit(id, feedbackFormSchema.parse(fields)),
    change: [`feedback ${id}`, () => fields.message],
  };
};

const deleteFeedback: Action = ({ outbox }, { dice }) => {
  const item = anyOf(dice, outbox.items.filter(isDeletable));
  return (
    item && {
      run: () => outbox.remove(item.id),
      change: [`feedback ${item.id}`, () => undefined],
    }
  );
};

const retryFeedback: Action = ({ outbox }) => {
  const item = outbox.items.find(({ status }) => status === 'failed');
  return item && { run: () => outbox.retry(item.id) };
};

const chooseReminders: Action = ({ reminders }, { dice }) => {
  const minutes = dice.pick([5, 15, 30, null]);
  return { run: () => reminders.choose(minutes) };
};

/** Each with how often it is chosen, against the rest. */
export const ACTIONS: [name: string, weight: number, action: Action][] = [
  ['Star or unstar', 12, star],
  ['Tick as visited', 5, tick],
  [
    'Dismiss what changed',
    2,
    ({ favourites }) =>
      favourites.changed[0] && { run: favourites.dismissChanges },
  ],
  ['Type a note', 8, typeNote],
  ['Delete a kept note', 2, deleteNote],
  ['Save a spot', 4, saveSpot],
  ['Type a note on a spot', 4, typeSpotNote],
  ['Forget a spot', 2, forgetSpot],
  ['Write and submit feedback', 6, submitFeedback],
  ['Delete feedback', 2, deleteFeedback],
  ['Retry feedback', 4, retryFeedback],
  ['Choose reminders', 2, chooseReminders],
  ['Update guide', 5, ({ update }) => ({ run: () => update.check('visitor') })],
];
