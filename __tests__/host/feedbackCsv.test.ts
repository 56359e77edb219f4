import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import { SAMPLE_FILES } from '../../dev/sample/files';
import { feedbackCsv } from '../../organiser/feedback/csv';
import { storeFeedback } from '../../organiser/feedback/folder';
import { aPost, foldersForEachTest } from './support';

const folders = foldersForEachTest();

function rowsOf(csv: string) {
  return Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  }).data;
}

function rowFor(fields: object) {
  const item = { ...aPost(fields), receivedAt: '2027-09-21T01:00:00.000Z' };
  return rowsOf(feedbackCsv([item]))[0];
}

function guideFeedback(...args: string[]) {
  const command = ['--import', 'tsx', 'organiser/guide.ts', 'feedback'];
  return spawnSync(process.execPath, [...command, ...args], {
    encoding: 'utf8',
  });
}

test.each([
  '=SUM(A1:A9)',
  '=1+1\nand a second line',
  '- more shade\n- more seats',
  '@the office',
  ' =1+1',
  '+61 2 5550 1234',
  '0491570006',
  '610255501234567',
])('%j stays text in Excel', (text) => {
  const fields = {
    message: text,
    name: text,
    contact: text,
    exhibitorId: text,
  };
  const kept = `'${text}`;
  expect(rowFor(fields)).toMatchObject({
    Message: kept,
    Name: kept,
    Contact: kept,
    'Exhibitor id': kept,
  });
});

test('any message stays whole, in its own cell', () => {
  const unit = fc.constantFrom(...'a,;"\'\r\n\t =é🚜');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(rowFor({ message: `a${text}`, name: 'Next' })).toMatchObject({
        Message: `a${text}`,
        Name: 'Next',
      });
    }),
    { seed: 7 },
  );
});

test('control characters cannot reach a terminal', () => {
  expect(rowFor({ message: 'a\u001b[2J\u0000b' }).Message).toBe('a�[2J�b');
});

describe('guide feedback', () => {
  test('lists items in time order, with names and the event’s times', async () => {
    const about = (exhibitorId: string, createdAt: string) =>
      aPost({ topic: 'exhibitor', exhibitorId, createdAt });
    await storeFeedback(
      folders.feedback,
      about('gone', '2027-10-04T00:00:00Z'),
    );
    await storeFeedback(
      folders.feedback,
      about('tine-disc', '2027-09-21T09:45:00+09:30'),
    );
    const run = guideFeedback(folders.feedback, '--bundle', SAMPLE_FILES.v3);
    expect([run.status, run.stderr]).toEqual([0, '']);
    expect(run.stdout).toMatch(/^\ufeffWritten \(Australia\/Sydney\),.*\r\n/);
    expect(rowsOf(run.stdout)).toMatchObject([
      {
        'Written (Australia/Sydney)': '2027-09-21 10:15',
        Exhibitor: 'Tine & Disc',
        Rating: '4',
      },
      {
        'Written (Australia/Sydney)': '2027-10-04 11:00',
        Exhibitor: '',
        'Exhibitor id': 'gone',
      },
    ]);
  });

  test('names a damaged file, and lists a copied one once', async () => {
    const item = aPost();
    const file = join(folders.feedback, item.id);
    await storeFeedback(folders.feedback, item);
    copyFileSync(`${file}.json`, `${file} (1).json`);
    writeFileSync(join(folders.feedback, 'damaged.json'), '{"id":');
    const run = guideFeedback(folders.feedback);
    expect(rowsOf(run.stdout)).toMatchObject([{ Id: item.id }]);
    expect(run.stderr).toMatch(/^\S*damaged\.json was left out.*JSON.*\n$/);
    expect(run.status).toBe(1);
  });

  test('--out writes a file, but never over another', () => {
    const out = join(folders.root, 'feedback.csv');
    expect(guideFeedback(folders.feedback, '--out', out).status).toBe(0);
    expect(readFileSync(out, 'utf8')).toMatch(/^\ufeffWritten.*,Id\r\n$/);
    const again = guideFeedback(folders.feedback, '--out', out);
    expect(again.stderr).toContain('already exists');
  });

  test('a missing folder is an error, not an empty list', () => {
    const run = guideFeedback(join(folders.root, 'missing'));
    expect([run.status, run.stdout]).toEqual([1, '']);
    expect(run.stderr).toContain('does not exist');
  });
});
