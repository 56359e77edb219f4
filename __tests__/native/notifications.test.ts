import { androidTest, isIos } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

const REMINDER = {
  id: 'activity/17',
  path: 'activity/17',
  title: 'Tine & Disc <new> range',
  body: 'Starts at 2:15 pm',
  at: Date.now() + 3_600_000,
};

function setUp(conditions = {}) {
  const phone = fakePhone();
  const centre = Object.assign(phone.notifications, conditions);
  return { phone, centre, notifications: phone.launch().notifications };
}

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('only a request prompts, and answering %s is %s', async (answer, access) => {
  const { centre, notifications } = setUp({ answer });
  expect(await notifications.check()).toBe('denied');
  expect(centre.prompts).toBe(0);
  expect(await notifications.request()).toBe(access);
  expect(await notifications.check()).toBe(access);
});

test('a refusal leads to the page that can undo it', async () => {
  const { phone, centre, notifications } = setUp();
  await notifications.openSettings('denied');
  expect([...phone.system.opened, ...centre.opened]).toEqual([
    isIos ? 'app settings' : 'notifications',
  ]);
});

androidTest('without exact alarms, reminders are inexact', async () => {
  const { centre, notifications } = setUp({ exactAlarms: false });
  expect(await notifications.request()).toBe('inexact');
  await notifications.openSettings('inexact');
  expect(centre.opened).toEqual(['alarms']);
});

androidTest('a silenced channel is a refusal', async () => {
  const { notifications } = setUp({ allowed: true, channelBlocked: true });
  expect(await notifications.check()).toBe('denied');
});

test('reminders are replaced by id, cancelled, and outlive a restart', async () => {
  const { phone, centre, notifications } = setUp();
  const moved = { ...REMINDER, at: REMINDER.at + 60_000 };
  await notifications.schedule(REMINDER);
  await notifications.schedule({ ...REMINDER, id: 'activity/18' });
  await notifications.schedule(moved);
  await notifications.cancel('activity/18');
  expect(centre.waiting.get(moved.id).trigger.timestamp).toBe(moved.at);
  expect(await phone.launch().notifications.pending()).toEqual([moved]);
});

test('a time that has passed is rejected', async () => {
  const { centre, notifications } = setUp();
  const late = notifications.schedule({ ...REMINDER, at: Date.now() - 1 });
  await expect(late).rejects.toThrow(/future/);
  expect(centre.waiting.size).toBe(0);
});

test('a title is shown as text, though Android reads it as HTML', async () => {
  const { centre, notifications } = setUp();
  await notifications.schedule(REMINDER);
  expect(centre.waiting.get(REMINDER.id).notification.title).toBe(
    isIos ? REMINDER.title : 'Tine &amp; Disc &lt;new> range',
  );
});

androidTest('a reminder has a channel, and wakes a dozing phone', async () => {
  const { centre, notifications } = setUp();
  await notifications.schedule(REMINDER);
  const { notification, trigger } = centre.waiting.get(REMINDER.id);
  const { AlarmType } = require('react-native-notify-kit');
  expect(centre.channels.has(notification.android.channelId)).toBe(true);
  expect(trigger.alarmManager.type).toBe(
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  );
});

test.each([
  ['in front', true],
  ['in the background', false],
])('a tap with the app %s gives its path', async (_where, inFront) => {
  const { centre, notifications } = setUp();
  await notifications.schedule(REMINDER);
  const paths = [];
  const stop = notifications.taps.watch((path) => paths.push(path));
  await centre.announce(REMINDER.id, { type: 3, inFront });
  await centre.announce(REMINDER.id, { inFront });
  stop();
  await centre.announce(REMINDER.id, { inFront });
  expect(paths).toEqual(['activity/17']);
});

test('a tap that launched the app gives its path', async () => {
  const { phone, centre, notifications } = setUp();
  await notifications.schedule(REMINDER);
  expect(await notifications.taps.initial()).toBeNull();
  centre.openedBy = REMINDER.id;
  expect(await phone.launch().notifications.taps.initial()).toBe('activity/17');
});

test('a tap is acted on once: when it comes or, unheard, at the next start', async () => {
  const { centre, notifications } = setUp();
  await notifications.schedule(REMINDER);
  await centre.announce(REMINDER.id, { inFront: false });
  expect(await notifications.taps.initial()).toBe('activity/17');

  notifications.taps.watch(() => {});
  await centre.announce(REMINDER.id, { inFront: false });
  expect(await notifications.taps.initial()).toBeNull();
});
