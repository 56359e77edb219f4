import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { writeContent } from '../../dev/host/content';
import { makeEvent } from '../../dev/sample/event';
import { readFeedback } from '../../organiser/feedback/folder';
import { createServer } from '../../organiser/server';
import { aPost, foldersForEachTest } from './support';

const event = makeEvent({ scale: 0.02 });
const folders = foldersForEachTest();
let server: FastifyInstance;
let reports: string[];

beforeEach(async () => {
  reports = [];
  writeContent(folders.content, event);
  server = await createServer(folders, (failure) => reports.push(failure));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function post(body: unknown, options: InjectOptions = {}) {
  return server.inject({
    method: 'POST',
    url: '/feedback',
    headers: { 'content-type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    ...options,
  });
}

const stored = () => readFeedback(folders.feedback).items;

describe('published files', () => {
  test.each([
    ['/version.json?t=1', 200, 'no-store'],
    ['/map-pack.json', 200, 'no-cache'],
    ['/bundle-3.0.0.json', 200, 'public, max-age=31536000, immutable'],
    ['/bundle-4.0.0.json', 404, 'no-store'],
  ])('%s is a %i, cached as %s', async (url, status, rule) => {
    const reply = await server.inject(url);
    expect(reply.statusCode).toBe(status);
    expect(reply.headers['cache-control']).toBe(rule);
    expect(reply.headers['content-type']).toMatch(/json; charset=utf-8/i);
  });

  test('the bundle is compressed only for a caller that asks', async () => {
    const url = '/bundle-3.0.0.json';
    const text = readFileSync(join(folders.content, url), 'utf8');
    const headers = { 'accept-encoding': 'gzip' };
    const packed = await server.inject({ url, headers });
    expect(gunzipSync(packed.rawPayload).toString()).toBe(text);
    const plain = await server.inject(url);
    expect(plain.body).toBe(text);
    expect(packed.headers.vary).toBe('accept-encoding');
    expect(plain.headers.vary).toBe('accept-encoding');
  });

  test('a new build is served with no restart', async () => {
    await server.inject('/version.json');
    writeContent(folders.content, { ...event, version: '5' });
    const { bundle } = (await server.inject('/version.json')).json();
    expect((await server.inject(`/${bundle}`)).json().version).toBe('5');
  });

  test('nothing else can be read, least of all feedback', async () => {
    const item = aPost();
    await post(item);
    writeFileSync(join(folders.content, 'exhibitors.xlsx'), item.message);
    writeFileSync(join(folders.content, '.private.json'), item.message);
    symlinkSync(folders.feedback, join(folders.content, 'link'));
    for (const url of [
      '/',
      '/feedback',
      '/exhibitors.xlsx',
      '/.private.json',
      `/${item.id}.json`,
      `/feedback/${item.id}.json`,
      `/..%2Ffeedback%2F${item.id}.json`,
      `/link/${item.id}.json`,
      `/link%2F${item.id}.json`,
    ]) {
      const reply = await server.inject(url);
      expect([url, reply.json()]).toEqual([url, { error: 'Not found' }]);
    }
  });
});

describe('POST /feedback', () => {
  test('keeps the Feedback fields privately, less the outbox’s own', async () => {
    const item = aPost({ name: 'A visitor', contact: '(02) 5550 1234' });
    const reply = await post({ ...item, status: 'sending', attempts: 2 });
    expect([reply.statusCode, reply.json()]).toEqual([201, { id: item.id }]);
    const file = join(folders.feedback, `${item.id}.json`);
    expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual({
      ...item,
      receivedAt: expect.any(String),
    });
    expect(statSync(file).mode.toString(8)).toBe('100600');
  });

  test('the first of many posts with one id wins, in either case', async () => {
    const { id } = aPost();
    const posts = Array.from({ length: 30 }, (_, n) =>
      aPost({ id: n % 2 ? id.toUpperCase() : id, message: `Attempt no. ${n}` }),
    );
    const replies = await Promise.all(posts.map((item) => post(item)));
    const statuses = replies.map(({ statusCode }) => statusCode);
    expect([...statuses].sort()).toEqual([...Array(29).fill(200), 201]);
    expect((await post(aPost({ id }))).statusCode).toBe(200);
    expect(readdirSync(folders.feedback)).toEqual([`${id}.json`]);
    expect(stored()[0].message).toBe(posts[statuses.indexOf(201)].message);
  });

  test('the longest valid post fits, with every character escaped', async () => {
    const item = aPost({ message: '🚜'.repeat(1000), name: '🚜'.repeat(100) });
    await post(JSON.stringify(item).replaceAll('🚜', '\\ud83d\\ude9c'));
    expect(stored()).toMatchObject([item]);
  });

  test.each([
    [aPost({ message: 'Short' }), 400, 'message: Write at least 10'],
    [aPost({ id: '../version' }), 400, 'id: '],
    [aPost({ rating: 6 }), 400, 'rating: '],
    [aPost({ contact: 'call me' }), 400, 'contact: Enter an e-mail'],
    [aPost({ topic: 'exhibitor' }), 400, 'exhibitorId: Choose'],
    [aPost({ createdAt: undefined }), 400, 'createdAt: is missing'],
    ['null', 400, 'item: must be an object'],
    ['{"id":', 400, 'not valid JSON'],
    ['', 400, 'empty'],
    [aPost({ message: 'x'.repeat(40_000) }), 413, 'limit of 32 kB'],
  ])('bad post %# is refused, and says why', async (body, status, words) => {
    const reply = await post(body);
    expect(reply.statusCode).toBe(status);
    expect(reply.json().error).toContain(words);
    expect(readdirSync(folders.feedback)).toEqual([]);
  });

  test('a post that is not marked as JSON is refused', async () => {
    const headers = { 'content-type': 'text/plain' };
    expect((await post(aPost(), { headers })).statusCode).toBe(415);
  });

  test.each([
    ['file', 1],
    ['folder', 2],
  ])('there is no 2xx unless the %s reaches the disk', async (_, failing) => {
    const handle = await open(__filename);
    await handle.close();
    let calls = 0;
    jest
      .spyOn(Object.getPrototypeOf(handle), 'sync')
      .mockImplementation(async () => {
        if (++calls === failing) {
          throw new Error('ENOSPC');
        }
      });
    const item = aPost();
    expect((await post(item)).statusCode).toBe(500);
    expect(reports).toEqual(['POST failed: ENOSPC']);
    expect((await post(item)).statusCode).toBeLessThan(300);
    expect(readdirSync(folders.feedback)).toEqual([`${item.id}.json`]);
  });

  test('a failure tells the caller nothing of the disk', async () => {
    rmSync(folders.feedback, { recursive: true });
    const reply = await post(aPost());
    expect(reply.statusCode).toBe(500);
    expect(reply.body).not.toContain('feedback');
  });

  test('one address may post for a crowd, and blocks no other', async () => {
    const from = (address: string) => ({
      headers: { 'x-forwarded-for': address },
    });
    const statuses = new Set();
    for (let count = 0; count < 20_000; count++) {
      statuses.add((await post('', from('192.0.2.1'))).statusCode);
    }
    expect([...statuses]).toEqual([400]);
    expect((await post('', from('192.0.2.1'))).statusCode).toBe(429);
    expect((await post('', from('192.0.2.2'))).statusCode).toBe(400);
    const check = { url: '/version.json', ...from('192.0.2.1') };
    expect((await server.inject(check)).statusCode).toBe(200);
  });
});

describe('starting', () => {
  test.each(['content', 'content/inbox', 'link/inbox'])(
    'refuses to keep feedback in %s',
    async (path) => {
      symlinkSync(folders.content, join(folders.root, 'link'));
      const feedback = join(folders.root, path);
      await expect(
        createServer({ ...folders, feedback }, () => {}),
      ).rejects.toThrow('inside the content folder');
      expect(existsSync(join(folders.content, 'inbox'))).toBe(false);
    },
  );

  test('clears away old drafts, and nothing else', async () => {
    const feedback = `${folders.content}-feedback`;
    const [old, recent] = [aPost(), aPost()].map(({ id }) => `.${id}.draft`);
    mkdirSync(feedback);
    for (const name of [old, recent, 'reply.draft']) {
      writeFileSync(join(feedback, name), '{');
    }
    utimesSync(join(feedback, old), 0, 0);
    utimesSync(join(feedback, 'reply.draft'), 0, 0);
    await (await createServer({ ...folders, feedback }, () => {})).close();
    expect(readdirSync(feedback)).toEqual([recent, 'reply.draft']);
  });
});
