import { SITE_MARGIN_METRES } from '../../src/domain/bundle/prune';
import { encloses, padBounds } from '../../src/domain/geo';
import { MINUTE } from '../../src/domain/time';
import type { RootStore } from '../../src/stores/RootStore';
import { reachForGuide } from './events';
import { insist } from './invariants';
import type { World } from './World';

/** The outbox's longest wait, and a minute for the posts. */
const LONGEST_BACKOFF = 16 * MINUTE;

function stopFaults({
  disk,
  host,
  journal,
  network,
  phone,
  screens,
}: World): void {
  journal.note('The faults stop');
  network.faultPercent = 0;
  Object.assign(disk, { slowest: 5, opens: true, edgesToLive: Infinity });
  phone.set({ online: true, diskFull: false, mapPackFails: false });
  if (!host.edition.whole) {
    host.publishNext();
  }
  if (screens) {
    screens.leaveMap?.();
    screens.leaveMap = null;
  }
}

async function checkOutbox({ outbox }: RootStore, world: World): Promise<void> {
  await world.clock.advance(LONGEST_BACKOFF);
  for (const { id, status } of outbox.items) {
    insist(/sent|failed/.test(status), 'recovery', `${id} is still ${status}`);
    outbox.retry(id);
  }
  await world.clock.advance(2 * MINUTE);
  for (const { id, status } of outbox.items) {
    insist(status === 'sent', 'recovery', `${id} is ${status} after Retry`);
    world.journal.count('Outcome', 'Feedback delivered');
  }
}

async function checkDownloads(root: RootStore, world: World): Promise<void> {
  const { guide, mapPack, services, update } = root;
  update.check('visitor');
  await world.clock.advance(2 * MINUTE);
  const { version } = world.host.edition;
  insist(guide.version === version, 'recovery', `${version} is not installed`);
  const site = guide.current?.content.mapBounds;
  const region = mapPack.held?.region;
  insist(
    site &&
      region &&
      encloses(region.bounds, padBounds(site, SITE_MARGIN_METRES - 2)) &&
      (await services.mapPacks.isStored(region)),
    'recovery',
    'no stored map covers the site',
  );
}

function checkReminders(
  root: RootStore,
  { clock, journal, phone }: World,
): void {
  const lead = root.reminders.leadMinutes;
  const starred = lead === null ? [] : root.favourites.activities;
  const wanted = starred
    .filter(({ cancelled }) => !cancelled)
    .map(({ id, day, start }) => ({
      id: `activity/${id}`,
      at: Date.parse(`${day}T${start}+10:00`) - Number(lead) * MINUTE,
    }))
    .filter(({ at }) => at > clock.now());
  const [expected, found] = [wanted, phone.notifications.value.pending].map(
    (list) => String(list.map(({ id, at }) => `${id} at ${at}`).sort()),
  );
  insist(
    found === expected,
    'recovery',
    `reminders are [${found}], not [${expected}]`,
  );
  wanted.forEach(() => journal.count('Outcome', 'Reminder waiting at the end'));
}

/** Ends the faults, and checks that everything left undone gets done. */
export async function spendEvening(world: World): Promise<void> {
  stopFaults(world);
  // Time for a lost request to fail, and for each move back to the guide.
  for (let move = 0; move < 4; move += 1) {
    reachForGuide(world);
    await world.clock.advance(2 * MINUTE);
  }
  const root = world.openGuide;
  insist(root, 'recovery', 'the guide does not open');
  await checkOutbox(root, world);
  // A failed map and the reminders are tried again on returning to the app.
  world.phone.set({ foreground: false });
  reachForGuide(world);
  await checkDownloads(root, world);
  checkReminders(root, world);
}
