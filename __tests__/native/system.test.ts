import { androidTest, elapse, emit } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

jest.useFakeTimers();

let phone;
let system;

beforeEach(() => {
  phone = fakePhone();
  system = phone.system;
});
afterEach(() => jest.restoreAllMocks());

function record(source) {
  const heard = [];
  return { heard, stop: source.watch((value) => heard.push(value)) };
}

describe('online', () => {
  test('is false only when the phone is known to have no connection', async () => {
    system.connect(false);
    const { online } = phone.launch();
    await elapse();
    expect(online.current()).toBe(false);

    const { heard } = record(online);
    for (const isConnected of [true, false, null]) {
      system.connect(isConnected);
      expect(heard.at(-1)).toBe(isConnected !== false);
      expect(online.current()).toBe(isConnected !== false);
    }
  });

  test('asks nobody on the network', async () => {
    const fetch = jest
      .spyOn(global, 'fetch')
      .mockResolvedValue({ status: 204 });
    record(phone.launch().online);
    await elapse(300_000);
    expect(fetch).not.toHaveBeenCalled();
  });
});

test('the app is in front under a system prompt, but not in a pocket', () => {
  const { foreground } = phone.launch();
  const { heard, stop } = record(foreground);
  expect(foreground.current()).toBe(true);
  system.become('inactive');
  system.become('background');
  expect(foreground.current()).toBe(false);
  stop();
  system.become('active');
  expect(heard).toEqual([true, false]);
});

androidTest('closing quick settings reports being in front again', () => {
  const { heard } = record(phone.launch().foreground);
  emit('appStateFocusChange', false);
  emit('appStateFocusChange', true);
  expect(heard).toEqual([true]);
});

test('headland:// links arrive as paths, and others do not arrive', async () => {
  expect(await phone.launch().links.initial()).toBeNull();
  system.openedBy = 'headland://exhibitor/A%2F17';
  const { links } = phone.launch();
  expect(await links.initial()).toBe('exhibitor/A%2F17');

  const { heard, stop } = record(links);
  emit('url', { url: 'Headland://facility/t1' });
  emit('url', { url: 'https://example.com/activity/2' });
  stop();
  emit('url', { url: 'headland://activity/3' });
  expect(heard).toEqual(['facility/t1']);
});

test('settings outlive a restart, and a failed save rejects', async () => {
  await phone.launch().keyValues.set('settings', '{"theme":"dark"}');
  const { keyValues } = phone.launch();
  system.diskFull = true;
  await expect(keyValues.set('settings', '{}')).rejects.toThrow(/full/);
  expect(await keyValues.get('settings')).toBe('{"theme":"dark"}');
  expect(await keyValues.get('other')).toBeNull();
});

describe('the device', () => {
  test('shares text under a subject, and dismissal is no error', async () => {
    await phone.launch().device.shareText('My list', 'Mulga Ag, C 212');
    expect(system.shared).toEqual([
      { subject: 'My list', message: 'Mulga Ag, C 212' },
    ]);
  });

  test('opens addresses, and rejects what no app takes', async () => {
    const { device } = phone.launch();
    await device.openAddress('tel:0255501234');
    await expect(device.openAddress('mailto:a@example.com')).rejects.toThrow();
    expect(system.opened).toEqual(['tel:0255501234']);
  });

  test('buzzes, stays awake while asked, and hides the splash', () => {
    const { device } = phone.launch();
    device.buzz();
    device.keepAwake(true);
    device.hideSplash();
    expect(system).toMatchObject({
      buzzes: 1,
      keptAwake: true,
      splashShown: false,
    });
    device.keepAwake(false);
    expect(system.keptAwake).toBe(false);
  });
});

test('the clock runs a task once, unless it is cancelled', async () => {
  const { clock } = phone.launch();
  const [start, ranAt] = [clock.now(), []];
  clock.after(1000, () => ranAt.push(clock.now() - start));
  clock.after(2000, () => ranAt.push('cancelled'))();
  await elapse(5000);
  expect(ranAt).toEqual([1000]);
});

test('the log passes on a message and its cause', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const cause = new Error('Disk full');
  phone.launch().log.warn('Could not save', cause);
  expect(warn).toHaveBeenCalledWith('Could not save', cause);
});
