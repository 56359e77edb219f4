import initSqlJs from 'sql.js';
import { ManualClock } from '../../dev/standins/clock/ManualClock';
import type { Conditions } from '../../dev/standins/conditions';
import { SimulatedPhone } from '../../dev/standins/SimulatedPhone';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { aBundle, eventTime } from './bundles';
import { MemoryHost } from './MemoryHost';

export interface PhoneOptions {
  /** What the host offers: `aBundle()` unless given. */
  bundle?: BundleFile;
  /** 10:40 am on day one, unless given. */
  now?: number;
  conditions?: Partial<Conditions>;
}

/** An empty phone and its host. `phone.launch(host)` gives the app's services. */
export async function createPhone({
  bundle = aBundle(),
  now = eventTime('10:40'),
  conditions,
}: PhoneOptions = {}) {
  const clock = new ManualClock(now);
  const sqlite = await initSqlJs();
  const phone = new SimulatedPhone({ sqlite, clock, conditions });
  const host = new MemoryHost(() => phone.conditions.value.online);
  host.publish(bundle);
  return { phone, host };
}
