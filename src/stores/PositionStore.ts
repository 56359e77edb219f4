import { action } from 'mobx';
import { FIX_LIFETIME, qualityOf, type FixQuality } from '../domain/fix';
import type { Fix } from '../domain/geo';
import type { Services } from '../services';
import type { LocationAccess } from '../services/location';
import type { Unsubscribe } from '../services/system';
import type { PhoneStore } from './PhoneStore';
import type { SettingsStore } from './SettingsStore';
import { coalesced, observeStore, runWhile, stopAll } from './support';

/** Location permission and the latest fix. The GPS runs only while it is held. */
export class PositionStore {
  access: LocationAccess = 'denied';
  /** True from `ask` until the visitor has answered. */
  asking = false;
  /** The last one received, however old: see `quality`. */
  fix: Fix | null = null;
  quality: FixQuality = 'none';
  private holders = 0;

  constructor(
    private readonly services: Services,
    private readonly phone: PhoneStore,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
  }

  get allowed(): boolean {
    return this.access === 'granted';
  }

  /** The fix, unless it is too old to measure a distance from. */
  get here(): Fix | null {
    return this.quality === 'stale' ? null : this.fix;
  }

  start(): Unsubscribe {
    this.learnAccess('check');
    return stopAll(
      // The visitor may be back from the system settings, or from Android's quick
      // settings, which only repeat that the app is in front.
      this.services.foreground.watch(
        (inFront) => inFront && this.learnAccess('check'),
      ),
      runWhile(
        () => this.holders > 0 && this.phone.inFront && this.allowed,
        this.watch,
      ),
    );
  }

  /** Keeps the GPS on, if it is allowed, until released. Never prompts. */
  hold(): Unsubscribe {
    this.holders += 1;
    return action(() => {
      this.holders -= 1;
    });
  }

  /** Prompts for location, unless it is settled or was refused before. */
  async ask(): Promise<void> {
    this.asking = true;
    await this.prompt().finally(action(() => (this.asking = false)));
  }

  openSettings(): void {
    const { location, log } = this.services;
    location
      .openSettings(this.access)
      .catch((error) => log.warn('Could not open the settings', error));
  }

  private readonly prompt = coalesced(async () => {
    await this.learnAccess('check');
    // "Allow once" lapses to `denied` without being a refusal, and is asked again.
    if (this.access === 'denied' && !this.settings.values.locationRefused) {
      const answer = await this.learnAccess('request');
      const locationRefused = answer === 'denied' || answer === 'blocked';
      this.settings.record({ locationPrompted: true, locationRefused });
    }
  });

  private async learnAccess(
    how: 'check' | 'request',
  ): Promise<LocationAccess | null> {
    try {
      const access = await this.services.location[how]();
      this.setAccess(access);
      return access;
    } catch (error) {
      this.services.log.warn('Could not learn the location permission', error);
      return null;
    }
  }

  private setAccess(access: LocationAccess): void {
    this.access = access;
    if (this.allowed) {
      this.settings.record({ locationRefused: false });
    } else {
      this.fix = null;
      this.quality = 'none';
    }
  }

  private watch(): Unsubscribe {
    const { location, clock } = this.services;
    let stopAgeing: Unsubscribe | undefined;
    const onFix = action((fix: Fix) => {
      const age = Math.max(0, clock.now() - fix.time);
      this.fix = fix;
      this.quality = qualityOf(fix, clock.now());
      stopAgeing?.();
      stopAgeing = clock.after(
        Math.max(0, FIX_LIFETIME - age),
        action(() => (this.quality = 'stale')),
      );
    });
    if (this.fix) {
      onFix(this.fix);
    }
    return stopAll(
      location.watch({ onFix, onLost: this.setAccess }),
      // Nothing ages an unwatched fix, so it is stale until the next watch.
      action(() => {
        stopAgeing?.();
        this.quality = this.fix ? 'stale' : 'none';
      }),
    );
  }
}
