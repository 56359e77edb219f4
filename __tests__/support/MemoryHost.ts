import {
  DEFAULT_MAP_PACK_FILE,
  versionFileSchema,
} from '../../src/domain/bundle/hostFiles';
import type { BundleFile } from '../../src/domain/bundle/schema';
import {
  feedbackPostSchema,
  type FeedbackPost,
} from '../../src/domain/feedback';
import {
  HostError,
  type ContentSource,
  type FeedbackSender,
  type HostFailure,
} from '../../src/services/host';

type Request = 'version' | 'bundle' | 'mapPack' | 'feedback';

/** The event's host and its clients in one, without HTTP. */
export class MemoryHost {
  /** Every request that the app has made, offline or not. */
  readonly requests: Request[] = [];
  /** Each id is stored once. */
  readonly received: FeedbackPost[] = [];
  /** How each kind of request fails, until this is changed. */
  failures: Partial<Record<Request, HostFailure>> = {};
  private offer = { version: '' as BundleFile['version'], text: '' };
  private readonly held = new Map<Request, Promise<void>>();

  constructor(private readonly isOnline: () => boolean) {}

  /** `text` is what is served, should it have to differ from the bundle. */
  publish(bundle: BundleFile, text = JSON.stringify(bundle)) {
    this.offer = { version: bundle.version, text };
  }

  /** Keeps requests of a kind waiting until the returned function is called. */
  hold(request: Request) {
    let release = () => {};
    this.held.set(request, new Promise((resolve) => (release = resolve)));
    return release;
  }

  readonly content: ContentSource = {
    fetchVersion: async () => {
      await this.reach('version');
      const { version } = this.offer;
      return versionFileSchema.parse({ version, bundle: 'bundle.json' });
    },
    fetchBundle: async (_file, { onProgress }) => {
      onProgress?.(0.5);
      await this.reach('bundle');
      onProgress?.(1);
      return this.offer.text;
    },
    fetchMapPackFile: async () => {
      await this.reach('mapPack');
      return DEFAULT_MAP_PACK_FILE;
    },
  };

  readonly feedback: FeedbackSender = {
    send: async (post) => {
      await this.reach('feedback');
      if (!this.received.some(({ id }) => id === post.id)) {
        this.received.push(feedbackPostSchema.parse(post));
      }
    },
  };

  private async reach(request: Request) {
    this.requests.push(request);
    await this.held.get(request);
    const failure = this.isOnline() ? this.failures[request] : 'unreachable';
    if (failure) {
      throw new HostError(failure, `The ${request} request failed`);
    }
  }
}
