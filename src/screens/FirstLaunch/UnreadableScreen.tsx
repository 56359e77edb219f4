import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useStartup } from '../../hooks/useStores';

/** For a database that will not open. Nothing here deletes it. */
export function UnreadableScreen(): ReactNode {
  const { retry, startAfresh } = useStartup();
  return (
    <Page>
      <EmptyState
        icon="database-alert-outline"
        title="Couldn’t open your saved guide"
        hint="Nothing has been deleted. Try freeing some space, restarting the phone or updating the app."
      >
        <Button kind="main" icon="refresh" label="Try again" onPress={retry} />
        <ConfirmButton
          label="Start with a fresh guide"
          question="Start with a fresh guide?"
          consequence="You’ll need a connection to download it. Your favourites, notes, spots and unsent feedback stay in the old file, but the fresh guide won’t show them."
          answer="Start afresh"
          onPress={startAfresh}
        />
      </EmptyState>
    </Page>
  );
}
