import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { screen } from '@testing-library/react-native';
import { Type } from '../../src/components/Type';
import { HOUR, MINUTE } from '../../src/domain/time';
import { launchApp } from '../support/app';
import { at, eventTime } from '../support/bundles';

const getTextAndIconProps = () =>
  screen.UNSAFE_root.findAll(
    ({ type }) => type === Type || type === MaterialDesignIcons,
  ).map(({ props }) => props);

/** Each text and icon, on any mounted screen, that React rendered anew. */
async function renderedBy(action) {
  const before = new Set(getTextAndIconProps());
  await action();
  return getTextAndIconProps()
    .filter((props) => !before.has(props))
    .map(({ name, children }) => name ?? [children].flat().join(''));
}

describe('redraws only what changed', () => {
  test('a star on an exhibitor', async () => {
    const app = await launchApp();
    for (const tab of ['Map', 'Schedule', 'More', 'Exhibitors']) {
      await app.tap(tab);
    }
    expect(await renderedBy(() => app.tap('Favourite Mulga Ag'))).toEqual([
      'star',
      'Favourites',
      '1 exhibitor',
    ]);
  });

  test('a star on a session', async () => {
    const app = await launchApp();
    await app.tap('Schedule');
    await app.tap('Favourite Baler demo');
    expect(await renderedBy(() => app.tap('Favourite Wool parade'))).toEqual([
      'star',
    ]);
  });

  test('a minute passing', async () => {
    const app = await launchApp({ now: eventTime('11:58') });
    await app.tap('More');
    await app.tap('Schedule');
    expect(await renderedBy(() => app.advance(MINUTE))).toEqual([]);
    expect(await renderedBy(() => app.advance(MINUTE))).toEqual([
      '12:00 pm',
      '12:30 pm',
      'Baler demo',
      'Site M 12',
      'circle',
      'On now',
    ]);
  });

  test('a GPS fix', async () => {
    const app = await launchApp({
      conditions: { locationAccess: 'granted', position: at(-150, -120) },
    });
    await app.tap('Favourite Mulga Ag');
    await app.tap('More');
    await app.tap(/^Favourites,/);
    await app.tap('Nearest first');
    await app.advance(1000);
    const walkTo = (north) =>
      renderedBy(() => app.set({ position: at(-150, north) }));
    expect(await walkTo(-121)).toEqual([]);
    expect(await walkTo(-130)).toEqual([
      'Mulga Ag',
      '90 m · Livestock · Tractors',
      'M 12',
    ]);
  });
});

describe('nothing runs for an hour', () => {
  async function expectAtRest(app, ticks) {
    await app.advance(MINUTE);
    const timers = jest.spyOn(app.phone.clock, 'after');
    const requests = [...app.host.requests];
    await app.advance(HOUR);
    expect(timers).toHaveBeenCalledTimes(ticks);
    expect(app.host.requests).toEqual(requests);
    expect(app.phone.seen).toMatchObject({
      gpsWatches: 0,
      sensorWatches: 0,
      awake: false,
    });
  }

  async function openCompass() {
    const app = await launchApp();
    for (const name of [
      'Map',
      'Schedule',
      'More',
      'Exhibitors',
      /^Mulga Ag,/,
      'Compass',
    ]) {
      await app.tap(name);
    }
    expect(app.phone.seen).toMatchObject({ gpsWatches: 1, sensorWatches: 1 });
    return app;
  }

  test('in the background', async () => {
    const app = await openCompass();
    await app.set({ foreground: false });
    await expectAtRest(app, 0);
  });

  test('on a screen that needs nothing, but for the minute clock', async () => {
    const app = await openCompass();
    await app.tap('Back');
    await expectAtRest(app, 60);
  });
});
