import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '../../../components/Tap';
import { Type } from '../../../components/Type';
import type { Activity } from '../../../domain/bundle/schema';
import { hasEnd, hoursLabel, isAllDay } from '../../../domain/schedule/timing';
import { spoken } from '../../../domain/text';
import { timeLabel } from '../../../domain/time';
import { STATE_WORDS, useActivityState } from '../../../hooks/useActivityState';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { radius, space, themedStyles } from '../../../theme';
import { ClashWarning, useClash } from '../../shared/ClashWarning';
import { StarButton } from '../../shared/StarButton';
import { StateBadge } from '../../shared/StateBadge';

export const TimelineItem = observer(function TimelineItem({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const { id, title, start, end, locationName } = activity;
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const state = useActivityState(activity);
  const clash = useClash(activity);
  const over = state === 'ended' || state === 'cancelled';
  const ink = over ? 'inkMuted' : 'ink';
  const allDay = isAllDay(activity);
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.times}>
        <Type variant="label" colour={ink}>
          {allDay ? 'All day' : timeLabel(start)}
        </Type>
        {!allDay && hasEnd(activity) && (
          <Type variant="secondary">{timeLabel(end)}</Type>
        )}
      </View>
      <View
        style={[
          styles.card,
          state === 'live' && styles.live,
          over && styles.over,
        ]}
      >
        <Tap
          label={spoken(
            title,
            locationName,
            clash,
            STATE_WORDS[state],
            hoursLabel(activity),
          )}
          onPress={() => openPlace({ kind: 'activity', id })}
          style={styles.words}
        >
          <View>
            <Type
              variant="strong"
              colour={ink}
              style={state === 'cancelled' && styles.struck}
            >
              {title}
            </Type>
            <Type variant="secondary">{locationName}</Type>
            <ClashWarning words={clash} />
          </View>
          <StateBadge state={state} />
        </Tap>
        <StarButton type="activity" id={id} name={title} />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colours, cramped, totalScale }) => ({
  item: {
    flexDirection: cramped ? 'column' : 'row',
    columnGap: space.sm,
    paddingBottom: space.sm,
  },
  times: cramped
    ? { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md }
    : {
        minWidth: 64 * totalScale,
        alignItems: 'flex-end',
        paddingTop: space.md,
      },
  card: {
    flex: cramped ? undefined : 1,
    flexDirection: 'row',
    padding: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.paper,
  },
  live: {
    padding: 0,
    borderWidth: 2,
    borderColor: colours.action,
    backgroundColor: colours.liveWash,
  },
  over: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  words: {
    flex: 1,
    flexDirection: 'column-reverse',
    gap: 2,
    paddingVertical: 10,
    paddingLeft: space.md,
  },
  struck: { textDecorationLine: 'line-through' },
}));
