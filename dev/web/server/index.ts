import { createHash } from 'node:crypto';
import { realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type Plugin,
  type PreviewServer,
} from 'vite';
import { loadBundleFile } from '../../../organiser/bundleFile';
import { startDevHost, type DevHost } from '../../host';
import { SAMPLE_FILES } from '../../sample/files';
import type { Conditions } from '../../standins/conditions';
import { eventRoutes, setupFor } from './eventRoutes';
import { LOOPBACK, freePort } from './port';
import { PROJECT_ROOT, viteConfig } from './viteConfig';

interface PreviewOptions {
  /** The sample event, unless given. */
  bundleFile?: string;
  /** How the phone starts. */
  conditions?: Partial<Conditions>;
}

export interface RunningPreview {
  url: string;
  eventName: string;
  host: DevHost;
  close(): Promise<void>;
}

type PageServer = Pick<PreviewServer, 'resolvedUrls' | 'close'>;

function storageNameFor(bundleFile: string): string {
  const hash = createHash('sha256').update(realpathSync(bundleFile));
  return `headland-${hash.digest('hex').slice(0, 12)}`;
}

async function startWithHost(
  { bundleFile = SAMPLE_FILES.v3, conditions }: PreviewOptions,
  servePage: (routes: Plugin) => Promise<PageServer>,
): Promise<RunningPreview> {
  const { content } = loadBundleFile(bundleFile);
  const storageName = storageNameFor(bundleFile);
  const host = await startDevHost({ bundleFile });
  const given = { hostUrl: host.url, storageName, conditions };
  const setup = setupFor(content, given);
  try {
    const page = await servePage(eventRoutes(setup, content));
    return {
      url: page.resolvedUrls!.local[0],
      eventName: setup.eventName,
      host,
      async close() {
        await Promise.all([host.close(), page.close()]);
      },
    };
  } catch (error) {
    await host.close();
    throw error;
  }
}

/** Serves the source, reloading as it changes, beside a local event host. */
export async function startLivePreview(
  askedPort: number,
  options: PreviewOptions,
): Promise<RunningPreview> {
  const port = await freePort(askedPort);
  // Servers that shared a cache would replace each other's files.
  const cacheDir = join(PROJECT_ROOT, 'node_modules/.vite', String(port));
  if (askedPort === 0) {
    process.once('exit', () =>
      rmSync(cacheDir, { recursive: true, force: true }),
    );
  }
  return startWithHost(options, async (routes) => {
    const server = await createServer(
      mergeConfig(viteConfig('development'), {
        plugins: [routes],
        cacheDir,
        server: {
          host: LOOPBACK,
          port,
          strictPort: true,
          fs: { allow: [PROJECT_ROOT] },
        },
      }),
    );
    return server.listen();
  });
}

/** Replaces the contents of `outDir` with a production build of the page. */
export async function buildPreview(outDir: string): Promise<void> {
  await build(
    mergeConfig(viteConfig('production'), {
      build: { outDir, emptyOutDir: true },
    }),
  );
}

/** Serves what `buildPreview` wrote, beside a local event host of its own. */
export function startBuiltPreview(
  outDir: string,
  options: PreviewOptions = {},
): Promise<RunningPreview> {
  return startWithHost(options, (routes) =>
    preview(
      mergeConfig(viteConfig('production'), {
        plugins: [routes],
        build: { outDir },
        preview: { host: LOOPBACK, port: 0 },
      }),
    ),
  );
}
