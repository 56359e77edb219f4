import type { SqlJsStatic } from 'sql.js';
import { v4 as uuidFrom } from 'uuid';
import { createHttpServices } from '../../adapters/http';
import type { Transport } from '../../adapters/http/request';
import { SECOND } from '../../src/domain/time';
import type { Services } from '../../src/services';
import type { Database } from '../../src/services/persistence';
import { RootStore } from '../../src/stores/RootStore';
import { Dice } from '../sample/Dice';
import { ManualClock } from '../standins/clock/ManualClock';
import { SimulatedPhone } from '../standins/SimulatedPhone';
import { EDITION_COUNT } from './editions';
import { EventHost } from './EventHost';
import { Journal, type Tally } from './Journal';
import { Ledger } from './Ledger';
import { HOST_URL, Network } from './Network';
import { Screens } from './Screens';
import { SlowDisk } from './SlowDisk';
import { xhrOn } from './xhr';

const GATES_OPEN = Date.parse('2027-09-21T08:00+10:00');

/** A faulty part, handed in to prove that the simulation notices it. */
export interface PlantedFault {
  services?(sound: Services, transport: Transport): Partial<Services>;
  Host?: typeof EventHost;
}

/** One visitor's phone and the event's host, for one day. */
export class World {
  readonly clock = new ManualClock(GATES_OPEN);
  readonly ledger = new Ledger();
  readonly dice: Dice;
  readonly journal: Journal;
  readonly phone: SimulatedPhone;
  readonly host: EventHost;
  readonly network: Network;
  readonly disk: SlowDisk;
  /** Null while the app is not running. */
  screens: Screens | null = null;
  private readonly transport: Transport;
  /** Those of the run that is under way, or else of the next. */
  private services: Services;

  constructor(
    sqlite: SqlJsStatic,
    seed: number,
    tally: Tally,
    private readonly planted: PlantedFault,
  ) {
    const { clock } = this;
    const { Host = EventHost } = planted;
    const dice = (this.dice = new Dice(seed));
    const journal = (this.journal = new Journal(clock, tally));
    const conditions = { mapPackTime: 10 * SECOND };
    this.phone = new SimulatedPhone({ sqlite, clock, conditions });
    this.host = new Host(dice.between(0, EDITION_COUNT / 2));
    this.network = new Network(this.phone, this.host, dice, journal);
    this.disk = new SlowDisk(this.phone, dice, journal, () => this.kill());
    this.transport = {
      Xhr: xhrOn(this.network),
      clock: {
        now: () => clock.now(),
        after: (wait, task) => this.services.clock.after(wait, task),
      },
    };
    this.services = this.newProcess();
  }

  /** The stores, if the visitor is looking at an open guide. */
  get openGuide(): RootStore | null {
    const root = this.screens?.root;
    return root?.startup.phase === 'ready' && root.phone.inFront ? root : null;
  }

  launch(): void {
    const sound = {
      ...this.services,
      ...this.disk.around(this.services),
      newId: () => this.newId(),
    };
    const faulty = this.planted.services?.(sound, this.transport);
    const root = new RootStore({ ...sound, ...faulty });
    this.screens = new Screens(root, this.journal);
    root.start();
  }

  kill(): void {
    this.screens = null;
    this.disk.abandonWork();
    this.services = this.newProcess();
  }

  newId(): string {
    const byte = (): number => this.dice.between(0, 255);
    return uuidFrom({ random: Uint8Array.from({ length: 16 }, byte) });
  }

  /** The app's database, with no delay or fault in the way. */
  openDatabase(): Promise<Database> {
    return this.services.openDatabase('headland-1.db');
  }

  private newProcess(): Services {
    return this.phone.launch(createHttpServices(HOST_URL, this.transport));
  }
}
