import { targetOf, type LinkTarget } from '../domain/links';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';
import { observeStore, stopAll } from './support';

/** Links and tapped reminders. The latest waits until the guide can open it. */
export class LinksStore {
  /** A null `target` is a link that names nothing that the app can open. */
  waiting: { target: LinkTarget | null } | null = null;

  constructor(private readonly services: Services) {
    observeStore(this);
  }

  start(): Unsubscribe {
    const { links, notifications, log } = this.services;
    return stopAll(
      ...[links, notifications.taps].map((source) => {
        source
          .initial()
          .then(this.receive)
          .catch((error) => log.warn('Could not read the opening link', error));
        return source.watch(this.receive);
      }),
    );
  }

  clear(): void {
    this.waiting = null;
  }

  /** A link with no path just opens the app. */
  private receive(path: string | null): void {
    if (path) {
      this.waiting = { target: targetOf(path) };
    }
  }
}
