import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  LocationAccess,
  LocationSource,
} from '../../src/services/location';

type LocationPermission = Omit<LocationSource, 'watch'>;

function onIos(): LocationPermission {
  const whenInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

  async function accessOf(status: PermissionStatus): Promise<LocationAccess> {
    if (status === 'denied' || status === 'blocked') {
      return status;
    }
    // Our patch tells Location Services being off from a refusal.
    if (status === 'unavailable') {
      return 'servicesOff';
    }
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }

  return {
    check: () => check(whenInUse).then(accessOf),
    request: () => request(whenInUse).then(accessOf),
    // An app may open only its own page.
    openSettings: () => Linking.openSettings(),
  };
}

function onAndroid(): LocationPermission {
  const fine = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
  const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  // Only a request reveals a block, so it is remembered for later checks.
  let blocked = false;

  function accessOf(status: Record<string, PermissionStatus>): LocationAccess {
    if (status[coarse] === 'granted') {
      blocked = false;
      return status[fine] === 'granted' ? 'granted' : 'approximate';
    }
    return blocked ? 'blocked' : 'denied';
  }

  return {
    check: () => checkMultiple([fine, coarse]).then(accessOf),
    async request() {
      const status = await requestMultiple([fine, coarse]);
      blocked = status[coarse] === 'blocked';
      return accessOf(status);
    },
    openSettings(access) {
      blocked = false;
      return access === 'servicesOff'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings();
    },
  };
}

/** The geolocation library's own request hangs on iOS, and cannot just check. */
export const locationPermission = Platform.OS === 'ios' ? onIos() : onAndroid();
