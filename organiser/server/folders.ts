import { constants, existsSync, realpathSync, statSync } from 'node:fs';
import { access, mkdir } from 'node:fs/promises';
import { basename, dirname, join, resolve, sep } from 'node:path';
import { sweepDrafts } from '../feedback/folder';
import { refuse } from '../userError';

export interface HostFolders {
  /** The published files, which anyone may read. */
  content: string;
  /** One file for each item of feedback, which no request may read. */
  feedback: string;
}

/** Where a path leads through any links, whether or not its end exists yet. */
function realLocation(path: string): string {
  return existsSync(path) || path === dirname(path)
    ? realpathSync.native(path)
    : join(realLocation(dirname(path)), basename(path));
}

/** Checks both folders and makes the second, or throws saying what to do. */
export async function prepareFolders(given: HostFolders): Promise<HostFolders> {
  const content = realLocation(resolve(given.content));
  const feedback = realLocation(resolve(given.feedback));
  if (!existsSync(content) || !statSync(content).isDirectory()) {
    refuse(
      `The content folder ${given.content} is not a folder that exists. Give the folder that "guide build" wrote.`,
    );
  }
  if (join(feedback, sep).startsWith(join(content, sep))) {
    refuse(
      `The feedback folder ${given.feedback} is inside the content folder, which is public. Choose one outside it.`,
    );
  }
  await mkdir(feedback, { recursive: true, mode: 0o700 });
  await access(feedback, constants.W_OK);
  await sweepDrafts(feedback);
  return { content, feedback };
}
