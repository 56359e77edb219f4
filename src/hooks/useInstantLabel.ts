import { useDerived } from './useDerived';
import { useClock, useGuide } from './useStores';

/** "today, 7:42 am" on the event's clock, for an `observer`. */
export function useInstantLabel(instant: number | string): string {
  const { calendar } = useGuide();
  const clock = useClock();
  return useDerived(() =>
    calendar.instantLabel(new Date(instant).getTime(), clock.now),
  );
}
