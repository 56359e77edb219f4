import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Type } from '../../components/Type';
import { countOf, dotted } from '../../domain/text';
import { dateLabel } from '../../domain/time';
import { useInstantLabel } from '../../hooks/useInstantLabel';
import { useGuide, useGuideStore, useSettings } from '../../hooks/useStores';
import { StackPage } from '../shared/pages';

export const AboutScreen = observer(function AboutScreen(): ReactNode {
  const { content } = useGuide();
  const { event, eventDays, exhibitors, activities } = content;
  const { installedAt } = useGuideStore();
  const published = useInstantLabel(content.publishedAt);
  const checked = useInstantLabel(
    useSettings().values.lastCheckedAt ?? installedAt,
  );
  const first = eventDays[0].date;
  const last = eventDays[eventDays.length - 1].date;
  const from = first === last ? '' : `${dateLabel(first)} to `;
  const zone = content.timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
  return (
    <StackPage scroll title="About">
      <BrandMark caption="The guide that works with no reception" />
      <Card title={event?.name ?? 'This event'}>
        {Boolean(event?.about) && <Type selectable>{event?.about}</Type>}
        <Fact
          icon="calendar-outline"
          words={`${from}${dateLabel(last)} ${last.slice(0, 4)}`}
        />
        <Fact
          icon="storefront-outline"
          words={dotted(
            countOf(exhibitors.length, 'exhibitor'),
            countOf(activities.length, 'session'),
          )}
        />
        <Fact icon="clock-outline" words={`All times are ${zone} time`} />
        <Type variant="secondary">
          Guide {content.version}, published {published}. Last checked {checked}
          .
        </Type>
      </Card>
      <Card title="Stored on this phone">
        <Type>
          The guide and its map, and your favourites, notes, saved spots, recent
          searches, feedback and settings. There is no account.
        </Type>
      </Card>
      <Card title="What is ever sent">
        <Fact
          icon="message-text-outline"
          words="Feedback that you submit goes to the organisers, with your name and contact only if you add them."
        />
        <Fact
          icon="cloud-download-outline"
          words="The guide is fetched from the organisers’ website and the map from Mapbox. Like any website, they see your internet address."
        />
        <Fact
          icon="shield-check-outline"
          words="Headland never sends your location, and sends favourites and notes only where you share them. There are no ads or analytics."
        />
      </Card>
      <Type variant="secondary" centred>
        Map © Mapbox © OpenStreetMap contributors. Set in Bitter and Source Sans
        3 (SIL Open Font Licence), with Material Design Icons (Apache 2.0).
      </Type>
    </StackPage>
  );
});
