import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStack } from '../../hooks/useStack';
import { useUpdate } from '../../hooks/useStores';
import { StackPage } from './pages';

/** The whole screen for an id or a link that the guide does not have. */
export function NotListed(): ReactNode {
  const stack = useStack();
  const update = useUpdate();
  return (
    <StackPage title="Not found">
      <EmptyState
        icon="map-marker-question-outline"
        title="That isn’t in the guide"
        hint="It may have been withdrawn, or added since your guide was last updated."
      >
        <Button
          kind="main"
          icon="magnify"
          label="Search the guide"
          onPress={() => stack.replace('Search')}
        />
        <Button
          icon="cloud-download-outline"
          label="Update guide"
          onPress={() => update.check('visitor')}
        />
      </EmptyState>
    </StackPage>
  );
}
