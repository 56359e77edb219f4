import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import type { WallTime } from '../../../src/domain/EventCalendar';
import { MINUTE, SECOND } from '../../../src/domain/time';
import { repeat } from '../../standins/clock/timers';
import type { Conditions } from '../../standins/conditions';
import type { Usage } from '../../standins/UsageRecord';
import type { Watchable } from '../../standins/watchable';
import type { BrowserPhone } from './BrowserPhone';

export const PhoneContext = createContext<BrowserPhone | null>(null);

export function usePhone(): BrowserPhone {
  return useContext(PhoneContext)!;
}

export function useField<Fields, Name extends keyof Fields>(
  record: Watchable<Fields>,
  name: Name,
): Fields[Name] {
  return useSyncExternalStore(record.watch, () => record.value[name]);
}

export function useCondition<Name extends keyof Conditions>(
  name: Name,
): Conditions[Name] {
  return useField(usePhone().conditions, name);
}

export function useUsage<Name extends keyof Usage>(name: Name): Usage[Name] {
  return useField(usePhone().usage, name);
}

/** What the clocks at the event show. */
export function useWallTime(): WallTime {
  const { clock, calendar } = usePhone();
  const watch = useCallback(
    (changed: () => void) => {
      const ends = [repeat(clock, SECOND, changed), clock.jumps.watch(changed)];
      return () => ends.forEach((end) => end());
    },
    [clock],
  );
  const minute = useSyncExternalStore(watch, () =>
    Math.floor(clock.now() / MINUTE),
  );
  return calendar.wallTimeAt(minute * MINUTE);
}
