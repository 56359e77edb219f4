import { emit, emitter, isIos } from './bridge';

/** What lies under React Native's own XMLHttpRequest. */
export function fakeNetwork() {
  /** JSON by address. Any other address is unreachable. */
  const files = new Map();
  const requests = [];

  async function answer(id, url) {
    const [address] = url.split('?');
    requests.push(address);
    await null;
    if (!files.has(address)) {
      return emit('didCompleteNetworkResponse', [id, 'No connection', false]);
    }
    const text = JSON.stringify(files.get(address));
    const headers = { 'Content-Type': 'application/json' };
    emit('didReceiveNetworkResponse', [id, 200, headers, url]);
    emit('didReceiveNetworkIncrementalData', [id, text, text.length, -1]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  }

  const ios = {
    sendRequest({ url }, tellId) {
      const id = requests.length + 1;
      tellId(id);
      answer(id, url);
    },
  };
  const android = { sendRequest: (_method, url, id) => answer(id, url) };
  const Networking = {
    ...emitter,
    abortRequest() {},
    ...(isIos ? ios : android),
  };
  return { files, requests, modules: { Networking } };
}
