import { onBecomeObserved, runInAction } from 'mobx';
import type { SitePlan } from '../domain/bundle/sitePlan';
import type { AcceptedBundle } from '../domain/bundle/validate';
import { Guide } from '../domain/Guide';
import type { Services } from '../services';
import type {
  GuideRepository,
  InstalledGuide,
} from '../storage/GuideRepository';
import type { SettingsStore } from './SettingsStore';
import { observeStore } from './support';

/** The stored guide, as one snapshot that is swapped whole by an update. */
export class GuideStore {
  current: Guide | null = null;
  /** Read from the database when a map first observes it; null until then. */
  sitePlan: SitePlan | null = null;
  eventKey = 0;
  installedAt = 0;
  private sitePlanIsRead = false;

  constructor(
    private readonly services: Services,
    private readonly repository: GuideRepository,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
    onBecomeObserved(this, 'sitePlan', this.loadSitePlan);
  }

  get version(): string | null {
    return this.current?.content.version ?? null;
  }

  async load(): Promise<void> {
    this.adopt(await this.repository.read());
  }

  async install({ content, sitePlan }: AcceptedBundle): Promise<void> {
    const installedAt = this.services.clock.now();
    const installed = await this.repository.replace(
      { content, eventKey: this.eventKey, installedAt },
      sitePlan,
    );
    runInAction(() => {
      this.adoptSitePlan(sitePlan);
      this.adopt(installed);
    });
  }

  private adopt(installed: InstalledGuide | null): void {
    this.current = installed && new Guide(installed.content);
    this.eventKey = installed?.eventKey ?? 0;
    this.installedAt = installed?.installedAt ?? 0;
    this.settings.record({ contentVersion: this.version });
  }

  private adoptSitePlan(sitePlan: SitePlan | null): void {
    this.sitePlan = sitePlan;
    this.sitePlanIsRead = true;
  }

  private async loadSitePlan(): Promise<void> {
    // Leaves the render that asked for it before touching any observable.
    await Promise.resolve();
    if (this.sitePlanIsRead) {
      return;
    }
    try {
      const sitePlan = await this.repository.readSitePlan();
      // An update that landed meanwhile brought its own, newer plan.
      if (!this.sitePlanIsRead) {
        this.adoptSitePlan(sitePlan);
      }
    } catch (error) {
      this.services.log.warn('Could not read the site plan', error);
    }
  }
}
