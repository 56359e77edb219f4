import { reaction } from 'mobx';
import type { Conditions } from '../../dev/standins/conditions';
import type { LaunchCause } from '../../dev/standins/SimulatedPhone';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { feedbackFormSchema } from '../../src/domain/feedback';
import type { Services } from '../../src/services';
import { RootStore } from '../../src/stores/RootStore';
import { aBundle } from '../support/bundles';
import { createPhone, type PhoneOptions } from '../support/phone';

interface StoreOptions extends PhoneOptions {
  /** Swaps some of the phone's services for a test's own. */
  adapt?(services: Services): Partial<Services>;
}

/** The real stores on an empty simulated phone, not yet started. */
export async function installStores({ adapt, ...options }: StoreOptions = {}) {
  const { phone, host } = await createPhone(options);
  const app = {
    phone,
    host,
    /** A new one after each restart. */
    root: undefined as unknown as RootStore,
    /** What becomes of the map that proves a pack. Null: it never says. */
    proofLoads: true as boolean | null,
    /** Each kind of thing that the visitor was told could not be saved. */
    failedSaves: [] as unknown[],

    advance: (milliseconds = 0) => phone.clock.advance(milliseconds),
    requestsFor: (kind: string) =>
      host.requests.filter((request) => request === kind).length,

    async restart(cause?: LaunchCause) {
      const services = phone.launch(host, cause);
      const root = new RootStore({ ...services, ...adapt?.(services) });
      app.root = root;
      reaction(
        () => root.mapPack.awaitingProof,
        (proof) => app.proofLoads !== null && proof?.settle(app.proofLoads),
      );
      reaction(
        () => root.saves.lastFailure,
        (failure) => app.failedSaves.push(failure?.thing),
      );
      const stop = root.start();
      await app.advance();
      return stop;
    },

    async set(change: Partial<Conditions>) {
      phone.set(change);
      await app.advance();
    },

    async leaveAndReturn(milliseconds = 0) {
      await app.set({ foreground: false });
      await app.advance(milliseconds);
      await app.set({ foreground: true });
    },

    /** Publishes a changed bundle, and taps Update guide. */
    async updateTo(changes: Partial<BundleFile>) {
      host.publish(aBundle(changes));
      const outcome = await app.root.update.check('visitor');
      await app.advance();
      return outcome;
    },

    /** Resolves to the id of the feedback. */
    async submit(message = 'More shade at the arena, please.') {
      const { id, fields } = app.root.drafts.open(null);
      const form = feedbackFormSchema.parse({ ...fields, message });
      await app.root.drafts.submit(id, form);
      await app.advance();
      return id;
    },

    /** Kills the app as that many more writes reach the disk, unacknowledged. */
    killAfterWrites(count: number) {
      const last = phone.seen.writes + count;
      phone.usage.watch(({ writes }) => writes === last && phone.kill());
    },
  };
  return app;
}

export type TestStores = Awaited<ReturnType<typeof installStores>>;

export async function launchStores(options?: StoreOptions) {
  const app = await installStores(options);
  await app.restart();
  return app;
}

export const idsOf = (records: readonly { id: string }[]) =>
  records.map(({ id }) => id);

/** A list with one record changed or, given null, removed. */
export function revised<T extends { id: string }>(
  records: T[],
  id: string,
  changes: Partial<T> | null,
) {
  return records.flatMap((record) => {
    if (record.id !== id) {
      return record;
    }
    return changes ? { ...record, ...changes } : [];
  });
}
