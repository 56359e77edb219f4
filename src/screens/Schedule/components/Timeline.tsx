import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowList } from '../../../components/RowList';
import { Type } from '../../../components/Type';
import type { Activity } from '../../../domain/bundle/schema';
import type { EventCalendar } from '../../../domain/EventCalendar';
import { activityAtNow } from '../../../domain/schedule/timeline';
import { isAllDay } from '../../../domain/schedule/timing';
import { useServices } from '../../../hooks/useStores';
import { space, useTheme } from '../../../theme';
import { TimelineItem } from './TimelineItem';

type Row = string | Activity;

interface Props {
  activities: readonly Activity[];
  calendar: EventCalendar;
  /** Identifies the day and filter. A new value scrolls to the top. */
  filterKey: string;
}

/** Leaves the end of the row before "now" in view, to show that there is more. */
const PEEK = { viewOffset: -32 };

function drawRow({ item }: { item: Row }): ReactElement {
  return typeof item === 'string' ? (
    <Type variant="heading" role="heading" style={styles.heading}>
      {item}
    </Type>
  ) : (
    <TimelineItem activity={item} />
  );
}

/** One day's activities, opened at now, with all-day items in their own group. */
export function Timeline({
  activities,
  calendar,
  filterKey,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { clock } = useServices();
  const { timed, rows } = useMemo(() => {
    const allDay = activities.filter(isAllDay);
    const others = activities.filter((activity) => !isAllDay(activity));
    const group: Row[] = allDay.length > 0 ? ['On all day', ...allDay] : [];
    const heading =
      group.length > 0 && others.length > 0 ? ['Through the day'] : [];
    return { timed: others, rows: [...group, ...heading, ...others] };
  }, [activities]);
  const [initialIndex] = useState(() => {
    const atNow = activityAtNow(timed, calendar, clock.now());
    return atNow && rows.indexOf(atNow);
  });
  return (
    <View style={[styles.timeline, { borderColor: colours.straw }]}>
      <RowList
        filterKey={filterKey}
        data={rows}
        renderItem={drawRow}
        contentContainerStyle={styles.rows}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={PEEK}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flex: 1,
    marginBottom: -space.md,
    marginHorizontal: -space.md,
    borderTopWidth: 1,
  },
  rows: { paddingTop: space.sm, paddingHorizontal: space.md },
  heading: { paddingBottom: space.sm },
});
