import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { Activity } from '../../domain/bundle/schema';
import { whenLabel } from '../../domain/schedule/timing';
import { spoken } from '../../domain/text';
import { STATE_WORDS, useActivityState } from '../../hooks/useActivityState';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { ClashWarning, useClash } from './ClashWarning';
import { StarButton } from './StarButton';
import { StateBadge } from './StateBadge';

interface Props {
  activity: Activity;
  /** What the screen around the row already says, and the row leaves out. */
  omit?: 'title' | 'location';
}

export const ActivityRow = observer(function ActivityRow({
  activity,
  omit,
}: Props): ReactNode {
  const { id, title, locationName } = activity;
  const openPlace = useOpenPlace();
  const state = useActivityState(activity);
  const clash = useClash(activity);
  const when = whenLabel(activity);
  const [first, ...rest] = [
    omit === 'title' ? '' : title,
    when,
    omit === 'location' ? '' : locationName,
  ].filter(Boolean);
  return (
    <ListRow
      label={spoken(first, ...rest, STATE_WORDS[state], clash)}
      title={first}
      detail={rest.join('\n')}
      control={
        <StarButton type="activity" id={id} name={spoken(title, when)} />
      }
      onPress={() => openPlace({ kind: 'activity', id })}
    >
      <StateBadge state={state} />
      <ClashWarning words={clash} />
    </ListRow>
  );
});
