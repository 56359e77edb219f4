import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { loseMapPacks } from '../standins/mapPacks';
import type { World } from './World';

/** Something that happens to the phone, the host or the visitor's attention. */
type Event = (world: World) => unknown;

const flap: Event = ({ dice, journal, phone }) => {
  const online = dice.chance(70);
  if (online !== phone.conditions.value.online) {
    journal.count('Fault', 'Connection flapped', online ? 'up' : 'down');
    phone.set({ online });
  }
};

export const changeLuck: Event = ({ dice, disk, journal, network, phone }) => {
  network.faultPercent = dice.pick([0, 10, 30, 60, 100]);
  disk.slowest = dice.pick([5, 50, 2 * SECOND]);
  disk.opens = dice.chance(95);
  phone.set({ mapPackFails: dice.chance(10) });
  journal.note(
    `${network.faultPercent}% of requests fail; the disk takes up to ${disk.slowest} ms`,
  );
};

const fillOrFreeDisk: Event = ({ dice, journal, phone }) => {
  const diskFull = dice.chance(25);
  journal.note(diskFull ? 'The disk is full' : 'The disk has room');
  phone.set({ diskFull });
};

const jumpClock: Event = ({ clock, dice, journal }) => {
  const size = dice.between(1, dice.pick([10 * MINUTE, 3 * HOUR, 400 * DAY]));
  const back = dice.chance(50);
  journal.count('Fault', `Clock jumped ${back ? 'back' : 'forward'}`);
  clock.setTo(clock.now() + (back ? -size : size));
};

const kill: Event = (world) => {
  if (world.screens) {
    world.journal.count('Fault', 'Killed at a random moment');
    world.kill();
  }
};

const killAtAWrite: Event = ({ dice, disk }) =>
  (disk.edgesToLive = dice.between(1, 12));

const loseMap: Event = (world) => {
  if (!world.screens) {
    world.journal.count('Fault', 'Map files cleared by the system');
    return loseMapPacks(world.phone);
  }
};

const publish: Event = ({ host, journal }) => {
  host.publishNext();
  journal.count('Action', 'Organiser publishes', host.edition.version);
};

const pocket: Event = ({ journal, phone }) => {
  if (phone.conditions.value.foreground) {
    journal.count('Action', 'Pocket the phone');
    phone.set({ foreground: false });
  }
};

const openOrLeaveMap: Event = ({ journal, openGuide, screens }) => {
  if (openGuide && screens) {
    const { leaveMap } = screens;
    journal.count('Action', leaveMap ? 'Leave the map' : 'Open the map');
    leaveMap?.();
    screens.leaveMap = leaveMap ? null : openGuide.mapPack.holdMapOnScreen();
  }
};

/** One move towards an open guide. While it downloads, the visitor waits. */
export const reachForGuide: Event = (world) => {
  const { journal, phone, screens } = world;
  if (!phone.conditions.value.foreground) {
    journal.count('Action', 'Take out the phone');
    phone.set({ foreground: true });
  } else if (!screens) {
    journal.count('Action', 'Launch the app');
    world.launch();
  } else if (['stalled', 'unreadable'].includes(screens.root.startup.phase)) {
    journal.count('Action', 'Retry the launch');
    screens.root.startup.retry();
  }
};

/** Each with how often it is chosen, against the rest. */
export const EVENTS: [weight: number, event: Event][] = [
  [10, flap],
  [6, changeLuck],
  [6, fillOrFreeDisk],
  [2, jumpClock],
  [1, kill],
  [3, killAtAWrite],
  [3, loseMap],
  [4, publish],
  [3, pocket],
  [3, openOrLeaveMap],
];
