import type { Unsubscribe } from '../../src/services/system';

export class Emitter<Value = void> {
  private readonly entries = new Set<{ listener(value: Value): void }>();

  watch = (listener: (value: Value) => void): Unsubscribe => {
    const entry = { listener };
    this.entries.add(entry);
    return () => {
      this.entries.delete(entry);
    };
  };

  emit(value: Value): void {
    for (const entry of [...this.entries]) {
      if (this.entries.has(entry)) {
        entry.listener(value);
      }
    }
  }
}

/**
 * A record that reports each change. It is not MobX, or the app's reactions
 * would follow it and gain an awareness that no phone gives them.
 */
export class Watchable<Fields> extends Emitter<Partial<Fields>> {
  value: Readonly<Fields>;

  constructor(value: Fields) {
    super();
    this.value = value;
  }

  set(change: Partial<Fields>): void {
    this.value = { ...this.value, ...change };
    this.emit(change);
  }
}
