import { action } from 'mobx';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';
import { observeStore, stopAll } from './support';

/** Whether the phone is connected, and whether the app is in front. */
export class PhoneStore {
  online = false;
  inFront = false;

  constructor(private readonly services: Services) {
    observeStore(this);
  }

  start(): Unsubscribe {
    const { online, foreground } = this.services;
    this.online = online.current();
    this.inFront = foreground.current();
    return stopAll(
      online.watch(action((value) => (this.online = value))),
      foreground.watch(action((value) => (this.inFront = value))),
      // Whatever is still under way then winds down as it would in a pocket.
      action(() => (this.inFront = false)),
    );
  }

  get canUseNetwork(): boolean {
    return this.online && this.inFront;
  }
}
