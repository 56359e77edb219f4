import type { PhoneClock } from './clock/timers';
import type { Conditions } from './conditions';
import type { Disk } from './disk';
import type { UsageRecord } from './UsageRecord';
import type { Watchable } from './watchable';

/** The parts of the phone that every stand-in shares. */
export interface Hardware {
  readonly conditions: Watchable<Conditions>;
  readonly usage: UsageRecord;
  readonly clock: PhoneClock;
  readonly disk: Disk;
}
