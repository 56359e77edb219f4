import type { Unsubscribe } from '../../src/services/system';

/** One run of the app. Once it is killed, nothing that it began goes on. */
export class AppProcess {
  private alive = true;
  private readonly subscriptions = new Set<Unsubscribe>();

  /** After a kill, a call does nothing and one under way never settles. */
  call<Args extends unknown[], Result>(
    work: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      new Promise((resolve, reject) => {
        if (this.alive) {
          work(...args).then(
            (result) => this.alive && resolve(result),
            (error) => this.alive && reject(error),
          );
        }
      });
  }

  /** A kill ends the subscription. Ending it twice is harmless. */
  subscription<Args extends unknown[]>(
    subscribe: (...args: Args) => Unsubscribe,
  ): (...args: Args) => Unsubscribe {
    return (...args) => {
      if (!this.alive) {
        return () => {};
      }
      const end = subscribe(...args);
      this.subscriptions.add(end);
      return () => {
        if (this.subscriptions.delete(end)) {
          end();
        }
      };
    };
  }

  kill(): void {
    this.alive = false;
    this.subscriptions.forEach((end) => end());
    this.subscriptions.clear();
  }
}
