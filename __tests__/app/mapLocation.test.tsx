import { screen } from '@testing-library/react-native';
import { metresBetween } from '../../src/domain/geo';
import { MINUTE, SECOND } from '../../src/domain/time';
import { BOREE_CREEK, LOCATED, openMap } from '../map/openMap';
import { at } from '../support/bundles';

describe('the location button', () => {
  test('asks once, says that it is looking, then goes to the dot', async () => {
    const position = at(120, -40);
    const app = await openMap({ conditions: { position, gpsSignal: false } });
    await app.tap('My location');
    expect(screen.getByText('Finding your position')).toBeVisible();

    await app.set({ gpsSignal: true });
    await app.advance(2 * SECOND);
    expect(screen.queryByText('Finding your position')).toBeNull();
    expect(app.drawn('dot')).toMatchObject([{ stale: false }]);
    expect(metresBetween(app.map().camera.centre, position)).toBeLessThan(1);
    expect(app.phone.seen.locationPrompts).toBe(1);
  });

  test('does not pull the map away from a pin tapped while it was looking', async () => {
    const app = await openMap({ conditions: { gpsSignal: false } });
    await app.tap('My location');
    await app.tapAt(BOREE_CREEK);
    const { camera } = app.map();

    await app.set({ gpsSignal: true });
    await app.advance(2 * SECOND);
    expect(app.drawn('dot')).toHaveLength(1);
    expect(app.map().camera).toBe(camera);
  });

  test.each([
    ['denied', 'Allow location to get directions'],
    ['approximate', 'Allow precise location to get directions'],
    ['servicesOff', 'Turn on location to get directions'],
  ])(
    'explains "%s", and recovers after the settings',
    async (locationAnswer, words) => {
      const app = await openMap({ conditions: { locationAnswer } });
      await app.tap('My location');
      expect(screen.getByText(words)).toBeVisible();

      await app.tap('Open settings');
      await app.set({ foreground: false, locationAccess: 'granted' });
      await app.set({ foreground: true });
      await app.advance(2 * SECOND);
      expect(screen.queryByText(words)).toBeNull();
      expect(app.drawn('dot')).toHaveLength(1);
    },
  );

  test('leaves the map on the site when the visitor is far from it', async () => {
    const app = await openMap({ conditions: { position: at(0, 42_000) } });
    const { camera } = app.map();
    await app.tap('My location');
    await app.advance(SECOND);

    expect(screen.getByText('The site is 42.0 km away.')).toBeOnTheScreen();
    expect(app.map().camera).toBe(camera);
  });

  test('greys an old dot, and the GPS stops with the tab', async () => {
    const app = await openMap(LOCATED);
    await app.advance(SECOND);
    await app.set({ gpsSignal: false });
    await app.advance(MINUTE);
    expect(app.drawn('dot')).toMatchObject([{ stale: true }]);

    await app.tap('Schedule');
    expect(app.phone.seen.gpsWatches).toBe(0);
  });
});
