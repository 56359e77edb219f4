import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSensors } from '../../bench/compass/recording';

const folder = mkdtempSync(path.join(tmpdir(), 'headland-replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

const HEADER = 't,ax,ay,az,gx,gy,gz,mx,my,mz,rx,ry,rz,os_heading,true_heading';
const FACING_EAST = '0,0,9.8,0,0,0.0001,-23.6,0,53.3,76.4,290,116';

function recording(...lines: string[]) {
  const file = path.join(folder, 'walk.csv');
  writeFileSync(file, lines.join('\n'));
  return file;
}

function replay(file: string, platform: string) {
  const options = ['--platform', platform, '--lat', '-35.1', '--lng', '147'];
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'bench/compass/replay.ts', file, ...options],
    { encoding: 'utf8' },
  );
}

it('prints a line a row, without reading the heading columns', () => {
  const file = recording(
    HEADER,
    `0,${FACING_EAST},,`,
    `0.02,${FACING_EAST},not,read`,
  );
  expect(replay(file, 'android').stdout).toBe(
    't,heading,hint\n0,90.00,0\n0.02,90.00,0\n',
  );
  expect(replay(file, 'ios').stdout).toMatch(/\n0,[\d.]+,1\n0.02,[\d.]+,1\n$/);
});

it('names a bad value, and prints no headings', () => {
  const file = recording(HEADER, `0,${FACING_EAST}`, `soon,${FACING_EAST}`);
  expect(replay(file, 'android')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('has “soon” for t in row 3'),
  });
});

it('names the columns that are missing', () => {
  const file = recording('t,ax,ay,az,gx,gy,gz,mx,my,mz');
  expect(() => readSensors(file, 'ios')).toThrow('each of: rx, ry, rz.');
});

it('reads a file saved with a title, semicolons and decimal commas', () => {
  const lines = [HEADER, `0.5,${FACING_EAST}`];
  const clean = readSensors(recording(...lines), 'ios');
  const saved = lines.map((it) => it.replace(/,/g, ';').replace(/\./g, ','));
  expect(readSensors(recording('My walk', ...saved), 'ios')).toEqual(clean);
  expect(clean[0].values.slice(6)).toEqual([76.4, 290, 116]);
});
