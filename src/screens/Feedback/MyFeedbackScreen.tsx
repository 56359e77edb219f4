import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import type { Feedback } from '../../domain/feedback';
import { useStack } from '../../hooks/useStack';
import { useOutbox } from '../../hooks/useStores';
import { StackPage } from '../shared/pages';
import { OutboxCard } from './components/OutboxCard';

function drawItem({ item }: { item: Feedback }): ReactElement {
  return <OutboxCard item={item} />;
}

export const MyFeedbackScreen = observer(
  function MyFeedbackScreen(): ReactNode {
    const stack = useStack();
    const { items } = useOutbox();
    return (
      <StackPage
        title="My feedback"
        footer={
          <Button
            icon="pencil-outline"
            label="Write feedback"
            onPress={() => stack.popTo('Feedback')}
          />
        }
      >
        {items.length > 0 ? (
          <RowList data={items} renderItem={drawItem} />
        ) : (
          <EmptyState
            icon="message-text-outline"
            title="No feedback yet"
            hint="Write it any time. It waits here until you have reception."
          />
        )}
      </StackPage>
    );
  },
);
