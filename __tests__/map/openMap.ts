import { launchApp } from '../support/app';

export const BOREE_CREEK = { lat: -35.099, lng: 147.001 };
export const LOCATED = { conditions: { locationAccess: 'granted' } };

/** The real app, on its Map tab. */
export async function openMap(options) {
  const app = await launchApp(options);
  await app.tap('Map');
  return {
    ...app,
    tapAt: (point) => app.run(() => app.map().onTap(point, 18)),
    drawn: (source) =>
      app
        .map()
        .description.sources[source].data.features.map((it) => it.properties),
  };
}
