import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import type { Fix } from '../../src/domain/geo';
import type {
  LocationAccess,
  LocationSource,
} from '../../src/services/location';
import type { Unsubscribe } from '../../src/services/system';
import { locationPermission } from './locationPermission';
import { log } from './log';
import { sharedWatch } from './sharedWatch';

type Loss = Exclude<LocationAccess, 'granted'>;
type Report = (news: Fix | Loss | null) => void;

/** The defaults are low accuracy, and a fix every 100 m. */
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };
const POSITION_UNAVAILABLE = 2;

function fixOf({ coords, timestamp }: GeolocationResponse): Fix | null {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  // iOS may start with an old fix. Android's are live, but stamped with
  // satellite time, which would look stale on a phone whose clock is fast.
  const time = Platform.OS === 'ios' ? timestamp : Date.now();
  // A negative accuracy is how iOS marks coordinates as invalid.
  return accuracy < 0 ? null : { lat, lng, accuracy, time };
}

/** Null for a passing loss of signal, which the watch outlives. */
async function lossFrom({ code }: GeolocationError): Promise<Loss | null> {
  const access = await locationPermission.check();
  if (access !== 'granted') {
    return access;
  }
  const noProvider = Platform.OS === 'android' && code === POSITION_UNAVAILABLE;
  return noProvider ? 'servicesOff' : null;
}

function runGps(report: Report): Unsubscribe {
  let running = true;
  const id = Geolocation.watchPosition(
    (position) => report(fixOf(position)),
    (error) =>
      lossFrom(error).then(
        (loss) => running && report(loss),
        (cause) => log.warn('Could not learn why location stopped', cause),
      ),
    WATCH_OPTIONS,
  );
  return () => {
    running = false;
    Geolocation.clearWatch(id);
  };
}

/**
 * Android tells a running watch nothing when location is switched off in quick
 * settings, so a new watch finds out each time that panel closes.
 */
function runAndroidGps(report: Report): Unsubscribe {
  let stop = runGps(report);
  const refocus = AppState.addEventListener('focus', () => {
    stop();
    stop = runGps(report);
  });
  return () => {
    refocus.remove();
    stop();
  };
}

export function createLocation(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Plain GPS, which needs neither Play Services nor a connection.
    locationProvider: 'android',
  });
  // The library's watch ids collide once there are several.
  const watchGps = sharedWatch(Platform.OS === 'ios' ? runGps : runAndroidGps);
  return {
    ...locationPermission,
    watch: (listener) =>
      watchGps((news) => {
        if (typeof news === 'string') {
          listener.onLost(news);
        } else if (news) {
          listener.onFix(news);
        }
      }),
  };
}
