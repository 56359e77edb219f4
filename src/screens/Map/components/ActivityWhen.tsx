import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Type } from '../../../components/Type';
import { stateOf, whenLabel } from '../../../domain/schedule/timing';
import { useClock, useGuide } from '../../../hooks/useStores';
import { space } from '../../../theme';

export const ActivityWhen = observer(function ActivityWhen({
  id,
}: {
  id: string;
}): ReactNode {
  const guide = useGuide();
  const { now } = useClock();
  const activity = guide.activity(id);
  const state = activity && stateOf(activity, guide.calendar, now);
  return (
    activity && (
      <View style={styles.line}>
        <Type variant="secondary">{whenLabel(activity)}</Type>
        {state === 'live' && <Badge tone="action" label="On now" />}
        {state === 'cancelled' && <Badge tone="danger" label="Cancelled" />}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
