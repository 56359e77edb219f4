import { Linking } from 'react-native';
import type { IncomingLinks } from '../../src/services/system';

/** The scheme is registered in Info.plist and AndroidManifest.xml. */
function pathOf(url: string | null): string | null {
  return url?.match(/^headland:\/*(.*)$/i)?.[1] ?? null;
}

export const links: IncomingLinks = {
  initial: async () => pathOf(await Linking.getInitialURL()),
  watch(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const path = pathOf(url);
      if (path !== null) {
        listener(path);
      }
    });
    return () => subscription.remove();
  },
};
