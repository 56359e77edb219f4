import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Type } from '../../components/Type';
import { nextAmong, startsLabel } from '../../domain/schedule/plan';
import { useDerived } from '../../hooks/useDerived';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useClock, useFavourites, useGuide } from '../../hooks/useStores';
import { radius, space, themedStyles } from '../../theme';
import { ReminderBell } from './ReminderBell';

/** The visitor's next starred session; nothing if they have none to come. */
export const NextUp = observer(function NextUp(): ReactNode {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const { calendar } = useGuide();
  const favourites = useFavourites();
  const clock = useClock();
  const next = useDerived(() =>
    nextAmong(favourites.activities, calendar, clock.now),
  );
  const starts = useDerived(
    () => next && startsLabel(next, calendar, clock.now),
  );
  if (!next) {
    return null;
  }
  return (
    <View style={styles.strip}>
      <Tap
        label={`Your next session ${starts}: ${next.title}`}
        onPress={() => openPlace({ kind: 'activity', id: next.id })}
        style={styles.words}
      >
        <Type variant="secondary" colour="ink">
          Your next session {starts}
        </Type>
        <Type variant="strong" numberOfLines={1} style={styles.title}>
          ★ {next.title}
        </Type>
      </Tap>
      <ReminderBell />
    </View>
  );
});

const useStyles = themedStyles(({ colours, cramped }) => ({
  strip: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.gumDeep,
    backgroundColor: colours.gum,
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingLeft: space.md,
  },
  title: { display: cramped ? 'none' : undefined },
}));
