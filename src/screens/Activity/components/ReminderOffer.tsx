import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Fact } from '../../../components/Fact';
import type { Activity } from '../../../domain/bundle/schema';
import { nextAmong, startsLabel } from '../../../domain/schedule/plan';
import { MINUTE } from '../../../domain/time';
import {
  useClock,
  useFavourites,
  useGuide,
  useReminders,
} from '../../../hooks/useStores';
import { ReminderBell } from '../../shared/ReminderBell';

/** For a starred activity that is yet to start. */
export const ReminderOffer = observer(function ReminderOffer({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const { calendar } = useGuide();
  const clock = useClock();
  const lead = (useReminders().leadMinutes ?? 0) * MINUTE;
  const starred = useFavourites().has('activity', activity.id);
  if (!starred || !nextAmong([activity], calendar, clock.now)) {
    return null;
  }
  return nextAmong([activity], calendar, clock.now + lead) ? (
    <ReminderBell worded />
  ) : (
    <Fact
      icon="bell-outline"
      words={`It ${startsLabel(activity, calendar, clock.now)}`}
    />
  );
});
