import { DEFAULT_MAP_PACK_FILE } from '../../src/domain/bundle/hostFiles';
import {
  feedbackPostSchema,
  type FeedbackPost,
} from '../../src/domain/feedback';
import { editions, type Edition } from './editions';

export interface Answer {
  status: number;
  text: string;
}

/** The contract of the event's host, with no sockets or files. */
export class EventHost {
  readonly feedback: FeedbackPost[] = [];

  constructor(private editionIndex: number) {}

  get edition(): Edition {
    return editions()[this.editionIndex];
  }

  publishNext(): void {
    this.editionIndex += 1;
  }

  answer(file: string, body = ''): Answer {
    if (file === 'feedback') {
      const post = feedbackPostSchema.safeParse(JSON.parse(body));
      return { status: post.data ? this.store(post.data) : 400, text: '{}' };
    }
    const { version, text } = this.edition;
    const bundle = `bundle-${version}.json`;
    const found = {
      'version.json': JSON.stringify({ version, bundle }),
      'map-pack.json': JSON.stringify(DEFAULT_MAP_PACK_FILE),
      [bundle]: text,
    }[file];
    return found ? { status: 200, text: found } : { status: 404, text: '' };
  }

  /** Returns the status to answer with. */
  protected store(post: FeedbackPost): number {
    if (this.feedback.some(({ id }) => id === post.id)) {
      return 200;
    }
    this.feedback.push(post);
    return 201;
  }
}
