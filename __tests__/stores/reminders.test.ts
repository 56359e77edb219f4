import { HOUR, MINUTE } from '../../src/domain/time';
import { DAYS, aBundle, anActivity, eventTime } from '../support/bundles';
import { idsOf, launchStores, revised, type TestStores } from './support';

const { activities } = aBundle();
const pendingOn = (app: TestStores) => app.phone.notifications.value.pending;
const timesOn = (app: TestStores) => pendingOn(app).map(({ at }) => at);

async function star(app: TestStores, id: string, starred = true) {
  await app.root.favourites.setStarred('activity', id, starred);
  await app.advance();
}

async function choose(app: TestStores, minutes: number | null) {
  await app.root.reminders.choose(minutes);
  await app.advance();
}

async function launchReminded(options?: Parameters<typeof launchStores>[0]) {
  const app = await launchStores(options);
  await star(app, 'baler-demo');
  await choose(app, 10);
  return app;
}

test('permission is asked for at opt-in, and only then', async () => {
  const app = await launchStores();
  await star(app, 'baler-demo');
  expect(app.phone.seen.notificationPrompts).toBe(0);
  expect(pendingOn(app)).toEqual([]);
  await choose(app, 10);
  expect(app.phone.seen.notificationPrompts).toBe(1);
  expect(pendingOn(app)).toMatchObject([
    {
      title: 'Baler demo',
      body: 'Starts at 12:00 pm · Site M 12',
      path: 'activity/baler-demo',
      at: eventTime('11:50'),
    },
  ]);
});

test('they follow the stars and the lead time', async () => {
  const app = await launchReminded();
  await star(app, 'wool-parade');
  await star(app, 'baler-demo', false);
  expect(timesOn(app)).toEqual([eventTime('14:05')]);
  await choose(app, 30);
  expect(timesOn(app)).toEqual([eventTime('13:45')]);
  await choose(app, null);
  expect(timesOn(app)).toEqual([]);
});

test.each([
  ['retimed', { start: '12:15' }, [{ at: eventTime('12:05') }]],
  ['moved', { locationName: 'Shed' }, [{ body: 'Starts at 12:00 pm · Shed' }]],
  ['retimed into the past', { start: '09:00' }, []],
  ['made all-day', { day: DAYS[1], start: '00:00', end: '23:59' }, []],
  ['cancelled', { cancelled: true }, []],
  ['removed', null, []],
])('they follow an activity that is %s', async (_, changes, pending) => {
  const app = await launchReminded();
  const updated = revised(activities, 'baler-demo', changes);
  await app.updateTo({ version: 4, activities: updated });
  expect(pendingOn(app)).toMatchObject(pending);
  expect(app.root.reminders.failed).toBe(false);
});

test('field case 4: a past activity is starred, with no reminder', async () => {
  const app = await launchReminded({ now: eventTime('14:00') });
  await star(app, 'official-opening');
  await app.advance(HOUR);
  expect(app.root.favourites.has('activity', 'official-opening')).toBe(true);
  expect(app.phone.notifications.value).toEqual({ pending: [], shown: [] });
  expect(app.root.reminders.failed).toBe(false);
});

test('the soonest fill the platform’s limit, and the rest follow', async () => {
  const talks = Array.from({ length: 70 }, (_, index) => {
    const start = new Date(12 * HOUR + index * MINUTE).toJSON().slice(11, 16);
    return anActivity(`Talk ${index}`, { start, end: '16:00' });
  });
  const paths = talks.map(({ id }) => `activity/${id}`);
  const app = await launchReminded({ bundle: aBundle({ activities: talks }) });
  for (const { id } of [...talks].reverse()) {
    await star(app, id);
  }
  expect(idsOf(pendingOn(app))).toEqual(paths.slice(0, 64));
  await app.leaveAndReturn(80 * MINUTE);
  expect(idsOf(pendingOn(app))).toEqual(paths.slice(11));
  expect(app.phone.seen.warnings).toEqual([]);
});

test('a refusal keeps the choice, ready for a grant in the settings', async () => {
  const conditions = { notificationAnswer: 'denied' } as const;
  const app = await launchReminded({ conditions });
  expect(app.root.reminders.access).toBe('denied');
  expect(pendingOn(app)).toEqual([]);
  await app.set({ notificationAccess: 'granted' });
  await app.leaveAndReturn();
  expect(timesOn(app)).toEqual([eventTime('11:50')]);
  expect(app.phone.seen.notificationPrompts).toBe(1);
});

test('a phone that will not set one is reported, and asked again', async () => {
  let refusing = true;
  const app = await launchReminded({
    adapt: ({ notifications }) => ({
      notifications: {
        ...notifications,
        schedule: (reminder) =>
          refusing
            ? Promise.reject(new Error('Too many alarms'))
            : notifications.schedule(reminder),
      },
    }),
  });
  expect(app.root.reminders.failed).toBe(true);
  refusing = false;
  await app.leaveAndReturn();
  expect(app.root.reminders.failed).toBe(false);
  expect(pendingOn(app)).toHaveLength(1);
});
