import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Activity } from '../../domain/bundle/schema';
import { ActivityRow } from './ActivityRow';

interface Props extends Pick<ComponentProps<typeof ActivityRow>, 'omit'> {
  title: string;
  activities: readonly Activity[];
}

const FIRST_FEW = 6;
const MORE_AT_A_TIME = 20;

/** A detail screen's card of related activities; nothing if there are none. */
export function ActivitiesCard({ title, activities, omit }: Props): ReactNode {
  const [shown, setShown] = useState(FIRST_FEW);
  const more = Math.min(MORE_AT_A_TIME, activities.length - shown);
  return (
    activities.length > 0 && (
      <Card rows title={title}>
        {activities.slice(0, shown).map((activity) => (
          <ActivityRow key={activity.id} activity={activity} omit={omit} />
        ))}
        {more > 0 && (
          <Button
            kind="link"
            label={`Show ${more} more`}
            onPress={() => setShown(shown + more)}
          />
        )}
      </Card>
    )
  );
}
