import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { versionFileSchema } from '../../src/domain/bundle/hostFiles';
import type { AcceptedBundle } from '../../src/domain/bundle/validate';
import { isNewerVersion, versionSchema } from '../../src/domain/bundle/version';
import { loadBundleFile } from '../bundleFile';

interface OutFolder {
  /** The build that its `version.json` names, if that can be read. */
  last?: AcceptedBundle & { file: string };
  /** Every version that it has any sign of. */
  versions: string[];
}

export function readOutFolder(path: string): OutFolder {
  const files = existsSync(path) ? readdirSync(path) : [];
  const versions = files.flatMap(
    (file) =>
      versionSchema.safeParse(/^bundle-(.+)\.json$/.exec(file)?.[1]).data ?? [],
  );
  try {
    const { version, bundle } = versionFileSchema.parse(
      JSON.parse(readFileSync(join(path, 'version.json'), 'utf8').trim()),
    );
    versions.push(version);
    const last = { ...loadBundleFile(join(path, bundle)), file: bundle };
    return { last, versions: [...versions, last.content.version] };
  } catch {
    return { versions };
  }
}

/** The UTC date, time and millisecond, or else just past the highest so far. */
export function nextVersion(now: Date, versions: string[]): string {
  const stamp = now
    .toISOString()
    .replace(/[-:Z]/g, '')
    .split(/[T.]/)
    .map(Number);
  return versions.reduce(
    (next, used) =>
      isNewerVersion(next, used)
        ? next
        : used.replace(
            /(?<=^\d+\.\d+\.)(\d+).*/,
            (_, patch) => `${Number(patch) + 1}`,
          ),
    stamp.join('.'),
  );
}

/**
 * Puts the files in place in the order given, once all are safely on disk. If
 * any step fails, the folder is put back as it was.
 */
export function writeOutFolder(
  path: string,
  files: [name: string, text: string][],
): void {
  const created = mkdirSync(path, { recursive: true });
  const undo = created ? [() => rmSync(created, { recursive: true })] : [];
  try {
    const staged = files.flatMap(([name, text]) => {
      const target = join(path, name);
      const draft = join(path, `.${name}.${process.pid}`);
      const before = existsSync(target) ? readFileSync(target) : null;
      if (before?.toString() === text) {
        return [];
      }
      undo.unshift(() => rmSync(draft, { force: true }));
      writeFileSync(draft, text, { flush: true });
      return { target, draft, before };
    });
    staged.forEach(({ target, draft, before }) => {
      renameSync(draft, target);
      undo.push(() =>
        before
          ? writeFileSync(target, before)
          : rmSync(target, { force: true }),
      );
    });
  } catch (error) {
    undo.forEach((step) => step());
    throw error;
  }
}
