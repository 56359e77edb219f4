import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Type } from '../../components/Type';
import type { Notice } from '../../domain/bundle/schema';
import { useInstantLabel } from '../../hooks/useInstantLabel';
import { useNotices } from '../../hooks/useStores';
import { StackPage } from '../shared/pages';

const NoticeCard = observer(function NoticeCard({
  notice,
}: {
  notice: Notice;
}): ReactNode {
  const posted = useInstantLabel(notice.publishedAt);
  // Opening the screen marks it read, but it stays "New" for this visit.
  const [isNew] = useState(useNotices().unread.includes(notice));
  return (
    <Card title={notice.title}>
      {isNew && <Badge tone="action" label="New" />}
      <Type selectable>{notice.body}</Type>
      <Type variant="secondary">Posted {posted}</Type>
    </Card>
  );
});

export const NoticesScreen = observer(function NoticesScreen(): ReactNode {
  const { current, markAllRead } = useNotices();
  useEffect(() => {
    markAllRead();
  }, [current, markAllRead]);
  return (
    <StackPage scroll={current.length > 0} title="Notices">
      {current.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {current.length === 0 && (
        <EmptyState
          icon="bullhorn-outline"
          title="No notices"
          hint="News from the organisers arrives when the guide is updated."
        />
      )}
    </StackPage>
  );
});
