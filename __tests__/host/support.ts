import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FeedbackPost } from '../../src/domain/feedback';

export function aPost(fields: object = {}): FeedbackPost {
  return {
    id: randomUUID(),
    topic: 'event',
    exhibitorId: null,
    rating: 4,
    message: 'More shade near the dog trials, please.',
    name: null,
    contact: null,
    createdAt: '2027-09-21T00:15:00.000Z',
    ...fields,
  };
}

/** Empty content and feedback folders, made afresh for each test. */
export function foldersForEachTest() {
  const folders = { root: '', content: '', feedback: '' };
  beforeEach(() => {
    folders.root = mkdtempSync(join(tmpdir(), 'headland-test-'));
    for (const name of ['content', 'feedback'] as const) {
      folders[name] = join(folders.root, name);
      mkdirSync(folders[name]);
    }
  });
  afterEach(() => rmSync(folders.root, { recursive: true }));
  return folders;
}
