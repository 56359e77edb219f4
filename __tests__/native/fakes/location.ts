import { emit, emitter, isIos } from './bridge';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';

function iosPermissions(fake) {
  const statuses = {
    unasked: 'denied',
    refused: 'blocked',
    blocked: 'blocked',
  };
  const check = async () =>
    fake.servicesOn ? (statuses[fake.grant] ?? 'granted') : 'unavailable';
  return {
    check,
    request() {
      if (fake.grant === 'unasked' && fake.servicesOn) {
        fake.prompt();
      }
      return check();
    },
    async checkLocationAccuracy() {
      if ((await check()) !== 'granted') {
        throw new Error('cannot_check_location_accuracy');
      }
      return fake.grant === 'precise' ? 'full' : 'reduced';
    },
  };
}

function androidPermissions(fake) {
  const holds = (name) =>
    fake.grant === 'precise' || (fake.grant === 'approximate' && name !== FINE);
  const statuses = async (names, otherwise) =>
    Object.fromEntries(
      names.map((name) => [name, holds(name) ? 'granted' : otherwise]),
    );
  return {
    checkMultiple: (names) => statuses(names, 'denied'),
    requestMultiple(names) {
      // Android 12 ignores a request for precise location alone.
      if (names.length === 2 && !['blocked', 'precise'].includes(fake.grant)) {
        fake.prompt();
      }
      return statuses(names, fake.grant === 'blocked' ? 'blocked' : 'denied');
    },
  };
}

export function fakeLocation() {
  const fake = {
    /** unasked, refused, blocked, approximate or precise. */
    grant: 'unasked',
    /** What the visitor chooses when prompted. */
    answer: 'precise',
    servicesOn: true,
    prompts: 0,
    starts: 0,
    configuration: {},
    /** The options of the running watch. */
    watching: null,
    prompt() {
      fake.prompts += 1;
      fake.grant = fake.answer;
    },
    report(coords, timestamp = Date.now()) {
      if (fake.watching) {
        emit('geolocationDidChange', { coords, timestamp });
      }
    },
    fail: (code) => emit('geolocationError', { code, message: '' }),
  };
  const RNCGeolocation = {
    ...emitter,
    setConfiguration: (configuration) => (fake.configuration = configuration),
    async startObserving(options) {
      if (!fake.configuration.skipPermissionRequests) {
        fake.prompt();
      }
      fake.starts += 1;
      if (isIos || (fake.servicesOn && fake.grant === 'precise')) {
        fake.watching = options;
      } else {
        await null;
        fake.fail(2);
      }
    },
    stopObserving: () => (fake.watching = null),
  };
  const RNPermissions = isIos ? iosPermissions(fake) : androidPermissions(fake);
  return Object.assign(fake, { modules: { RNCGeolocation, RNPermissions } });
}
