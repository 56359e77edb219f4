import { createHttpServices } from '../../adapters/http';
import { startDevHost, type DevHost } from '../../dev/host';
import { NodeXhr } from '../../dev/host/NodeXhr';
import { DEFAULT_SWITCHES } from '../../dev/host/switches';
import { makeEvent } from '../../dev/sample/event';
import { DEFAULT_MAP_PACK_FILE } from '../../src/domain/bundle/hostFiles';
import { readBundle } from '../../src/domain/bundle/validate';
import type { RequestOptions } from '../../src/services/host';
import { aPost } from './support';

const PATIENT = { patience: 20_000 };

let host: DevHost;
let clients: ReturnType<typeof createHttpServices>;

beforeEach(async () => {
  host = await startDevHost();
  clients = createHttpServices(`${host.url}/`, { Xhr: NodeXhr });
});

afterEach(() => host.close());

async function download(options: RequestOptions = PATIENT) {
  const { bundle } = await clients.content.fetchVersion(PATIENT);
  return readBundle(await clients.content.fetchBundle(bundle, options));
}

function control(method: string, path: string, body?: object) {
  return fetch(`${host.url}/dev/${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('content', () => {
  test('the clients fetch the sample', async () => {
    expect(await download()).toMatchObject({ content: { version: '3.0.0' } });
    expect(await clients.content.fetchMapPackFile(PATIENT)).toEqual(
      DEFAULT_MAP_PACK_FILE,
    );
    expect(host.requests()).toEqual([
      'GET /version.json',
      'GET /bundle-3.0.0.json',
      'GET /map-pack.json',
    ]);
  });

  test('it offers version 4, then an invalid version 5', async () => {
    host.set({ offer: 'newer' });
    expect(await download()).toMatchObject({
      content: { version: '4.0.0', notices: [{ title: 'Gate 2 is closed' }] },
    });
    host.set({ offer: 'invalid' });
    expect((await download()).accepted).toBe(false);
    expect(host.requests()).toContain('GET /bundle-5.0.0.json');
  });

  test('it derives a newer version of any other bundle', async () => {
    await host.publish({ ...makeEvent({ scale: 0.1 }), version: 7 });
    host.set({ offer: 'newer' });
    const verdict = await download();
    expect(verdict).toMatchObject({
      problems: [],
      content: { version: '8.0.0' },
    });
    expect(verdict).toHaveProperty('content.exhibitors.length', 89);
  });

  test('a slow download outlasts the patience while it makes headway', async () => {
    host.set({ content: 'slow' });
    const onProgress = jest.fn();
    expect((await download({ patience: 4000, onProgress })).accepted).toBe(
      true,
    );
    expect(onProgress.mock.calls[0][0]).toBeLessThan(0.5);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('a host that never answers times out', async () => {
    host.set({ content: 'stalled' });
    await expect(
      clients.content.fetchVersion({ patience: 200 }),
    ).rejects.toMatchObject({ failure: 'timeout' });
  });

  test.each([
    [{ content: 'error' }, 'refused'],
    [{ content: 'loginPage' }, 'invalid'],
    [{ content: 'cut' }, 'unreachable'],
    [{ connection: 'down' }, 'unreachable'],
  ] as const)('%j fails as %s, until it is put right', async (set, failure) => {
    host.set(set);
    await expect(download()).rejects.toMatchObject({ failure });
    await host.reset();
    expect((await download()).accepted).toBe(true);
  });

  test('the map pack file can fail alone', async () => {
    host.set({ mapPack: 'error' });
    await expect(
      clients.content.fetchMapPackFile(PATIENT),
    ).rejects.toMatchObject({ failure: 'refused' });
    expect((await download()).accepted).toBe(true);
  });
});

describe('feedback', () => {
  test.each([
    ['reject', 'refused', 0],
    ['loginPage', 'invalid', 0],
    ['redirect', 'invalid', 0],
    ['lostReply', 'unreachable', 1],
  ] as const)(
    '%s fails as %s, and a retry is stored once',
    async (feedback, failure, kept) => {
      const item = aPost({ message: 'The café was très bon 🚜' });
      host.set({ feedback });
      await expect(clients.feedback.send(item)).rejects.toMatchObject({
        failure,
      });
      expect(await host.received()).toHaveLength(kept);
      host.set({ feedback: 'accept' });
      await clients.feedback.send(item);
      expect(await host.received()).toMatchObject([item]);
    },
  );
});

describe('over HTTP', () => {
  test('the controls work while the host is down', async () => {
    await clients.feedback.send(aPost());
    await control('PATCH', 'switches', { connection: 'down' });
    expect(host.switches().connection).toBe('down');
    expect(await (await control('GET', 'received')).json()).toMatchObject({
      feedback: [{ rating: 4 }],
      requests: ['POST /feedback'],
    });
    const reset = await control('POST', 'reset');
    expect(await reset.json()).toEqual(DEFAULT_SWITCHES);
    expect(await host.received()).toEqual([]);
  });

  test('a bundle can be published, even a bad one', async () => {
    await control('PUT', 'bundle', { version: '9' });
    expect((await download()).accepted).toBe(false);
    expect(host.requests()).toContain('GET /bundle-9.0.0.json');
  });

  test('a switch has only its own positions', async () => {
    const reply = await control('PATCH', 'switches', { content: 'reject' });
    expect(reply.status).toBe(400);
    expect(host.switches()).toEqual(DEFAULT_SWITCHES);
  });

  test.each([
    ['http://localhost:5173', 'http://localhost:5173'],
    ['https://example.com', null],
  ])('a page from %s is allowed as %s', async (origin, allowed) => {
    const { headers } = await fetch(`${host.url}/version.json`, {
      headers: { origin },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
  });
});
