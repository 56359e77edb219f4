import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { openingDay } from '../../domain/schedule/timeline';
import { dateLabel } from '../../domain/time';
import { useDerived } from '../../hooks/useDerived';
import { useClock, useFavourites, useGuide } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import { NextUp } from '../shared/NextUp';
import { NoFavourites } from '../shared/NoFavourites';
import { TabPage } from '../shared/pages';
import { Timeline } from './components/Timeline';

export const ScheduleScreen = observer(function ScheduleScreen(): ReactNode {
  const guide = useGuide();
  const clock = useClock();
  const favourites = useFavourites();
  const { cramped } = useTheme();
  const dates = guide.content.eventDays.map(({ date }) => date);
  const today = useDerived(() => openingDay(guide, clock.now));
  const [chosen, choose] = useState('');
  const [starredOnly, setStarredOnly] = useState(false);
  const day = dates.includes(chosen) ? chosen : today;
  const activities = starredOnly
    ? favourites.activities.filter((activity) => activity.day === day)
    : guide.activitiesOn(day);

  function content(): ReactNode {
    if (activities.length > 0) {
      return (
        <Timeline
          filterKey={`${day} ${starredOnly}`}
          activities={activities}
          calendar={guide.calendar}
        />
      );
    }
    const showAll = starredOnly && (
      <Button label="Show all sessions" onPress={() => setStarredOnly(false)} />
    );
    return starredOnly && guide.activitiesOn(day).length > 0 ? (
      <NoFavourites
        hint={`You have nothing starred on ${dateLabel(day, 'long')}.`}
      >
        {showAll}
      </NoFavourites>
    ) : (
      <EmptyState
        icon="calendar-blank-outline"
        title="No sessions this day"
        hint="Choose another day above."
      />
    );
  }

  return (
    <TabPage title="Schedule">
      <ChipStrip
        label="Day"
        pinned={
          <Chip
            role="checkbox"
            label="Favourites"
            icon={starredOnly ? 'star' : 'star-outline'}
            iconOnly={cramped}
            selected={starredOnly}
            onPress={() => setStarredOnly(!starredOnly)}
          />
        }
      >
        {dates.map((date) => (
          <Chip
            key={date}
            label={dateLabel(date, 'short')}
            selected={date === day}
            onPress={() => choose(date === today ? '' : date)}
          />
        ))}
      </ChipStrip>
      {content()}
      <NextUp />
    </TabPage>
  );
});
