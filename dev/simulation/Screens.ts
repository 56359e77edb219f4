import { autorun, reaction } from 'mobx';
import type { SitePlan } from '../../src/domain/bundle/sitePlan';
import { SECOND } from '../../src/domain/time';
import type { Unsubscribe } from '../../src/services/system';
import type { RootStore } from '../../src/stores/RootStore';
import type { Journal } from './Journal';
import { readShown } from './records';

/** Observes the stores of one run of the app, as its screens and toasts do. */
export class Screens {
  shown: ReturnType<typeof readShown>;
  sitePlan: SitePlan | null = null;
  failedSaves = 0;
  /** Set while the visitor is looking at a map. */
  leaveMap: Unsubscribe | null = null;

  constructor(
    readonly root: RootStore,
    journal: Journal,
  ) {
    const { guide, mapPack, saves, services, startup, update } = root;
    this.shown = readShown(root);
    autorun(() => (this.shown = readShown(root)));
    autorun(() => {
      this.sitePlan = startup.phase === 'ready' ? guide.sitePlan : null;
    });
    reaction(
      () => mapPack.awaitingProof,
      (proof) =>
        proof && services.clock.after(SECOND, () => proof.settle(true)),
    );
    reaction(
      () => saves.lastFailure,
      (failure) => {
        this.failedSaves += 1;
        journal.count('Outcome', 'Failed save shown', failure?.thing);
      },
    );
    reaction(
      () => update.report,
      (report) => journal.count('Outcome', `Update check: ${report?.outcome}`),
    );
  }
}
