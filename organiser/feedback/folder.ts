import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { link, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import {
  feedbackPostSchema,
  type FeedbackPost,
} from '../../src/domain/feedback';
import { HOUR } from '../../src/domain/time';
import { checkItem, type Checked } from './check';

const storedFeedbackSchema = feedbackPostSchema.safeExtend({
  receivedAt: z.iso.datetime(),
});

export type StoredFeedback = z.output<typeof storedFeedbackSchema>;

export interface FolderContents {
  /** In the order that they were written on visitors' phones. */
  items: StoredFeedback[];
  /** JSON files that do not hold an item. */
  unreadable: { name: string; error: string }[];
}

const DRAFT_NAME = /^\.[\da-f-]{36}\.draft$/;

async function writeToDisk(file: string, text: string): Promise<void> {
  const handle = await open(file, 'wx', 0o600);
  try {
    await handle.writeFile(text);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes a folder's list of names survive a power cut. Windows cannot. */
async function syncNames(folder: string): Promise<void> {
  if (process.platform !== 'win32') {
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
  }
}

/** Unlike a rename, a link refuses to replace a file that is there. */
async function linkIfNew(draft: string, file: string): Promise<boolean> {
  try {
    await link(draft, file);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') {
      return false;
    }
    throw error;
  }
}

/**
 * Resolves once the folder holds a whole file for this id, on disk. The first
 * post with an id wins, even among several processes.
 */
export async function storeFeedback(
  folder: string,
  post: FeedbackPost,
): Promise<'stored' | 'repeated'> {
  const id = post.id.toLowerCase();
  const item = { ...post, id, receivedAt: new Date().toISOString() };
  const draft = join(folder, `.${randomUUID()}.draft`);
  try {
    await writeToDisk(draft, `${JSON.stringify(item, null, 2)}\n`);
    const isNew = await linkIfNew(draft, join(folder, `${id}.json`));
    // A repeat waits too: the first post may not have reached this line.
    await syncNames(folder);
    return isNew ? 'stored' : 'repeated';
  } finally {
    await rm(draft, { force: true });
  }
}

/** Removes what killed hosts left. A recent draft may be a running host's. */
export async function sweepDrafts(folder: string): Promise<void> {
  const drafts = (await readdir(folder)).filter((name) =>
    DRAFT_NAME.test(name),
  );
  for (const draft of drafts.map((name) => join(folder, name))) {
    const facts = await stat(draft).catch(() => null);
    if (facts && Date.now() - facts.mtimeMs > HOUR) {
      await rm(draft, { force: true });
    }
  }
}

function readItem(file: string): Checked<StoredFeedback> {
  try {
    const text = readFileSync(file, 'utf8');
    return checkItem(storedFeedbackSchema, JSON.parse(text.trim()));
  } catch (error) {
    return { error: (error as Error).message };
  }
}

export function readFeedback(folder: string): FolderContents {
  const items = new Map<string, StoredFeedback>();
  const unreadable: FolderContents['unreadable'] = [];
  const names = readdirSync(folder).filter((name) =>
    /^[^.].*\.json$/i.test(name),
  );
  for (const name of names.sort()) {
    const checked = readItem(join(folder, name));
    if ('error' in checked) {
      unreadable.push({ name, ...checked });
    } else {
      // By id, since a folder that was downloaded twice holds "… (1).json".
      items.set(checked.item.id, checked.item);
    }
  }
  return {
    items: [...items.values()].sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
    unreadable,
  };
}
