import { v4 as randomUuid } from 'uuid';
import type { Services } from '../../src/services';
import { createHttpServices } from '../http';
import { realClock } from '../realClock';
import type { PhoneConfig } from './config';
import { openDatabase } from './database';
import { device } from './device';
import { foreground } from './foreground';
import { keyValues } from './keyValues';
import { links } from './links';
import { createLocation } from './location';
import { log } from './log';
import { createMapPacks } from './mapbox/mapPacks';
import { createNotifications } from './notifications';
import { createOnline } from './online';
import { sensors } from './sensors';

/** Call once, as the JavaScript starts. */
export function createServices(config: PhoneConfig): Services {
  return {
    ...createHttpServices(config.hostUrl),
    mapPacks: createMapPacks(config.mapboxToken),
    location: createLocation(),
    notifications: createNotifications(),
    online: createOnline(),
    openDatabase,
    keyValues,
    sensors,
    links,
    device,
    foreground,
    log,
    clock: realClock,
    newId: () => randomUuid(),
  };
}
