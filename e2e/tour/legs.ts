import { readFileSync } from 'node:fs';
import { SAMPLE_FILES } from '../../dev/sample/files';
import type { Visitor } from './Visitor';

const sample = JSON.parse(readFileSync(SAMPLE_FILES.v3, 'utf8'));
const longName = sample.exhibitors.find(({ name }) => name.length >= 70);
const facility = sample.facilities.find((it) => it.accessible && it.note);

/** Every screen and state of the app, on the sample event. */
export const LEGS: Record<string, (visitor: Visitor) => Promise<void>> = {
  async exhibitors(me) {
    await me.arrive();
    await me.stop('exhibitors', 'A–Z');
    await me.tap(/^A–Z/);
    await me.stop('letters', 'Jump to a letter');
    await me.tap('K', 'Show all categories');
    await me.stop('categories', 'Categories');
    await me.tap('Irrigation');
    await me.stop('category', /^Show on map \(/);
    await me.phone.openLink('exhibitor/boree-creek-tractors');
    await me.stop('exhibitor', 'At this site');
    await me.type('My note', '$84,500 with loader, until Friday');
    await me.stop('note', 'Saved on this phone');
    await me.phone.openLink(`exhibitor/${longName.id}`);
    await me.stop('long-name', longName.name);
    await me.phone.openLink(`facility/${facility.id}`);
    await me.stop('facility', 'Wheelchair accessible');
    await me.phone.openLink('exhibitor/nobody');
    await me.stop('not-found', 'That isn’t in the guide');
  },

  async planning(me) {
    await me.arrive();
    await me.tap('More', /^Favourites,/);
    await me.stop('favourites-empty', /^Tap ★/);
    await me.tap('Back');
    await me.star(
      'exhibitor/acacia-ridge-fencing',
      'exhibitor/bulloak-boots',
      'activity/reading-a-soil-test-a',
      'activity/spray-drone-flight-a',
      'activity/working-dog-trials-heat-1-a',
    );
    await me.phone.openLink('exhibitor/bulloak-boots');
    await me.type('My note', 'Size 11 elastic sides, $189');
    await me.tap('Back', 'Schedule');
    await me.stop('schedule', /^Your next/);
    await me.tap('Wed 22');
    await me.stop('schedule-other-day', 'On all day');
    await me.tap('Favourites');
    await me.stop('schedule-empty', /^You have nothing starred/);
    await me.tap('Show all sessions', 'Tue 21');
    await me.phone.set({ notificationAnswer: 'denied' });
    await me.tap('Remind me', '10 min');
    await me.stop('reminders-refused', /^Notifications are off/);
    await me.tap('Done', /^Your next session/);
    await me.stop('activity', 'Activity');
    await me.tap('Back', 'More');
    await me.stop('more', 'Update guide');
    await me.tap(/^Favourites,/, 'Visited Acacia Ridge Fencing');
    await me.stop('favourites', '1 of 2 visited');
    await me.panel.choose('Bundle on offer', 'Newer');
    await me.tap('Back', /^Update guide/);
    await me.stop('updated', /favourites changed$/);
    await me.tap(/favourites changed$/);
    await me.stop('what-changed', 'What changed');
    await me.tap('Back', /^Notice:|new notice$/);
    await me.stop('notices', 'New');
  },

  async wayfinding(me) {
    await me.arrive();
    await me.tap('Map');
    await me.stop('map', 'Food');
    await me.phone.openCompass('boree-creek-tractors');
    await me.stop('compass', /^Ahead and to your right/);
    await me.tap('Show on map');
    await me.stop('pin-card', 'Details');
    await me.tap('Compass');
    await me.phone.set({ position: { lat: -35.099, lng: 147.001 } });
    await me.stop('arrived', 'You have arrived');
    await me.phone.set({ position: { lat: -35.3, lng: 147.3 } });
    await me.stop('away', /^You.re away from the site/);
    await me.phone.set({ position: { lat: -35.1, lng: 147 } });
    await me.tap('Back', 'More', /^Nearby facilities,/, 'Toilets');
    await me.stop('nearby', /^\d+ m$/);
  },

  async 'without location'(me) {
    await me.arrive();
    await me.phone.set({ locationAnswer: 'denied', hasMagnetometer: false });
    await me.tap('More', /^Nearby facilities,/);
    await me.stop('nearby-off', 'Location off – distances unavailable');
    await me.tap('Back', /^My car/);
    await me.stop('car-by-hand', /^Move the map/);
    await me.phone.openCompass('boree-creek-tractors');
    await me.stop('compass-denied', 'Allow location to get directions');
    await me.phone.set({ foreground: false, locationAccess: 'granted' });
    await me.phone.set({ foreground: true });
    await me.stop('no-compass', /no compass/i);
  },

  async spots(me) {
    await me.arrive();
    await me.phone.set({ accuracy: 60 });
    await me.tap('More', /^Saved spots/);
    await me.stop('spots-empty', 'No saved spots');
    await me.tap('Back', /^My car/);
    await me.stop('car-waiting', 'GPS within 60 m');
    await me.phone.set({ accuracy: 5 });
    await me.stop('car', /^Parked today/);
    await me.tap('I’ve parked somewhere else');
    await me.stop('car-replace', 'Replace where your car is?');
    await me.tap('Cancel', 'Back', /^Saved spots/, 'Save this spot');
    await me.type('Name', 'Meet here at 3');
    await me.stop('spot-new', 'GPS within 5 m');
    await me.tap('Save here');
    await me.phone.button('Compass').waitFor();
    await me.tap('Back');
    await me.stop('spots', 'Meet here at 3');
  },

  async 'search and feedback'(me) {
    await me.arrive();
    await me.tap('Search');
    await me.stop('search-start', 'First aid');
    await me.type('Search the guide', 'coffee');
    await me.stop('search', /^Show all/);
    await me.type('Search the guide', 'zzzzqq');
    await me.stop('search-none', /zzzzqq/);
    await me.tap('Back', 'More', /^Feedback/, 'My feedback');
    await me.stop('my-feedback-empty', 'No feedback yet');
    await me.tap('Back', 'Exhibitor');
    await me.type('Which exhibitor?', 'mulga');
    await me.stop('feedback-picker', 'Mulga Ag');
    await me.tap(/^Choose Mulga Ag,/, /^4 of 5/);
    await me.type('Message', 'Great');
    await me.stop('feedback', /^Write at least/);
    await me.type('Message', 'The baler demo was worth the drive.');
    await me.phone.set({ online: false });
    await me.tap('Submit');
    await me.stop('my-feedback', 'Queued');
    await me.tap('Back', /^Settings/);
    await me.stop('settings', 'Text size');
    await me.tap('Back', /^About/);
    await me.stop('about', 'Headland');
  },

  async 'first launch'(me) {
    await me.arrive();
    await me.phone.set({ databaseOpens: false, online: false });
    await me.page.reload();
    await me.stop('unreadable', 'Couldn’t open your saved guide');
    await me.phone.set({ databaseOpens: true });
    await me.tap('Start with a fresh guide', 'Start afresh');
    await me.stop('first-offline', 'Connect once to download the guide');
    await me.phone.set({ online: true, mapPackFails: true });
    await me.stop('first-map-failed', 'The map didn’t finish downloading');
    await me.phone.set({ mapPackFails: false, mapPackTime: 30_000 });
    await me.tap('Retry');
    await me.stop('first-launch', /^[1-9]\d*%$/);
  },
};
