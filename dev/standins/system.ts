import type { Device, IncomingLinks, Signal } from '../../src/services/system';
import type { AppProcess } from './AppProcess';
import type { Hardware } from './hardware';
import type { Emitter } from './watchable';

export function createSignal(
  { conditions }: Hardware,
  app: AppProcess,
  name: 'online' | 'foreground',
): Signal {
  return {
    current: () => conditions.value[name],
    watch: app.subscription((listener) =>
      conditions.watch(({ [name]: value }) => {
        if (value !== undefined) {
          listener(value);
        }
      }),
    ),
  };
}

export function createLinks(
  arrivals: Emitter<string>,
  app: AppProcess,
  launchPath: string | undefined,
): IncomingLinks {
  return {
    initial: app.call(async () => launchPath ?? null),
    watch: app.subscription(arrivals.watch),
  };
}

export function createDevice(
  { conditions, usage }: Hardware,
  app: AppProcess,
): Device {
  return {
    shareText: app.call(async (title, text) =>
      usage.add('shares', { title, text }),
    ),
    openAddress: app.call(async (address) => {
      if (!conditions.value.opensAddresses) {
        throw new Error(`No app opens ${address}`);
      }
      usage.add('addresses', address);
    }),
    buzz: () => usage.count('buzzes'),
    keepAwake: (awake) => usage.set({ awake }),
    hideSplash: () => usage.set({ splashShowing: false }),
  };
}
