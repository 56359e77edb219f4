import { fireEvent, screen, within } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/domain/time';
import { BOREE_CREEK, LOCATED, openMap } from '../map/openMap';
import { launchApp } from '../support/app';
import {
  CENTRE,
  aBundle,
  aFacility,
  anActivity,
  anExhibitor,
  at,
} from '../support/bundles';

const chips = () =>
  within(screen.getByLabelText('Map layers'))
    .getAllByRole('checkbox')
    .map((chip) => chip.props.accessibilityLabel);

describe('layers', () => {
  const usual = [
    'Exhibitors',
    'Food',
    'Drinks',
    'Toilets',
    'Water',
    'Info',
    'Activities',
  ];

  test('a chip hides and shows its pins', async () => {
    const app = await openMap();
    const toilets = () =>
      app.drawn('pins').filter(({ image }) => image === 'toilet');
    expect(chips()).toEqual(usual);
    expect(screen.queryByLabelText('Nearest first aid')).toBeNull();

    await app.tap('Toilets');
    expect(screen.getByLabelText('Toilets')).not.toBeChecked();
    expect(toilets()).toHaveLength(0);
    await app.tap('Toilets');
    expect(toilets()).toHaveLength(3);
  });

  test('further types follow when the event has them, and first aid is one tap away', async () => {
    const facilities = [
      aFacility('Gate 1', 'gate'),
      aFacility('Ambulance post', 'firstAid'),
    ];
    const app = await openMap({ bundle: aBundle({ facilities }) });
    expect(chips()).toEqual([...usual, 'First aid', 'Gates']);

    await app.tap('Nearest first aid');
    expect(screen.getByText('Ambulance post')).toBeVisible();
  });
});

describe('the pin card', () => {
  test('has the name, distance, Details and Compass', async () => {
    const app = await openMap(LOCATED);
    await app.advance(SECOND);
    await app.tapAt(BOREE_CREEK);
    expect(screen.getByText('Boree Creek Tractors')).toBeVisible();
    expect(screen.getByText('Site C 212 · 145 m away')).toBeVisible();

    await app.tap('Details');
    expect(screen.getByText(/New and used tractors/)).toBeVisible();
    await app.tap('Back');
    await app.tap('Compass');
    await app.advance(SECOND);
    expect(screen.getByText('145 m')).toBeVisible();
  });

  test('needs no location, and closes with a tap on open ground', async () => {
    const app = await openMap();
    await app.tapAt(BOREE_CREEK);
    expect(screen.getByText('Site C 212')).toBeVisible();
    expect(app.phone.seen).toMatchObject({ locationPrompts: 0, gpsWatches: 0 });

    await app.tapAt(at(400, 400));
    expect(screen.queryByText('Details')).toBeNull();
  });
});

describe('a shared marker', () => {
  test('opens a list of a whole pavilion, which leads to each stall and back', async () => {
    const exhibitors = Array.from({ length: 100 }, (_, n) =>
      anExhibitor(`Stall ${n + 1}`, {
        siteNumber: `P ${n + 1}`,
        ...BOREE_CREEK,
      }),
    );
    const app = await openMap({ bundle: aBundle({ exhibitors }) });
    await app.tapAt(BOREE_CREEK);
    expect(screen.getAllByText(/^Stall/).length).toBeLessThanOrEqual(60);

    await app.tap('Stall 2');
    expect(screen.getByRole('heading', { name: 'Stall 2' })).toBeVisible();
    await app.tap('Back');
    expect(screen.getByText('100 exhibitors here')).toBeVisible();
  });

  test('shows a host’s own card above the activities at its stand', async () => {
    const app = await openMap();
    await app.tapAt(at(-150, -220));
    expect(screen.getByRole('heading', { name: 'Mulga Ag' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Compass' })).toBeVisible();

    await app.tap('Baler demo');
    expect(screen.getByRole('heading', { name: 'Baler demo' })).toBeVisible();
  });

  test('lists what has ended last, and says what is live or cancelled', async () => {
    const activities = [
      anActivity('Heat 1', { start: '09:00', end: '09:30' }),
      anActivity('Heat 2', { start: '10:30', end: '11:00' }),
      anActivity('Heat 3', { cancelled: true }),
    ];
    const app = await openMap({ bundle: aBundle({ activities }) });
    await app.tapAt(CENTRE);

    const words = screen
      .getAllByText(/^(Heat \d|On now|Cancelled)$/)
      .map((it) => it.props.children);
    expect(words).toEqual([
      'Heat 2',
      'On now',
      'Heat 3',
      'Cancelled',
      'Heat 1',
    ]);
  });
});

test('a category is shown alone until the visitor asks for everything', async () => {
  const app = await launchApp();
  const names = () =>
    app
      .map()
      .description.sources.pinsLabels.data.features.map(
        (it) => it.properties.name,
      );
  await app.tap('Tractors');
  await app.tap(/^Show on map/);
  expect(screen.getByText('Tractors only (2)')).toBeVisible();
  expect(names()).toEqual(['Boree Creek Tractors', 'Mulga Ag']);

  await app.tap('Show everything');
  expect(names()).toEqual(
    expect.arrayContaining(['Acacia Fencing', 'Refill station']),
  );
});

test('the car button saves the car, placed by hand if need be, and then finds it', async () => {
  const app = await openMap({ conditions: { locationAnswer: 'denied' } });
  const beyondTheBounds = at(900, 0);
  await app.tap('Save my car');
  await app.run(() =>
    app.map().onSettled({ centre: beyondTheBounds, zoom: 16 }),
  );
  await app.tap('Save here');
  await app.tap('Back');

  await app.tap('My car');
  expect(screen.getByRole('heading', { name: 'My car' })).toBeVisible();
  expect(app.drawn('spots')).toMatchObject([{ image: 'car' }]);
  expect(app.map().camera.centre).toEqual(beyondTheBounds);
});

test('a star, a fix and a minute resend no pins', async () => {
  const app = await openMap(LOCATED);
  await app.advance(SECOND);
  await app.tapAt(CENTRE);
  const resentBy = async (change) => {
    const before = app.map().description;
    const from = app.maps.renders.length;
    await change();
    const sent = app.maps.renders
      .slice(from)
      .map(({ description }) => description);
    expect(sent.filter(({ layers }) => layers !== before.layers)).toEqual([]);
    return Object.keys(before.sources).filter((id) =>
      sent.some(({ sources }) => sources[id] !== before.sources[id]),
    );
  };

  expect(await resentBy(() => app.tap(/^Favourite Wool parade/))).toEqual([
    'stars',
    'starsLabels',
  ]);
  await app.set({ walking: true });
  expect(await resentBy(() => app.advance(5 * SECOND))).toEqual(['dot']);
  await app.set({ gpsSignal: false });
  await app.advance(MINUTE);
  expect(await resentBy(() => app.advance(2 * MINUTE))).toEqual([]);
});

test('a mini map follows its screen’s first paint, and opens the full map', async () => {
  const app = await launchApp();
  fireEvent.press(screen.getByText('Boree Creek Tractors'));
  expect(screen.getByText(/New and used tractors/)).toBeVisible();
  expect(screen.queryByTestId('map')).toBeNull();

  await app.advance(100);
  const mini = app.map();
  expect(mini).toMatchObject({
    interactive: false,
    camera: { centre: BOREE_CREEK },
  });

  await app.tap('Open the full map at Boree Creek Tractors');
  expect(app.map()).toMatchObject({
    interactive: true,
    camera: { centre: BOREE_CREEK },
  });
  expect(app.map().description.sources.pins).toBe(
    mini.description.sources.pins,
  );
  expect(
    screen.getAllByTestId('map', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
