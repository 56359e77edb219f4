import type { Services } from '../../src/services';
import type { SqlStatement } from '../../src/services/persistence';
import { oneAtATime } from '../../src/stores/support';
import type { Dice } from '../sample/Dice';
import type { SimulatedPhone } from '../standins/SimulatedPhone';
import type { Journal } from './Journal';

type Persistence = Pick<Services, 'openDatabase' | 'keyValues'>;

/** Writes that the visitor asked for, as against the app's bookkeeping. */
const VISITORS_WRITE =
  /favourites|notes|spots|drafts|(INSERT|DELETE) outbox|SET (theme|reminder)/;

const never = (): Promise<never> => new Promise(() => {});

/** "INSERT notes", from the batch's first statement. */
function labelOf([[sql]]: SqlStatement[]): string {
  const [, table] =
    /(?:INTO|FROM|UPDATE|EXISTS|TABLE) ([a-z]\w+)/.exec(sql) ?? [];
  return `${sql.split(' ', 1)[0]} ${table}`;
}

/** Makes storage take time, so that taps, replies and kills land in mid-write. */
export class SlowDisk {
  /** The most that one read or write takes, in milliseconds. */
  slowest = 0;
  opens = true;
  /** The app is killed at this many more edges: a write has two. */
  edgesToLive = Infinity;
  /** How many of the visitor's own saves a full disk has refused in this run. */
  refusedSaves = 0;
  /** Every statement that reached the database, until it is taken from here. */
  readonly written: SqlStatement[] = [];
  private run = 0;

  constructor(
    private readonly phone: SimulatedPhone,
    private readonly dice: Dice,
    private readonly journal: Journal,
    private readonly kill: () => void,
  ) {}

  around({ openDatabase, keyValues }: Persistence): Persistence {
    const [onDatabase, onKeyValues] = [this.thread(), this.thread()];
    return {
      openDatabase: async (name) => {
        if (!this.opens) {
          this.journal.count('Fault', 'Database would not open');
          throw new Error('unable to open database file');
        }
        const { query, batch } = await openDatabase(name);
        return {
          query: (sql, values) => onDatabase(() => query(sql, values)),
          batch: (statements) =>
            onDatabase(() =>
              this.write(labelOf(statements), () => {
                this.written.push(...statements);
                return batch(statements);
              }),
            ),
        };
      },
      keyValues: {
        get: keyValues.get,
        set: (key, value) =>
          onKeyValues(() =>
            this.write(`SET ${key}`, () => keyValues.set(key, value)),
          ),
      },
    };
  }

  /** Call when the app is killed. */
  abandonWork(): void {
    this.run += 1;
    this.refusedSaves = 0;
  }

  /** Like each library's native side, it does one thing at a time, in order. */
  private thread(): ReturnType<typeof oneAtATime> {
    const inTurn = oneAtATime();
    const { run } = this;
    return (work) =>
      inTurn(async () => {
        const time = this.dice.between(0, this.slowest);
        await new Promise<void>((done) => this.phone.clock.after(time, done));
        return run === this.run ? work() : never();
      });
  }

  private async write(label: string, work: () => Promise<void>): Promise<void> {
    await this.survive('Killed just before a write', label);
    if (this.phone.conditions.value.diskFull) {
      this.journal.count('Fault', 'Write refused by a full disk', label);
      this.refusedSaves += Number(VISITORS_WRITE.test(label));
      throw new Error('database or disk is full');
    }
    await work();
    this.journal.note(`The disk has ${label}`);
    await this.survive('Killed after a write, before hearing of it', label);
  }

  /** Never settles if the app dies here. */
  private async survive(fault: string, label: string): Promise<void> {
    this.edgesToLive -= 1;
    if (this.edgesToLive === 0) {
      this.journal.count('Fault', fault, label);
      this.kill();
      await never();
    }
  }
}
