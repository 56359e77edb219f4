import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createHttpServices } from '../../adapters/http';
import { aPost } from '../host/support';

// React Native's own XMLHttpRequest, over a scripted native side.
const { default: Xhr } = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
);

const BASE = 'https://guide.example.com/2027';
const OPTIONS = { patience: 5000 };
const LOGIN_PAGE = '\n<!DOCTYPE html><title>Wi-Fi</title>';

let sent: { method: string; url: string; incrementalUpdates: boolean }[];
let clients: ReturnType<typeof createHttpServices>;
let requestId = 0;

beforeEach(() => {
  jest.useFakeTimers();
  sent = [];
  clients = createHttpServices(BASE, { Xhr });
  NativeModules.Networking.sendRequest.mockImplementation((...details) => {
    if (Platform.OS === 'ios') {
      const [query, started] = details;
      sent.push(query);
      started(++requestId);
    } else {
      const [method, url, id, , , , incrementalUpdates] = details;
      sent.push({ method, url, incrementalUpdates });
      requestId = id;
    }
  });
});

afterEach(() => jest.useRealTimers());

function emit(event: string, ...details: unknown[]) {
  DeviceEventEmitter.emit(event, [requestId, ...details]);
}

function begin({
  status = 200,
  type = 'application/json',
  url = sent[sent.length - 1].url,
} = {}) {
  emit('didReceiveNetworkResponse', status, { 'Content-Type': type }, url);
}

function deliver(text: string, loaded = text.length, total = -1) {
  emit('didReceiveNetworkIncrementalData', text, loaded, total);
}

function finish(error = '', timedOut = false) {
  emit('didCompleteNetworkResponse', error, timedOut);
}

function answer(text: string, head = {}) {
  begin(head);
  deliver(text);
  finish();
}

function outcomeOf(call: Promise<unknown>) {
  return call.then(
    () => 'success',
    (error) => error.failure,
  );
}

describe('content', () => {
  test('every version check gets past the cache', async () => {
    for (let count = 0; count < 2; count++) {
      const call = clients.content.fetchVersion(OPTIONS);
      answer('\ufeff{"version": 4, "bundle": "guide.json"}\r\n');
      expect(await call).toEqual({ version: '4.0.0', bundle: 'guide.json' });
    }
    expect(sent[0].url).toContain(`${BASE}/version.json?t=`);
    expect(sent[1].url).not.toBe(sent[0].url);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a cache may answer for a bundle once, but not on a retry', () => {
    clients.content.fetchBundle('bundle-4.0.0.json', OPTIONS);
    answer('{"half');
    clients.content.fetchBundle('bundle-4.0.0.json', OPTIONS);
    answer('{}');
    expect(sent[0].url).toBe(`${BASE}/bundle-4.0.0.json`);
    expect(sent[1].url).toContain(`${BASE}/bundle-4.0.0.json?t=`);
  });

  test('a bundle with no version in its name never comes from a cache', () => {
    clients.content.fetchBundle('guide.json', OPTIONS);
    answer('{}');
    expect(sent[0].url).toContain(`${BASE}/guide.json?t=`);
  });

  test.each([
    LOGIN_PAGE,
    '',
    '{"version": "4.0.0", "bun',
    '{"version": "latest", "bundle": "guide.json"}',
    '{"version": "4", "bundle": "https://other.example.com/guide.json"}',
  ])('%j is not a version file', async (text) => {
    const outcome = outcomeOf(clients.content.fetchVersion(OPTIONS));
    answer(text);
    expect(await outcome).toBe('invalid');
  });

  test('progress is a fraction only when the total can be trusted', async () => {
    const onProgress = jest.fn();
    const call = clients.content.fetchBundle('b', { ...OPTIONS, onProgress });
    begin();
    deliver('[1', 25, 100);
    deliver(',2', 50, -1);
    deliver(']', 150, 100);
    finish();
    expect(await call).toBe('[1,2]');
    expect(sent[0].incrementalUpdates).toBe(true);
    expect(onProgress.mock.calls).toEqual([[0.25], [null], [null]]);
  });

  test.each([
    [2000, 'success'],
    [1, 'timeout'],
  ])('%i bytes every four seconds is a %s', async (bytes, expected) => {
    const outcome = outcomeOf(clients.content.fetchBundle('b', OPTIONS));
    begin();
    for (let piece = 1; piece <= 10; piece++) {
      jest.advanceTimersByTime(4000);
      deliver(' ', piece * bytes);
    }
    finish();
    expect(await outcome).toBe(expected);
  });

  test.each([
    ['declares', 10, 25_000_001],
    ['grows to', 25_000_001, -1],
  ])('a file that %s over 25 MB is dropped', async (_, loaded, total) => {
    const outcome = outcomeOf(clients.content.fetchBundle('b', OPTIONS));
    begin();
    deliver('{', loaded, total);
    expect(await outcome).toBe('tooLarge');
    const { abortRequest } = NativeModules.Networking;
    expect(abortRequest).toHaveBeenLastCalledWith(requestId);
  });

  test.each([
    [false, 'unreachable'],
    [true, 'timeout'],
  ])('a native failure, timed out %s, is %s', async (timedOut, expected) => {
    const outcome = outcomeOf(clients.content.fetchBundle('b', OPTIONS));
    begin();
    finish('The network connection was lost.', timedOut);
    expect(await outcome).toBe(expected);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('feedback', () => {
  test.each([
    ['success', '', { status: 204 }],
    ['success', 'Thanks', { status: 202, type: 'text/plain' }],
    ['success', '', { type: 'text/html' }],
    ['success', 'OK', { type: 'text/html' }],
    ['success', '{"message": "<html> is a tag"}', { type: 'text/html' }],
    ['success', '<stored/>', { type: 'application/xml' }],
    ['invalid', LOGIN_PAGE, { type: 'text/html' }],
    ['invalid', LOGIN_PAGE, { type: 'text/plain' }],
    ['invalid', 'Please <a href="/in">log in</a>', { type: 'text/html' }],
    ['invalid', '{}', { url: `${BASE}/feedback/` }],
    ['refused', '{}', { status: 429 }],
    ['refused', LOGIN_PAGE, { status: 511 }],
  ])('%s: %j with %j', async (expected, text, head) => {
    const outcome = outcomeOf(clients.feedback.send(aPost()));
    answer(text, head);
    expect(await outcome).toBe(expected);
    expect(sent).toMatchObject([{ method: 'POST', url: `${BASE}/feedback` }]);
  });

  test('an address that the platform respells is not a redirect', async () => {
    const base = 'https://Guide.Example.com:443/field days/';
    const { feedback } = createHttpServices(base, { Xhr });
    const outcome = outcomeOf(feedback.send(aPost()));
    answer('{}', { url: 'https://guide.example.com/field%20days/feedback' });
    expect(await outcome).toBe('success');
  });

  test('a post with no answer fails after 20 seconds', async () => {
    const outcome = outcomeOf(clients.feedback.send(aPost()));
    jest.advanceTimersByTime(20_000);
    answer('{}');
    expect(await outcome).toBe('timeout');
  });
});
