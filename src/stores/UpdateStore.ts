import { action, reaction } from 'mobx';
import { describeProblem } from '../domain/bundle/problems';
import { readBundle } from '../domain/bundle/validate';
import { isNewerVersion } from '../domain/bundle/version';
import { MINUTE, SECOND } from '../domain/time';
import type { Services } from '../services';
import { HostError } from '../services/host';
import type { Unsubscribe } from '../services/system';
import type { GuideStore } from './GuideStore';
import type { PhoneStore } from './PhoneStore';
import type { SettingsStore } from './SettingsStore';
import { observeStore } from './support';

export type UpdateFailure = 'offline' | 'unreachable' | 'rejected' | 'notSaved';
export type UpdateOutcome = 'updated' | 'current' | UpdateFailure;
export type UpdateTrigger = 'firstLaunch' | 'launch' | 'return' | 'visitor';

export interface UpdateReport {
  outcome: UpdateOutcome;
  trigger: UpdateTrigger;
}

/** Patient on the first download; brief when there is a guide to fall back on. */
const PATIENCE = { first: 45 * SECOND, later: 10 * SECOND };
const CHECK_INTERVAL = 15 * MINUTE;
const MOST_PROBLEMS_LOGGED = 100;

/** Fetches a newer guide, if the host has one, and installs it. */
export class UpdateStore {
  /** How much of a bundle has arrived; null while that is unknown. */
  progress: number | null = null;
  /** A new object as each check ends. */
  report: UpdateReport | null = null;
  private running: Promise<UpdateOutcome> | null = null;
  private trigger: UpdateTrigger = 'launch';
  private triedAt = -Infinity;

  constructor(
    private readonly services: Services,
    private readonly phone: PhoneStore,
    private readonly guide: GuideStore,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
  }

  get busy(): boolean {
    return this.running !== null;
  }

  /** Checks again each time that the app comes back to the front. */
  start(): Unsubscribe {
    return reaction(
      () => this.phone.inFront,
      (inFront) => {
        const since = Math.abs(this.services.clock.now() - this.triedAt);
        if (inFront && since >= CHECK_INTERVAL) {
          this.check('return');
        }
      },
    );
  }

  /** One update runs at a time: a second caller joins it, and shares its report. */
  check(trigger: UpdateTrigger): Promise<UpdateOutcome> {
    if (!this.running || trigger === 'visitor') {
      this.trigger = trigger;
    }
    return (this.running ??= this.run().then(this.finish));
  }

  private finish(outcome: UpdateOutcome): UpdateOutcome {
    this.running = null;
    this.progress = null;
    this.report = { outcome, trigger: this.trigger };
    return outcome;
  }

  private async run(): Promise<UpdateOutcome> {
    const { clock, log } = this.services;
    if (!this.phone.online) {
      return 'offline';
    }
    this.triedAt = clock.now();
    let text: string | null;
    try {
      text = await this.fetchIfNewer();
    } catch (error) {
      log.warn('Could not fetch the guide', error);
      if (error instanceof HostError && error.failure === 'tooLarge') {
        return 'rejected';
      }
      return this.phone.online ? 'unreachable' : 'offline';
    }
    const outcome = text === null ? 'current' : await this.install(text);
    if (outcome === 'current' || outcome === 'updated') {
      const lastCheckedAt = new Date(clock.now()).toISOString();
      this.settings.record({ lastCheckedAt });
    }
    return outcome;
  }

  private async fetchIfNewer(): Promise<string | null> {
    const { content } = this.services;
    const patience = this.guide.current ? PATIENCE.later : PATIENCE.first;
    const offered = await content.fetchVersion({ patience });
    if (!isNewerVersion(offered.version, this.guide.version)) {
      return null;
    }
    return content.fetchBundle(offered.bundle, {
      patience,
      onProgress: action((fraction) => (this.progress = fraction)),
    });
  }

  private async install(text: string): Promise<UpdateOutcome> {
    const { log } = this.services;
    const verdict = readBundle(text);
    verdict.problems
      .slice(0, MOST_PROBLEMS_LOGGED)
      .forEach((it) =>
        log.warn(`Bundle: ${it.effect}: ${describeProblem(it)}`),
      );
    if (!verdict.accepted) {
      return 'rejected';
    }
    if (!isNewerVersion(verdict.content.version, this.guide.version)) {
      log.warn('Bundle: rejected: it is older than version.json says');
      return 'rejected';
    }
    try {
      await this.guide.install(verdict);
      return 'updated';
    } catch (error) {
      log.warn('Could not store the guide', error);
      return 'notSaved';
    }
  }
}
