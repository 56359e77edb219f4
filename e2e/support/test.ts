import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import type { DevHost } from '../../dev/host';
import type { Conditions } from '../../dev/standins/conditions';
import { startBuiltPreview, type RunningPreview } from '../../dev/web/server';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { Panel } from './Panel';
import { Phone } from './Phone';

/** Set these with `test.use`. */
interface Options {
  /** What the host offers: the sample event, unless given. */
  bundle: BundleFile | undefined;
  /** How the phone starts. */
  conditions: Partial<Conditions>;
  /** Chromium logs each failed request; this excuses those to the host. */
  hostWillFail: boolean;
}

interface Fixtures {
  preview: RunningPreview;
  host: DevHost;
  phone: Phone;
  panel: Panel;
  staysQuiet: void;
}

const ON_THIS_MACHINE = /^(data:|blob:|http:\/\/127\.0\.0\.1:)/;
/** Chromium's own remark on any WebGL canvas when there is no graphics card. */
const SOFTWARE_GL_NOTE = /GL Driver Message .*GPU stall due to ReadPixels/;

/** Each test has its own server, host and browser storage. */
export const test = base.extend<Options & Fixtures>({
  bundle: [undefined, { option: true }],
  conditions: [{}, { option: true }],
  hostWillFail: [false, { option: true }],

  async preview({ bundle, conditions }, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'headland-bundle-'));
    const bundleFile = bundle && join(folder, 'bundle.json');
    if (bundleFile) {
      writeFileSync(bundleFile, JSON.stringify(bundle));
    }
    const preview = await startBuiltPreview(process.env.PREVIEW_BUILD!, {
      bundleFile,
      conditions: { mapPackTime: 0, ...conditions },
    });
    await provide(preview);
    await preview.close();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ preview }, provide) => provide(preview.url),
  host: ({ preview }, provide) => provide(preview.host),
  phone: ({ page }, provide) => provide(new Phone(page)),
  panel: ({ page }, provide) => provide(new Panel(page)),

  staysQuiet: [
    async ({ context, host, hostWillFail }, provide) => {
      const faults: string[] = [];
      context.on('weberror', (fault) =>
        faults.push(String(fault.error().stack)),
      );
      context.on('console', (message) => {
        const excused =
          SOFTWARE_GL_NOTE.test(message.text()) ||
          (hostWillFail && message.location().url.startsWith(`${host.url}/`));
        if (['error', 'warning'].includes(message.type()) && !excused) {
          faults.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      await context.route(
        ({ href }) => !ON_THIS_MACHINE.test(href),
        (route) => {
          faults.push(`A request left loopback: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
