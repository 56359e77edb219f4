import { MAX_BUNDLE_BYTES } from '../../src/domain/bundle/validate';
import {
  HostError,
  type HostFailure,
  type RequestOptions,
} from '../../src/services/host';
import type { Clock, Unsubscribe } from '../../src/services/system';

export interface XhrProgress {
  lengthComputable: boolean;
  loaded: number;
  total: number;
}

export type XhrEventName = 'progress' | 'load' | 'error' | 'timeout' | 'abort';

/** As much of XMLHttpRequest as is used. Only `progress` events are read. */
export interface Xhr {
  readonly status: number;
  readonly responseText: string;
  readonly responseURL?: string;
  open(method: string, url: string): void;
  setRequestHeader(name: string, value: string): void;
  getResponseHeader(name: string): string | null;
  addEventListener(
    name: XhrEventName,
    listener: (event: XhrProgress) => void,
  ): void;
  send(body?: string): void;
  abort(): void;
}

export interface Transport {
  Xhr: new () => Xhr;
  clock: Clock;
}

interface HostRequest extends RequestOptions {
  url: string;
  /** JSON to post. Without it the request is a GET. */
  body?: string;
}

export interface HostReply {
  text: string;
  contentType: string;
  /** Where the reply came from, after any redirects. */
  url: string;
}

/** Less than this is not "something new": a dripping reply must time out. */
const HEADWAY_BYTES = 1024;

/**
 * Resolves with a whole 2xx reply, or rejects with a HostError. It uses XHR
 * because React Native's fetch reports no progress, and its own timer because
 * XHR's timeout covers the whole call on Android but only idle time on iOS.
 */
export function request(
  transport: Transport,
  { url, body, patience, onProgress }: HostRequest,
): Promise<HostReply> {
  return new Promise((resolve, reject) => {
    const xhr = new transport.Xhr();
    let stopTimer: Unsubscribe | undefined;
    let loadedAtTimer = 0;
    let settled = false;

    function fail(failure: HostFailure, problem: string): void {
      if (!settled) {
        settled = true;
        stopTimer?.();
        reject(new HostError(failure, `${url} ${problem}`));
        xhr.abort();
      }
    }

    function restartTimer(): void {
      stopTimer?.();
      stopTimer = transport.clock.after(patience, () =>
        fail('timeout', `made no headway in ${patience} ms`),
      );
    }

    function progress({ lengthComputable, loaded, total }: XhrProgress): void {
      if (Math.max(loaded, total) > MAX_BUNDLE_BYTES) {
        fail('tooLarge', 'is larger than the limit of 25 MB');
      }
      if (settled) {
        return;
      }
      if (loaded - loadedAtTimer >= HEADWAY_BYTES) {
        loadedAtTimer = loaded;
        restartTimer();
      }
      // A compressed reply has no total, or one that `loaded` outgrows.
      const measured = lengthComputable && total > 0 && loaded <= total;
      onProgress?.(measured ? loaded / total : null);
    }

    function load(): void {
      if (xhr.status < 200 || xhr.status > 299) {
        fail('refused', `answered ${xhr.status}`);
        return;
      }
      settled = true;
      stopTimer?.();
      resolve({
        text: xhr.responseText,
        contentType: xhr.getResponseHeader('Content-Type') ?? '',
        url: xhr.responseURL || url,
      });
    }

    // React Native reports progress only to a listener added before `send`.
    xhr.addEventListener('progress', progress);
    xhr.addEventListener('load', load);
    xhr.addEventListener('timeout', () => fail('timeout', 'timed out'));
    xhr.addEventListener('abort', () => fail('unreachable', 'was cut off'));
    xhr.addEventListener('error', () => fail('unreachable', 'is unreachable'));
    restartTimer();
    try {
      xhr.open(body === undefined ? 'GET' : 'POST', url);
      if (body !== undefined) {
        xhr.setRequestHeader('Content-Type', 'application/json');
      }
      xhr.send(body);
    } catch (error) {
      fail('unreachable', `could not be asked: ${String(error)}`);
    }
  });
}
