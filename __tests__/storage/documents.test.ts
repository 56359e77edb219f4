import { readDocument, writeDocument } from '../../src/storage/documents';
import { migratedDatabase } from './support';

const pagesOf = (value: unknown) =>
  writeDocument('test', value)
    .slice(1)
    .map(([, values]) => values![2] as string);

const PAGE_LENGTH = pagesOf('x'.repeat(2_000_000))[0].length;

/** Compares without `toEqual`, whose report on a megabyte takes minutes. */
async function survives(...values: string[]) {
  const database = await migratedDatabase();
  for (const value of values) {
    await database.batch(writeDocument('test', value));
  }
  return (await readDocument(database, 'test')) === values.at(-1);
}

test.each([-4, -3, -2, -1, 0])(
  'emoji that start %i from a page’s edge survive',
  async (offset) => {
    const text = `${'x'.repeat(PAGE_LENGTH + offset)}🚜🐑 and on`;
    const pages = pagesOf(text);
    expect(pages.map((page) => /\p{Surrogate}/u.test(page))).toEqual([
      false,
      false,
    ]);
    expect(await survives(text)).toBe(true);
  },
);

test('text that SQLite would cut short or mangle survives', async () => {
  expect(await survives('a\u0000b \ud83d \u2028 \' " ? \\')).toBe(true);
});

test('a dozen pages of three-byte text fit Android’s rows, in order', async () => {
  const pages = [...'一二三四五六七八九十百千'];
  const text = pages.map((it) => it.repeat(PAGE_LENGTH)).join('');
  expect(await survives(text)).toBe(true);
});

test('a shorter document leaves no pages of the longer one', async () => {
  expect(await survives('x'.repeat(3 * PAGE_LENGTH), 'short')).toBe(true);
});

test('a document that was never written is null', async () => {
  expect(await readDocument(await migratedDatabase(), 'test')).toBeNull();
});
