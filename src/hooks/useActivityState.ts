import type { Activity } from '../domain/bundle/schema';
import {
  isAllDay,
  stateOf,
  type ActivityState,
} from '../domain/schedule/timing';
import { useDerived } from './useDerived';
import { useClock, useGuide } from './useStores';

/** `today` is an all-day item in progress, which "On now" is not spent on. */
export type ShownState = ActivityState | 'today';

export const STATE_WORDS: Record<ShownState, string> = {
  upcoming: '',
  live: 'On now',
  today: 'On today',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

/** For an `observer`, which redraws when the state changes, not each minute. */
export function useActivityState(activity: Activity): ShownState {
  const { calendar } = useGuide();
  const clock = useClock();
  const state = useDerived(() => stateOf(activity, calendar, clock.now));
  return state === 'live' && isAllDay(activity) ? 'today' : state;
}
