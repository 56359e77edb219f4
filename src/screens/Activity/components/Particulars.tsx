import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact } from '../../../components/Fact';
import { Type } from '../../../components/Type';
import type { Activity } from '../../../domain/bundle/schema';
import { whenLabel } from '../../../domain/schedule/timing';
import { useActivityState } from '../../../hooks/useActivityState';
import { space } from '../../../theme';
import { ClashWarning, useClash } from '../../shared/ClashWarning';
import { StateBadge } from '../../shared/StateBadge';

/** What, when and where. */
export const Particulars = observer(function Particulars({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const state = useActivityState(activity);
  const clash = useClash(activity);
  return (
    <View style={styles.particulars}>
      <Type variant="title" role="heading">
        {activity.title}
      </Type>
      <StateBadge state={state} />
      <Fact icon="clock-outline" words={whenLabel(activity)} />
      <Fact icon="map-marker-outline" words={activity.locationName} />
      <ClashWarning words={clash} />
    </View>
  );
});

const styles = StyleSheet.create({ particulars: { gap: space.sm } });
