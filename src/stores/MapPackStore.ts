import { action, reaction, runInAction } from 'mobx';
import {
  DEFAULT_MAP_PACK_FILE,
  type MapPackFile,
} from '../domain/bundle/hostFiles';
import { SITE_MARGIN_METRES } from '../domain/bundle/prune';
import { encloses, padBounds, type Bounds } from '../domain/geo';
import { MINUTE, SECOND } from '../domain/time';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';
import type { GuideRepository, MapPack } from '../storage/GuideRepository';
import type { GuideStore } from './GuideStore';
import type { PhoneStore } from './PhoneStore';
import type { SettingsStore } from './SettingsStore';
import { coalesced, observeStore, stopAll } from './support';

const FILE_PATIENCE = 45 * SECOND;
const PROOF_PATIENCE = MINUTE;

/** The offline map: fetching it, and keeping Mapbox off the network otherwise. */
export class MapPackStore {
  /** The last pack that was downloaded and proved. */
  held: MapPack | null = null;
  /** A downloaded pack, until a map drawn from it has loaded. */
  awaitingProof: (MapPack & { settle(loaded: boolean): void }) | null = null;
  busy = false;
  progress: number | null = null;
  private gone = false;
  private mapsOnScreen = 0;

  constructor(
    private readonly services: Services,
    private readonly repository: GuideRepository,
    private readonly phone: PhoneStore,
    private readonly guide: GuideStore,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
  }

  /** The style and label font that every map must use. */
  get file(): MapPackFile {
    return this.held?.file ?? DEFAULT_MAP_PACK_FILE;
  }

  async load(): Promise<void> {
    this.applyConnection();
    const held = await this.repository.readMapPack();
    runInAction(() => (this.held = held));
    this.confirmStored(held);
  }

  /** Replaces a pack that is gone or too small, while no map is on screen. */
  start(): Unsubscribe {
    const replace = coalesced(async () => this.due && this.download());
    return stopAll(
      reaction(() => this.due, replace, { fireImmediately: true }),
      reaction(() => this.busy && this.mapsOnScreen > 0, this.applyConnection),
    );
  }

  /** Call while a map is in front of the visitor. */
  holdMapOnScreen(): Unsubscribe {
    this.mapsOnScreen += 1;
    return action(() => {
      this.mapsOnScreen -= 1;
    });
  }

  /** Does nothing if the held pack will do, or another is on its way. */
  async download(): Promise<void> {
    const bounds = this.missing;
    if (!bounds || this.busy) {
      return;
    }
    this.busy = true;
    this.progress = null;
    try {
      await this.fetchPack(bounds);
    } catch (error) {
      this.services.log.warn('Could not download the map', error);
    }
    runInAction(() => (this.busy = false));
    await this.applyConnection();
  }

  /** The area to download, unless the held pack covers it. */
  private get missing(): Bounds | null {
    const site = this.guide.current?.content.mapBounds;
    const wanted = site ? padBounds(site, SITE_MARGIN_METRES) : null;
    const covered = this.gone ? null : this.held?.region.bounds;
    // A metre's slack, because the margin in degrees shifts with latitude.
    return wanted && covered && encloses(padBounds(covered, 1), wanted)
      ? null
      : wanted;
  }

  private get due(): Bounds | null {
    const free = this.mapsOnScreen === 0 && this.phone.canUseNetwork;
    return free ? this.missing : null;
  }

  private async fetchPack(bounds: Bounds): Promise<void> {
    const { content, mapPacks } = this.services;
    const file = await content.fetchMapPackFile({ patience: FILE_PATIENCE });
    const { styleUrl, minZoom, maxZoom } = file;
    const pack = { file, region: { styleUrl, minZoom, maxZoom, bounds } };
    await this.applyConnection();
    await mapPacks.download(
      pack.region,
      action((fraction) => (this.progress = fraction)),
    );
    await this.prove(pack);
    await this.repository.writeMapPack(pack);
    runInAction(() => {
      this.held = pack;
      this.gone = false;
      this.settings.record({ mapPackReady: true });
    });
    await mapPacks.keepOnly(pack.region);
  }

  private prove(pack: MapPack): Promise<void> {
    return new Promise((resolve, reject) => {
      const settle = action((loaded: boolean) => {
        stopTimer();
        this.awaitingProof = null;
        return loaded ? resolve() : reject(new Error('The map did not load'));
      });
      const { clock } = this.services;
      const stopTimer = clock.after(PROOF_PATIENCE, () => settle(false));
      this.awaitingProof = { ...pack, settle };
    });
  }

  /** Asks the offline manager rather than trusting what was recorded. */
  private async confirmStored(held: MapPack | null): Promise<void> {
    const { mapPacks, log } = this.services;
    try {
      const stored = held !== null && (await mapPacks.isStored(held.region));
      runInAction(() => (this.gone = !stored));
      this.settings.record({ mapPackReady: stored });
    } catch (error) {
      log.warn('Could not check the offline map', error);
    }
  }

  private applyConnection(): Promise<void> {
    const { mapPacks, log } = this.services;
    return mapPacks
      .setConnected(this.busy && this.mapsOnScreen === 0)
      .catch((error) => log.warn('Could not switch the map’s network', error));
  }
}
