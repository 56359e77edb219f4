import {
  RADIANS_PER_DEGREE,
  offsetBy,
  type LatLng,
} from '../../src/domain/geo';
import { SECOND } from '../../src/domain/time';
import type {
  LocationListener,
  LocationSource,
} from '../../src/services/location';
import type { Unsubscribe } from '../../src/services/system';
import type { AppProcess } from './AppProcess';
import { repeat } from './clock/timers';
import type { Conditions } from './conditions';
import type { Hardware } from './hardware';

const METRES_PER_SECOND = 1.4;

/** Where the visitor would be after walking straight on. */
export function pointAhead(
  { position, heading }: Pick<Conditions, 'position' | 'heading'>,
  metres: number,
): LatLng {
  const angle = heading * RADIANS_PER_DEGREE;
  return offsetBy(position, metres * Math.sin(angle), metres * Math.cos(angle));
}

/** Moves the visitor for as long as `walking` is on, watched or not. */
export function followWalking({ conditions, clock }: Hardware): void {
  let halt: Unsubscribe | undefined;
  const step = (): void =>
    conditions.set({
      position: pointAhead(conditions.value, METRES_PER_SECOND),
    });
  const follow = ({ walking }: Partial<Conditions>): void => {
    if (walking !== undefined) {
      halt?.();
      halt = walking ? repeat(clock, SECOND, step) : undefined;
    }
  };
  follow(conditions.value);
  conditions.watch(follow);
}

/** A fix each second, and one at once when the visitor is put somewhere. */
function watchFixes(
  { conditions, clock, usage }: Hardware,
  listener: LocationListener,
): Unsubscribe {
  const report = (): void => {
    const { locationAccess, gpsSignal, position, accuracy } = conditions.value;
    if (locationAccess !== 'granted') {
      fallSilent();
      listener.onLost(locationAccess);
    } else if (gpsSignal) {
      const { lat, lng } = position;
      listener.onFix({ lat, lng, accuracy, time: clock.now() });
    }
  };
  const stopTicking = repeat(clock, SECOND, report, 0);
  const stopFollowing = conditions.watch(({ position, locationAccess }) => {
    if (locationAccess || (position && !conditions.value.walking)) {
      report();
    }
  });
  const fallSilent = (): void => {
    stopTicking();
    stopFollowing();
  };
  usage.count('gpsWatches');
  return () => {
    fallSilent();
    usage.count('gpsWatches', -1);
  };
}

export function createLocation(
  hardware: Hardware,
  app: AppProcess,
): LocationSource {
  const { conditions, usage } = hardware;
  return {
    check: app.call(async () => conditions.value.locationAccess),
    request: app.call(async () => {
      if (conditions.value.locationAccess === 'denied') {
        usage.count('locationPrompts');
        conditions.set({ locationAccess: conditions.value.locationAnswer });
      }
      return conditions.value.locationAccess;
    }),
    watch: app.subscription((listener) => watchFixes(hardware, listener)),
    openSettings: app.call(async () => usage.add('settingsOpened', 'location')),
  };
}
