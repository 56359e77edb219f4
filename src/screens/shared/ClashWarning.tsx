import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Type } from '../../components/Type';
import type { Activity } from '../../domain/bundle/schema';
import { stateOf } from '../../domain/schedule/timing';
import { useDerived } from '../../hooks/useDerived';
import { useClock, useFavourites, useGuide } from '../../hooks/useStores';
import { space } from '../../theme';

/** How a starred activity clashes with another, until it has ended. */
export function useClash(activity: Activity): string | undefined {
  const favourites = useFavourites();
  const { calendar } = useGuide();
  const clock = useClock();
  return useDerived(() => {
    const clash = favourites.clashes.get(activity.id);
    return clash && stateOf(activity, calendar, clock.now) !== 'ended'
      ? clash
      : undefined;
  });
}

export function ClashWarning({ words }: { words?: string }): ReactNode {
  return (
    Boolean(words) && (
      <View style={styles.warning}>
        <Icon name="alert-outline" size={18} colour="danger" />
        <Type variant="label" colour="danger" style={styles.words}>
          {words}
        </Type>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  warning: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  words: { flex: 1 },
});
