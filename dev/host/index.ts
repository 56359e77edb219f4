import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readFeedback } from '../../organiser/feedback/folder';
import { createServer } from '../../organiser/server';
import type { HostFolders } from '../../organiser/server/folders';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { SAMPLE_FILES } from '../sample/files';
import { writeContent } from './content';
import { addControls, type HostControls } from './controls';
import { addFaults, isFromApp, pathOf } from './faults';
import { invalidAfter, newerThan } from './offers';
import { DEFAULT_SWITCHES, type HostSwitches } from './switches';

export interface DevHostOptions {
  /** The sample event, unless this or `bundle` is given. */
  bundleFile?: string;
  bundle?: object;
  /** Any free port, unless one is given. */
  port?: number;
}

export interface DevHost extends HostControls {
  url: string;
  close(): Promise<void>;
}

type Offers = Record<HostSwitches['offer'], () => BundleFile>;

function readJson(file: string): BundleFile {
  return JSON.parse(readFileSync(file, 'utf8').trim());
}

function offersFor({
  bundle,
  bundleFile = SAMPLE_FILES.v3,
}: DevHostOptions): Offers {
  const current = (bundle as BundleFile | undefined) ?? readJson(bundleFile);
  const isSample = !bundle && resolve(bundleFile) === SAMPLE_FILES.v3;
  const newer = (): BundleFile =>
    isSample ? readJson(SAMPLE_FILES.v4) : newerThan(current);
  return {
    current: () => current,
    newer,
    invalid: () => invalidAfter(newer()),
  };
}

function createControls(
  folders: HostFolders,
  firstOffers: Offers,
  requests: string[],
): HostControls {
  let offers = firstOffers;
  let switches = DEFAULT_SWITCHES;

  function set(changes: Partial<HostSwitches>): void {
    if (changes.offer) {
      writeContent(folders.content, offers[changes.offer]());
    }
    switches = { ...switches, ...changes };
  }

  return {
    set,
    switches: () => switches,
    requests: () => [...requests],
    received: async () => readFeedback(folders.feedback).items,
    async publish(bundle) {
      offers = offersFor({ bundle });
      set({ offer: 'current' });
    },
    async reset() {
      rmSync(folders.feedback, { recursive: true });
      mkdirSync(folders.feedback);
      requests.length = 0;
      offers = firstOffers;
      set(DEFAULT_SWITCHES);
    },
  };
}

/** The organiser's own server on temporary folders, with fault switches. */
export async function startDevHost(
  options: DevHostOptions = {},
): Promise<DevHost> {
  const offers = offersFor(options);
  const root = mkdtempSync(join(tmpdir(), 'headland-host-'));
  const folders = {
    content: join(root, 'content'),
    feedback: join(root, 'feedback'),
  };
  mkdirSync(folders.content);
  const requests: string[] = [];
  const controls = createControls(folders, offers, requests);
  controls.set(DEFAULT_SWITCHES);

  const server = await createServer(folders, console.error);
  server.addHook('onRequest', (request, _reply, done) => {
    if (isFromApp(request)) {
      requests.push(`${request.method} ${pathOf(request)}`);
    }
    done();
  });
  addControls(server, controls);
  addFaults(server, folders.content, controls.switches);
  return {
    ...controls,
    url: await server.listen({ host: '127.0.0.1', port: options.port ?? 0 }),
    async close() {
      // A stalled request would otherwise hold the server open for ever.
      server.server.close().closeAllConnections();
      await server.close();
      rmSync(root, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
