import { join } from 'node:path';
import { startHostProcess } from '../../bench/host/hostProcess';
import { rush } from '../../bench/host/rush';
import { aPost, foldersForEachTest } from './support';

const folders = foldersForEachTest();

test('listens on loopback, logs nothing of visitors and stops cleanly', async () => {
  const host = await startHostProcess(folders);
  const item = aPost({ name: 'Private Name', contact: 'private@example.com' });
  const statuses = [];
  for (const body of [
    JSON.stringify(item),
    JSON.stringify({ ...item, rating: 9 }),
    JSON.stringify(item).slice(0, -3),
  ]) {
    const headers = { 'Content-Type': 'application/json' };
    const call = { method: 'POST', headers, body };
    statuses.push((await fetch(`${host.url}/feedback`, call)).status);
  }
  expect(await host.stop('SIGTERM')).toBe(0);
  expect(statuses).toEqual([201, 400, 400]);
  expect(host.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(host.output()).toContain('has no version.json');
  expect(host.output()).not.toMatch(/Private Name|private@|shade/);
});

test('says so when the content folder is missing', async () => {
  const content = join(folders.root, 'missing');
  await expect(startHostProcess({ ...folders, content })).rejects.toThrow(
    /^Exit 1: The content folder .*missing is not a folder/,
  );
});

test('a kill in a rush loses nothing acknowledged, and doubles nothing', async () => {
  const result = await rush(folders, { posts: 400, connections: 40 });
  expect(result.waits).toHaveLength(400);
  expect(result).toMatchObject({
    stored: 320,
    lost: 0,
    doubled: 0,
    overwritten: 0,
    damaged: 0,
  });
});
