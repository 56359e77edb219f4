import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { smallEvent } from './smallEvent';

const folder = mkdtempSync(join(tmpdir(), 'headland-search-'));
afterAll(() => rmSync(folder, { recursive: true }));

function guideSearch(bundle, input) {
  const file = join(folder, 'bundle.json');
  writeFileSync(file, JSON.stringify(bundle));
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'organiser/guide.ts', 'search', file],
    { input, encoding: 'utf8' },
  );
}

test('guide search answers each line, as Notepad saves them', () => {
  const bundle = smallEvent({
    exhibitors: ['Big Mulga', 'Mulga Ag'],
    activities: [{ title: 'Baler demo', hostExhibitorId: 'e1' }],
    facilities: [{ name: 'North block', type: 'toilet' }],
  });
  const { stdout, status } = guideSearch(
    bundle,
    '\ufeffmulga\r\n\r\nm\r\n"loo"',
  );
  const nothing = { exhibitors: [], activities: [], facilities: [] };
  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    {
      ...nothing,
      query: 'mulga',
      exhibitors: ['e1', 'e0'],
      activities: ['a0'],
    },
    { ...nothing, query: '' },
    { ...nothing, query: 'm' },
    { ...nothing, query: '"loo"', facilities: ['f0'] },
  ]);
  expect(status).toBe(0);
});

test('guide search refuses a bundle that a phone would reject', () => {
  const { stdout, stderr, status } = guideSearch({ version: 3 }, 'mulga\n');
  expect(stderr).toContain('A phone would reject');
  expect(stdout).toBe('');
  expect(status).toBe(1);
});
