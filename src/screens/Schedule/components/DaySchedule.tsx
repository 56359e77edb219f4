import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { dateLabel } from '../../../domain/time';
import { useFavourites, useGuide } from '../../../hooks/useStores';
import { NoFavourites } from '../../shared/NoFavourites';
import { Timeline } from './Timeline';

interface Props {
  day: string;
  starredOnly: boolean;
  onChangeStarredOnly(starredOnly: boolean): void;
}

/** The timeline for `day`, or an empty state. */
export const DaySchedule = observer(function DaySchedule({
  day,
  starredOnly,
  onChangeStarredOnly,
}: Props): ReactNode {
  const guide = useGuide();
  const favourites = useFavourites();
  const activities = starredOnly
    ? favourites.activities.filter((activity) => activity.day === day)
    : guide.activitiesOn(day);

  if (guide.activitiesOn(day).length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No sessions this day"
        hint="Choose another day above."
      />
    );
  }
  if (activities.length === 0) {
    return (
      <NoFavourites
        hint={`You have nothing starred on ${dateLabel(day, 'long')}.`}
      >
        <Button
          label="Show all sessions"
          onPress={() => onChangeStarredOnly(false)}
        />
      </NoFavourites>
    );
  }
  return (
    <Timeline
      filterKey={`${day} ${starredOnly}`}
      activities={activities}
      calendar={guide.calendar}
    />
  );
});
