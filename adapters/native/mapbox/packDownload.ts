import { offlineManager } from '@rnmapbox/maps';
import { Platform } from 'react-native';
import { MINUTE, SECOND } from '../../../src/domain/time';
import type { ProgressListener } from '../../../src/services/host';

const POLL_INTERVAL = 2 * SECOND;
const STALL_TIME = MINUTE;

/**
 * News of a pack's tiles or, from our patch on iOS, of its style. `state` and
 * `percentage` are left out: they call 0 of 0 complete, and NaN.
 */
interface PackStatus {
  name?: string;
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
  loadedResourceSize?: number;
  styleSize?: number;
  styleStored?: boolean;
}

interface Pack {
  status(): Promise<PackStatus>;
}

const MEASURES = [
  'requiredResourceCount',
  'completedResourceCount',
  'completedResourceSize',
  'loadedResourceSize',
  'styleSize',
] as const;

type Begin = (
  onStatus: (pack: unknown, status: PackStatus) => void,
  onError: (pack: unknown, error: { message: string }) => void,
) => Promise<void>;

function fractionOf(status: PackStatus): number | null {
  const { completedResourceCount = 0, requiredResourceCount } = status;
  return requiredResourceCount
    ? completedResourceCount / requiredResourceCount
    : null;
}

export function hasAllTiles(status: PackStatus): boolean {
  return fractionOf(status) === 1;
}

export async function statusOf(pack?: Pack): Promise<PackStatus> {
  // This rejects for a pack whose download never got as far as its tiles.
  return pack ? pack.status().catch(() => ({})) : {};
}

/** Looks the pack up only until it is found: that blocks Android's UI thread. */
function statusReader(name: string): () => Promise<PackStatus> {
  let pack: Pack | undefined;
  return async () => statusOf((pack ??= await offlineManager.getPack(name)));
}

/** Adds up the news of one download. */
class Tally {
  fraction: number | null = null;
  /** Counted in polls, so that time spent in the background is not a stall. */
  idleTime = 0;
  /** Android fetches the style as part of the tiles; iOS, alongside them. */
  private styleStored = Platform.OS !== 'ios';
  private readonly most: PackStatus = {};

  get complete(): boolean {
    return this.fraction === 1 && this.styleStored;
  }

  add(status: PackStatus): void {
    for (const measure of MEASURES) {
      if ((status[measure] ?? 0) > (this.most[measure] ?? 0)) {
        this.most[measure] = status[measure];
        this.idleTime = 0;
      }
    }
    this.fraction = fractionOf(status) ?? this.fraction;
    this.styleStored ||= status.styleStored === true;
  }
}

/**
 * Settles when a download ends, which the library's own promises do not wait
 * for. It also polls, because the library drops its first events and sends none
 * for a pack with nothing left to fetch.
 */
export function followDownload(
  name: string,
  onProgress: ProgressListener,
  begin: Begin,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const tally = new Tally();
    const readStatus = statusReader(name);
    const poller = setInterval(poll, POLL_INTERVAL);
    let ended = false;
    let shownPercent = -1;

    function end(error?: Error): void {
      if (!ended) {
        ended = true;
        clearInterval(poller);
        offlineManager.unsubscribe(name);
        return error ? reject(error) : resolve();
      }
    }

    function learn(status: PackStatus): void {
      tally.add(status);
      // Android reports every tile, so only whole percents are passed on.
      const percent = Math.floor((tally.fraction ?? -1) * 100);
      if (percent > shownPercent && !ended) {
        shownPercent = percent;
        onProgress(tally.fraction);
      }
      if (tally.complete) {
        end();
      }
    }

    function poll(): void {
      tally.idleTime += POLL_INTERVAL;
      if (tally.idleTime >= STALL_TIME) {
        end(new Error('The map download stalled'));
      } else {
        // A poll that fails is no news, and counts towards a stall.
        readStatus().then(learn, () => {});
      }
    }

    function onStatus(_pack: unknown, status: PackStatus): void {
      learn(status);
      // The library drops both listeners after an event that it calls complete.
      const { completedResourceCount: done, requiredResourceCount } = status;
      if (done !== undefined && done === requiredResourceCount) {
        Promise.resolve().then(listenAgain);
      }
    }

    function listenAgain(): void {
      if (!ended) {
        offlineManager.subscribe(name, onStatus, onError);
      }
    }

    function onError(_pack: unknown, { message }: { message: string }): void {
      // Resuming cancels an earlier load that stalled, which is no failure.
      if (!/cancel/i.test(message)) {
        end(new Error(message));
      }
    }

    onProgress(null);
    begin(onStatus, onError).catch(end);
  });
}
