import { fireEvent, screen } from '@testing-library/react-native';
import { SearchIndex } from '../../src/domain/search/SearchIndex';
import { launchApp } from '../support/app';
import {
  DAYS,
  aBundle,
  aFacility,
  anActivity,
  anExhibitor,
} from '../support/bundles';

const FIELD = 'Search the guide';

const small = aBundle();
const bundle = aBundle({
  exhibitors: [
    ...small.exhibitors,
    anExhibitor('Smoko Supplies', { keywords: ['Tea', 'Coffee beans'] }),
    ...Array.from({ length: 300 }, (_, at) =>
      anExhibitor(`Wagga Works ${at + 1}`),
    ),
  ],
  facilities: [...small.facilities, aFacility('Red tent', 'firstAid')],
  activities: [
    anActivity('Dog trials', { id: 'third', day: DAYS[2] }),
    anActivity('Dog trials', { id: 'second', day: DAYS[1], cancelled: true }),
    ...small.activities,
  ],
});

async function searchFor(text) {
  const app = await launchApp({ bundle });
  await app.tap('Search');
  await app.type(FIELD, text);
  return app;
}

const labels = (name) =>
  screen
    .queryAllByRole('button', { name })
    .map((it) => it.props.accessibilityLabel);
const headings = () =>
  screen.getAllByRole('heading').map((it) => it.props.children);

afterEach(() => jest.restoreAllMocks());

test('a host’s name finds the exhibitor and its activity, and each opens', async () => {
  const app = await searchFor('mulga');
  expect(headings()).toEqual(['Exhibitors', 'Activities']);
  await app.tap('Mulga Ag, Site M 12 · Livestock');
  expect(headings()).toContain('Exhibitor');
  await app.tap('Back');
  await app.tap(/^Baler demo, .*Hosted by Mulga Ag/);
  expect(headings()).toContain('Baler demo');
});

test('an activity that repeats names its day and state, in time order', async () => {
  await searchFor('dog');
  expect(labels(/^Dog trials/)).toEqual([
    'Dog trials, Tue 21 Sep · 10:00–11:30 am, Dog Trial Ground, On now',
    'Dog trials, Wed 22 Sep · 11:00–11:30 am, Main Arena, Cancelled',
    'Dog trials, Thu 23 Sep · 11:00–11:30 am, Main Arena',
  ]);
});

test('a row says why it matched, with the match highlighted', async () => {
  await searchFor('coffee');
  expect(screen.getByText('Offers Coffee beans')).toBeOnTheScreen();
  expect(screen.getByText('Coffee').props.style.backgroundColor).toBeDefined();
});

test('facilities are not buried, and a long group opens and closes', async () => {
  const app = await searchFor('wa');
  expect(labels(/^Wagga/)).toHaveLength(4);
  expect(labels(/^Refill/)).toEqual(['Refill station, Water']);
  await app.tap('Show all 300');
  expect(labels(/^Wagga/).length).toBeGreaterThan(5);
  expect(labels(/^Wagga/).length).toBeLessThanOrEqual(60);
  await app.tap('Show fewer');
  expect(headings()).toEqual(['Exhibitors', 'Facilities']);
});

test('typing on goes back to every group', async () => {
  const app = await searchFor('wa');
  await app.tap('Show all 300');
  await app.type(FIELD, 'wat');
  await app.tap('Refill station, Water');
  expect(headings()).toContain('Refill station');
});

test('an everyday word leads to the nearest of that facility', async () => {
  const app = await searchFor('dunny');
  expect(labels(/toilets, Toilets$/)).toHaveLength(3);
  await app.tap('Toilets near me');
  expect(screen.getByRole('radio', { name: 'Toilets' })).toBeChecked();
});

test.each(['Exhibitors', 'Map', 'Schedule', 'More'])(
  'first aid is two taps from %s',
  async (name) => {
    const app = await launchApp({ bundle });
    await app.run(() => fireEvent.press(screen.getByRole('tab', { name })));
    await app.tap('Search');
    await app.tap('First aid');
    expect(screen.getByText('Red tent')).toBeOnTheScreen();
  },
);

test('searches that were used are offered again, until they are forgotten', async () => {
  const app = await searchFor('Mulga');
  const submit = async (text) => {
    await app.type(FIELD, text);
    await app.run(() =>
      fireEvent(screen.getByLabelText(FIELD), 'submitEditing'),
    );
  };
  const recent = () => labels(/^(mulga|dog|zzzz|coffee)$/i);
  await app.tap(/^Mulga Ag/);
  await app.tap('Back');
  await app.tap('Clear');
  expect(recent()).toEqual(['Mulga']);
  await submit('dog');
  await submit('zzzz');
  await submit(' mulga ');
  await app.type(FIELD, 'coffee');

  await app.restart();
  await app.tap('Search');
  expect(recent()).toEqual(['mulga', 'dog']);
  await app.tap('dog');
  expect(labels(/^Dog trials/)).toHaveLength(3);
  await app.tap('Clear');
  await app.tap('Forget recent searches');
  expect(recent()).toEqual([]);
});

test('one letter asks for more, and no match offers a way out', async () => {
  const app = await searchFor('w');
  expect(headings()).toEqual(['Keep typing']);
  await app.type(FIELD, '<b>(.* ');
  expect(headings()).toEqual(['Nothing found for “<b>(.*”']);
  await app.tap('Browse exhibitors');
  expect(screen.getByRole('tab', { name: 'Exhibitors' })).toBeSelected();
});

test('the index is built after the first screen, in slices, once a version', async () => {
  const slices = jest.spyOn(SearchIndex.prototype, 'buildSlice');
  const indexes = () => new Set(slices.mock.contexts).size;
  const app = await launchApp({ bundle });
  expect(screen.getByText('Acacia Fencing')).toBeOnTheScreen();
  expect(slices).not.toHaveBeenCalled();
  await app.advance(2000);
  expect(slices).toHaveNthReturnedWith(1, true);
  expect(slices).toHaveLastReturnedWith(false);
  await app.tap('Search');
  await app.type(FIELD, 'mulga');
  expect(indexes()).toBe(1);

  app.host.publish(
    aBundle({ version: '4', exhibitors: [anExhibitor('Mulga Pumps')] }),
  );
  await app.tap('Back');
  await app.tap('More');
  await app.tap(/^Update guide/);
  await app.tap('Search');
  await app.type(FIELD, 'mulga');
  expect(labels(/^Mulga/)).toEqual(['Mulga Pumps, Site A 1']);
  expect(indexes()).toBe(2);
});
