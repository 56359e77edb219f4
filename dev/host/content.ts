import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_MAP_PACK_FILE } from '../../src/domain/bundle/hostFiles';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { versionOf } from './offers';

/** Publishes any bundle, even one that `guide build` would refuse to write. */
export function writeContent(folder: string, bundle: BundleFile): void {
  const version = versionOf(bundle);
  const name = `bundle-${version}.json`;
  Object.entries({
    [name]: bundle,
    'map-pack.json': DEFAULT_MAP_PACK_FILE,
    'version.json': { version, bundle: name },
  }).forEach(([file, json]) => {
    // Renamed into place, so that a download under way stays whole.
    writeFileSync(join(folder, '.next'), JSON.stringify(json));
    renameSync(join(folder, '.next'), join(folder, file));
  });
}
