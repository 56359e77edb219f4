import type { MapPackFile, VersionFile } from '../domain/bundle/hostFiles';
import type { FeedbackPost } from '../domain/feedback';

/**
 * `refused` is a reply other than 2xx; `invalid` is a 2xx that is not what was
 * asked for, such as a Wi-Fi login page.
 */
export type HostFailure =
  'unreachable' | 'timeout' | 'refused' | 'invalid' | 'tooLarge';

/** What every request to the event's host rejects with. */
export class HostError extends Error {
  readonly failure: HostFailure;

  constructor(failure: HostFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** From 0 to 1, or null while the total is unknown. */
export type ProgressListener = (fraction: number | null) => void;

export interface RequestOptions {
  /** The request fails once this many milliseconds pass with nothing new. */
  patience: number;
  onProgress?: ProgressListener;
}

export interface ContentSource {
  fetchVersion(options: RequestOptions): Promise<VersionFile>;
  /** The bundle's text, not yet validated. */
  fetchBundle(file: string, options: RequestOptions): Promise<string>;
  fetchMapPackFile(options: RequestOptions): Promise<MapPackFile>;
}

export interface FeedbackSender {
  /** Resolves only when the host has stored the item. */
  send(post: FeedbackPost): Promise<void>;
}
