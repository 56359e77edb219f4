import { expect, test } from './support/test';
import { Visitor } from './tour/Visitor';

const CAR_PARK = { lat: -35.0955, lng: 146.9985 };
const BOREE_CREEK = { lat: -35.099, lng: 147.001 };
const QUOTE = '$84,500 with loader, until Friday';

test('a whole day, from parking to walking back to the ute', async ({
  page,
  phone,
  panel,
  host,
}) => {
  test.slow();
  const me = new Visitor(page, phone, panel);
  const sees = (text) => expect(phone.text(text).first()).toBeVisible();
  await me.arrive();
  await panel.turn('Offline', true);
  const requests = host.requests();

  await test.step('park', async () => {
    await phone.setClock('08:30');
    await phone.set({ position: CAR_PARK });
    await me.tap('Map', 'Save my car');
    await sees(/^Parked today, 8:3\d am$/);
    await me.type('Note (optional)', 'row 14');
    await me.tap('Back');
  });

  await test.step('star, and opt in to reminders', async () => {
    await me.star(
      'exhibitor/boree-creek-tractors',
      'activity/autosteer-on-older-tractors-a',
      'activity/spray-drone-flight-a',
    );
    await me.tap('Schedule', 'Remind me', '15 min', 'Done');
    await expect(phone.button('Reminder 15 min before')).toBeVisible();
  });

  await test.step('get reminded, and walk there', async () => {
    await phone.setClock('10:15');
    await page
      .getByRole('region', { name: 'Notifications' })
      .getByText('Autosteer on older tractors')
      .click();
    await me.tap('Compass');
    await sees('450 m');
    await phone.set({ position: BOREE_CREEK });
    await sees('You have arrived');
  });

  await test.step('take a note, and restart', async () => {
    await me.tap('Back', /^Boree Creek Tractors,/);
    await me.type('My note', QUOTE);
    await sees('Saved on this phone');
    await page.reload();
    await me.tap('More', /^Favourites,/, 'Visited Boree Creek Tractors');
    await sees(`Note: ${QUOTE}`);
    expect(host.requests()).toEqual(requests);
  });

  await test.step('go online, and receive an update', async () => {
    await panel.choose('Bundle on offer', 'Newer');
    await phone.set({ foreground: false, online: true });
    await phone.set({ foreground: true });
    await expect(
      phone.button(/^Spray drone flight, Cancelled, Was/),
    ).toBeVisible();
    await sees('1 of 1 visited');
    await me.tap('Dismiss changes', 'Back', 'Notice: Gate 2 is closed', 'Back');
  });

  await test.step('walk back to the car', async () => {
    await panel.turn('Offline', true);
    await phone.setClock('16:30');
    await me.tap(/^My car,/, 'Compass');
    await sees('row 14');
    await sees('450 m');
    await phone.set({ position: CAR_PARK });
    await sees('You have arrived');
    await expect(page.getByText(/^Starts at 1:30 pm/)).toBeHidden();
  });
});
