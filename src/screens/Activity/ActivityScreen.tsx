import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Type } from '../../components/Type';
import { activityText } from '../../domain/shareText';
import { useGuide } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/routes';
import { ActivitiesCard } from '../shared/ActivitiesCard';
import { ExhibitorRow } from '../shared/ExhibitorRow';
import { NotListed } from '../shared/NotListed';
import { StackPage } from '../shared/pages';
import { PlaceActions } from '../shared/PlaceActions';
import { ShareButton } from '../shared/ShareButton';
import { StarButton } from '../shared/StarButton';
import { Particulars } from './components/Particulars';
import { ReminderOffer } from './components/ReminderOffer';

export const ActivityScreen = observer(function ActivityScreen({
  route,
}: ScreenProps<'Activity'>): ReactNode {
  const guide = useGuide();
  const activity = guide.activity(route.params.id);
  if (!activity) {
    return <NotListed />;
  }
  const { id, title, description } = activity;
  const host = guide.hostOf(activity);
  const actions = (
    <>
      <ShareButton
        label="Share this activity"
        title={title}
        text={() => activityText(activity, guide)}
      />
      <StarButton type="activity" id={id} name={title} />
    </>
  );
  return (
    // Choosing another of its times redraws this screen from the top.
    <StackPage key={id} scroll title="Activity" actions={actions}>
      <Particulars activity={activity} />
      <ReminderOffer activity={activity} />
      <PlaceActions kind="activity" id={id} />
      {Boolean(description) && (
        <Card>
          <Type selectable>{description}</Type>
        </Card>
      )}
      {host && (
        <Card rows title="Hosted by">
          <ExhibitorRow exhibitor={host} />
        </Card>
      )}
      <ActivitiesCard
        title="Other times"
        activities={guide.otherTimesOf(activity)}
        omit="title"
      />
    </StackPage>
  );
});
