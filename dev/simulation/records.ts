import type { Feedback } from '../../src/domain/feedback';
import type { Mark } from '../../src/domain/marks';
import type { Spot } from '../../src/domain/places';
import type { Database } from '../../src/services/persistence';
import type { RootStore } from '../../src/stores/RootStore';
import type { Records } from './Ledger';

/** What the database holds, read without any of the app's own code. */
export interface Stored {
  records: Records;
  outbox: Pick<Feedback, 'id' | 'status' | 'message'>[];
}

const RECORDS = `
  SELECT 'star ' || eventKey || '/' || id AS key,
    CASE visited WHEN 'true' THEN 'visited' ELSE 'starred' END AS value
    FROM favourites
  UNION ALL SELECT 'note ' || eventKey || '/' || id, text FROM notes
  UNION ALL SELECT 'spot ' || eventKey || '/' || id, name || ': ' || note
    FROM spots
  UNION ALL SELECT 'feedback ' || id, message FROM outbox`;

export async function readStored(database: Database): Promise<Stored> {
  const rows = await database.query<{ key: string; value: string }>(RECORDS);
  return {
    records: new Map(rows.map(({ key, value }) => [key, value])),
    outbox: await database.query('SELECT id, status, message FROM outbox'),
  };
}

/** The text of the guide and of its site plan, which is empty if missing. */
export async function readStoredGuide(database: Database): Promise<string[]> {
  const pages = await database.query<{ name: string; body: string }>(
    'SELECT name, body FROM documents ORDER BY name, page',
  );
  return ['guide', 'sitePlan'].map((wanted) =>
    pages.map(({ name, body }) => (name === wanted ? body : '')).join(''),
  );
}

/** The key of a star, note or spot at the event whose guide is open. */
export function keyOf(root: RootStore, kind: string, id: string): string {
  return `${kind} ${root.guide.eventKey}/${id}`;
}

/** Leaves out a car that is still shown from the event before. */
export function spotsOf({ spots, guide }: RootStore): (Spot & Mark)[] {
  return spots.all.filter(({ eventKey }) => eventKey === guide.eventKey);
}

/** The records that the screens show, and which keys they ought to cover. */
export function readShown(root: RootStore): {
  records: Records;
  covers(key: string): boolean;
} {
  const { favourites, notes, outbox, guide } = root;
  const records: Records = new Map();
  const add = (kind: string, id: string, value: string): unknown =>
    records.set(keyOf(root, kind, id), value);
  favourites.exhibitors.forEach(({ id }) => {
    const value = favourites.isVisited(id) ? 'visited' : 'starred';
    add('star', `exhibitor/${id}`, value);
  });
  favourites.activities.forEach(({ id }) =>
    add('star', `activity/${id}`, 'starred'),
  );
  [...notes.exhibitors, ...notes.unlisted].forEach(({ id }) =>
    add('note', id, notes.textFor(id)),
  );
  spotsOf(root).forEach(({ id, name, note }) =>
    add('spot', id, `${name}: ${note}`),
  );
  outbox.items.forEach(({ id, message }) =>
    records.set(`feedback ${id}`, message),
  );
  const { current, eventKey } = guide;
  return {
    records,
    covers(key) {
      const [kind, event, type, id] = key.split(/[ /]/);
      const hidden =
        kind === 'star' && !current?.[type as 'exhibitor' | 'activity'](id);
      return kind === 'feedback' || (Number(event) === eventKey && !hidden);
    },
  };
}
