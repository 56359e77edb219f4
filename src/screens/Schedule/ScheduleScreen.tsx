import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipStrip } from '../../components/Chip';
import { openingDay } from '../../domain/schedule/timeline';
import { dateLabel } from '../../domain/time';
import { useDerived } from '../../hooks/useDerived';
import { useClock, useGuide } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import { NextUp } from '../shared/NextUp';
import { TabPage } from '../shared/pages';
import { DaySchedule } from './components/DaySchedule';
import { Layer } from './components/Layer';

export const ScheduleScreen = observer(function ScheduleScreen(): ReactNode {
  const guide = useGuide();
  const clock = useClock();
  const { cramped } = useTheme();
  const dates = guide.content.eventDays.map(({ date }) => date);
  const today = useDerived(() => openingDay(guide, clock.now));
  const [isTodaySelected, setIsTodaySelected] = useState(true);
  const [otherDay, setOtherDay] = useState('');
  const [starredOnly, setStarredOnly] = useState(false);
  // An update may remove `otherDay` from the event.
  const hasOtherDay = dates.includes(otherDay);
  const selectedDay = hasOtherDay && !isTodaySelected ? otherDay : today;

  function selectDay(date: string): void {
    setIsTodaySelected(date === today);
    if (date !== today) {
      setOtherDay(date);
    }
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
            selected={date === selectedDay}
            onPress={() => selectDay(date)}
          />
        ))}
      </ChipStrip>
      {/* Today has its own list, because reopening a list at "now" needs a slow remount. */}
      <View style={styles.layers}>
        <Layer visible={selectedDay === today}>
          <DaySchedule
            key={`${today} ${starredOnly}`}
            day={today}
            starredOnly={starredOnly}
            onChangeStarredOnly={setStarredOnly}
          />
        </Layer>
        {hasOtherDay && (
          <Layer visible={selectedDay !== today}>
            <DaySchedule
              day={otherDay}
              starredOnly={starredOnly}
              onChangeStarredOnly={setStarredOnly}
            />
          </Layer>
        )}
      </View>
      <NextUp />
    </TabPage>
  );
});

const styles = StyleSheet.create({ layers: { flex: 1 } });
