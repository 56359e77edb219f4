import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreview } from '../../dev/web/server';

/** Builds the preview once for a run, in a folder that no other run shares. */
export default async function build() {
  const folder = mkdtempSync(join(tmpdir(), 'headland-preview-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  process.env.PREVIEW_BUILD = folder;
  await buildPreview(folder);
}
