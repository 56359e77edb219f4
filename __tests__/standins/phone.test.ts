import { RunningClock } from '../../dev/standins/clock/RunningClock';
import { loseMapPacks } from '../../dev/standins/mapPacks';
import { DEFAULT_MAP_PACK_FILE } from '../../src/domain/bundle/hostFiles';
import { bearingBetween, metresBetween } from '../../src/domain/geo';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { CENTRE, aBundle, eventTime } from '../support/bundles';
import { createPhone } from '../support/phone';

async function launch() {
  const { phone, host } = await createPhone();
  return { phone, app: phone.launch(host), relaunch: () => phone.launch(host) };
}

test('the GPS prompts once, follows a walk and stops with the app', async () => {
  const { phone, app } = await launch();
  const onFix = jest.fn();
  await app.location.request();
  await app.location.request();
  app.location.watch({ onFix, onLost: jest.fn() });
  phone.set({ heading: 90, walking: true });
  await phone.clock.advance(10 * SECOND);

  const [fix] = onFix.mock.lastCall;
  expect(onFix).toHaveBeenCalledTimes(11);
  expect(metresBetween(CENTRE, fix)).toBeCloseTo(14);
  expect(bearingBetween(CENTRE, fix)).toBeCloseTo(90);
  expect(phone.seen).toMatchObject({ locationPrompts: 1, gpsWatches: 1 });
  phone.kill();
  expect(phone.seen.gpsWatches).toBe(0);
});

test('a watch that loses access does not recover by itself', async () => {
  const { phone, app } = await launch();
  const listener = { onFix: jest.fn(), onLost: jest.fn() };
  app.location.watch(listener);
  phone.set({ locationAccess: 'servicesOff' });
  phone.set({ locationAccess: 'granted' });
  await phone.clock.advance(MINUTE);
  expect(listener.onLost.mock.calls).toEqual([['servicesOff']]);
  expect(listener.onFix).not.toHaveBeenCalled();
});

test("the app's timers wait while it is in the background", async () => {
  const { phone, app } = await launch();
  const task = jest.fn();
  app.clock.after(SECOND, task);
  phone.set({ foreground: false });
  await phone.clock.advance(HOUR);
  expect(task).not.toHaveBeenCalled();
  phone.set({ foreground: true });
  await phone.clock.advance(0);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a notification is delivered on time though the app is not running', async () => {
  const { phone, app } = await launch();
  const reminder = {
    id: 'a',
    title: 'Dog trials',
    body: '',
    path: 'activity/a',
  };
  await expect(
    app.notifications.schedule({ ...reminder, at: eventTime('09:00') }),
  ).rejects.toThrow('future');
  await app.notifications.request();
  await app.notifications.schedule({ ...reminder, at: eventTime('11:00') });
  phone.kill();

  await phone.clock.advance(19 * MINUTE);
  expect(phone.notifications.value.shown).toEqual([]);
  await phone.clock.advance(MINUTE);
  expect(phone.notifications.value).toMatchObject({
    pending: [],
    shown: [reminder],
  });
});

test('a map pack needs a connected library, and outlives the app', async () => {
  const { phone, app, relaunch } = await launch();
  const region = { ...DEFAULT_MAP_PACK_FILE, bounds: aBundle().mapBounds };
  await app.mapPacks.setConnected(false);
  await expect(app.mapPacks.download(region, jest.fn())).rejects.toThrow(
    'no connection',
  );
  await relaunch().mapPacks.download(region, jest.fn());
  expect(await relaunch().mapPacks.isStored(region)).toBe(true);
  await loseMapPacks(phone);
  expect(await relaunch().mapPacks.isStored(region)).toBe(false);
});

test('moving the running clock forwards fires the timers in between', () => {
  jest.useFakeTimers();
  const clock = new RunningClock(eventTime('10:00'));
  const fired: number[] = [];
  [5, 20].forEach((wait) => clock.after(wait * MINUTE, () => fired.push(wait)));
  clock.setTo(eventTime('10:15'));
  jest.advanceTimersByTime(1);
  expect(fired).toEqual([5]);
  jest.advanceTimersByTime(5 * MINUTE);
  expect(fired).toEqual([5, 20]);
  jest.useRealTimers();
});
