import { androidTest, elapse, emit, iosTest, isIos } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

jest.useFakeTimers();

const COORDS = { latitude: -35.1, longitude: 147, accuracy: 4 };

function setUp(conditions = {}) {
  const phone = fakePhone();
  const gps = Object.assign(phone.location, conditions);
  const { location } = phone.launch();
  function watch() {
    const heard = [];
    const hear = (news) => heard.push(news);
    return { heard, stop: location.watch({ onFix: hear, onLost: hear }) };
  }
  return { gps, location, watch, opened: phone.system.opened };
}

describe('permission', () => {
  test('neither launching, checking nor watching prompts', async () => {
    const { gps, location, watch } = setUp();
    expect(await location.check()).toBe('denied');
    watch();
    await elapse();
    expect(gps.prompts).toBe(0);
  });

  test.each([
    ['precise', 'granted'],
    ['approximate', 'approximate'],
    ['refused', isIos ? 'blocked' : 'denied'],
    ['blocked', 'blocked'],
  ])('answering %s gives %s, then and later', async (answer, access) => {
    const { gps, location } = setUp({ answer });
    expect(await location.request()).toBe(access);
    expect(await location.check()).toBe(access);
    expect(gps).toMatchObject({ prompts: 1, watching: null });
  });

  test.each([
    ['precise', 'granted'],
    ['unasked', 'denied'],
  ])('a block changed to %s in the settings is %s', async (grant, access) => {
    const { gps, location, opened } = setUp({ answer: 'blocked' });
    await location.openSettings(await location.request());
    expect(opened).toEqual(['app settings']);
    gps.grant = grant;
    expect(await location.check()).toBe(access);
  });

  iosTest(
    'Location Services being off is not taken for a refusal',
    async () => {
      const { location } = setUp({ servicesOn: false });
      expect(await location.check()).toBe('servicesOff');
      expect(await location.request()).toBe('servicesOff');
    },
  );
});

describe('watching', () => {
  test('is one precise, unfiltered watch, for as long as anyone listens', () => {
    const { gps, watch } = setUp({ grant: 'precise' });
    const [first, second] = [watch(), watch()];
    expect(gps.configuration.locationProvider).toBe('android');
    expect(gps.watching).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });

    first.stop();
    first.stop();
    const third = watch();
    gps.report(COORDS);
    const fix = { lat: -35.1, lng: 147, accuracy: 4, time: Date.now() };
    expect([first, second, third].map((it) => it.heard)).toEqual([
      [],
      [fix],
      [fix],
    ]);

    second.stop();
    third.stop();
    expect(gps).toMatchObject({ starts: 1, watching: null });
  });

  iosTest('an old fix keeps its age, and an invalid one is dropped', () => {
    const { gps, watch } = setUp({ grant: 'precise' });
    const { heard } = watch();
    gps.report({ ...COORDS, accuracy: -1 });
    gps.report(COORDS, Date.now() - 2_400_000);
    expect(heard.map((fix) => Date.now() - fix.time)).toEqual([2_400_000]);
  });

  androidTest('a live fix is fresh on a phone whose clock is fast', () => {
    const { gps, watch } = setUp({ grant: 'precise' });
    const { heard } = watch();
    gps.report(COORDS, Date.now() - 300_000);
    expect(heard[0].time).toBe(Date.now());
  });

  iosTest(
    'outlives a loss of signal, but reports being switched off',
    async () => {
      const { gps, watch } = setUp({ grant: 'precise' });
      const { heard } = watch();
      gps.fail(2);
      await elapse();
      gps.report(COORDS);
      gps.servicesOn = false;
      gps.fail(1);
      await elapse();
      expect(heard).toEqual([
        expect.objectContaining({ lng: 147 }),
        'servicesOff',
      ]);
    },
  );

  androidTest(
    'tells an approximate grant from location being off',
    async () => {
      const { heard } = setUp({ grant: 'approximate' }).watch();
      await elapse();
      expect(heard).toEqual(['approximate']);
    },
  );

  androidTest('recovers once location is switched on', async () => {
    const conditions = { grant: 'precise', servicesOn: false };
    const { gps, location, watch, opened } = setUp(conditions);
    const lost = watch();
    await elapse();
    expect(lost.heard).toEqual(['servicesOff']);
    lost.stop();

    await location.openSettings('servicesOff');
    expect(opened).toEqual(['android.settings.LOCATION_SOURCE_SETTINGS']);
    gps.servicesOn = true;
    const { heard } = watch();
    gps.report(COORDS);
    expect(heard).toHaveLength(1);
  });

  androidTest('notices location switched off in quick settings', async () => {
    const { gps, watch } = setUp({ grant: 'precise' });
    const { heard, stop } = watch();
    gps.servicesOn = false;
    emit('appStateFocusChange', true);
    await elapse();
    expect(heard).toEqual(['servicesOff']);

    stop();
    emit('appStateFocusChange', true);
    expect(gps.starts).toBe(2);
  });
});
