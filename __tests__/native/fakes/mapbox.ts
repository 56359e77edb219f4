import { emit, emitter, isIos } from './bridge';

const constants = {
  StyleURL: { Street: 'mapbox://styles/mapbox/streets-v11' },
  StyleSource: { DefaultSourceID: 'composite' },
  OfflinePackDownloadState: { Complete: 'complete' },
  OfflineCallbackName: { Progress: 'packProgress', Error: 'packError' },
  CameraModes: { Ease: 2, Move: 4, ...(isIos ? {} : { None: 5 }) },
  EventTypes: {
    CameraChanged: 'camerachanged',
    DidFinishLoadingStyle: 'didfinishloadingstyle',
    DidFinishLoadingMap: 'didfinishloadingmap',
    MapLoadingError: 'maploadingerror',
  },
};

/** Equal counts are called complete, even 0 of 0. */
function statusOf({ options, done, required, bytes }) {
  return {
    name: options.name,
    state: done === required ? 'complete' : 'active',
    percentage: (100 * done) / required,
    completedResourceCount: done,
    requiredResourceCount: required,
    completedResourceSize: bytes,
  };
}

function offlineModule(fake) {
  function load(pack) {
    fake.loading = pack;
    fake.history.push(fake.connected ? 'load' : 'load while disconnected');
  }
  return {
    ...emitter,
    getPacks: async () =>
      [...fake.packs.values()]
        .filter((it) => it.onDisk)
        .map((it) => it.options),
    async createPack(options) {
      const pack = { options, onDisk: false, done: 0, required: 0, bytes: 0 };
      fake.packs.set(options.name, pack);
      load(pack);
      return options;
    },
    async getPackStatus(name) {
      if (!fake.packs.get(name)?.onDisk) {
        throw new Error('Tile region does not exist');
      }
      return statusOf(fake.packs.get(name));
    },
    resumePackDownload: async (name) => load(fake.packs.get(name)),
    deletePack: async (name) => fake.packs.delete(name),
  };
}

export function fakeMapbox() {
  const send = (event, payload) =>
    emit(event, { payload: { name: fake.loading.options.name, ...payload } });
  const fake = {
    connected: true,
    history: [],
    packs: new Map(),
    loading: null,
    cameraStops: [],
    storeTiles(done, required, { bytes = done * 1000, silently = false } = {}) {
      Object.assign(fake.loading, { onDisk: true, done, required, bytes });
      if (!silently) {
        send('packProgress', statusOf(fake.loading));
      }
    },
    /** Only iOS reports on the style, and only through our patch. */
    storeStyle(styleSize = 9000, styleStored = true) {
      if (isIos) {
        send('packProgress', { styleSize, styleStored });
      }
    },
    fail: (message) => send('packError', { message }),
  };
  const modules = {
    RNMBXModule: {
      ...constants,
      setAccessToken: async (token) => fake.history.push(`token ${token}`),
      setTelemetryEnabled: (on) => fake.history.push(`telemetry ${on}`),
      setConnected(connected) {
        fake.connected = connected;
        fake.history.push(`connected ${connected}`);
      },
    },
    RNMBXOfflineModule: offlineModule(fake),
    RNMBXMapViewModule: { setHandledMapChangedEvents: jest.fn(async () => {}) },
    RNMBXCameraModule: {
      updateCameraStop: async (_view, stop) => fake.cameraStops.push(stop),
    },
    // No `start`: Mapbox's own GPS would prompt, and must never run.
    RNMBXLocationModule: { ...emitter, stop() {} },
    // The library looks these up as it loads. Nothing here calls them.
    RNMBXLogging: emitter,
    RNMBXImageModule: {},
    RNMBXShapeSourceModule: {},
    RNMBXTileStoreModule: {},
    RNMBXViewportModule: {},
    RNMBXPointAnnotationModule: {},
    RNMBXMovePointShapeAnimatorModule: {},
    RNMBXChangeLineOffsetsShapeAnimatorModule: {},
  };
  return Object.assign(fake, { modules });
}
