import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';

export function NoFavourites(
  props: Pick<EmptyStateProps, 'hint' | 'children'>,
): ReactNode {
  return (
    <EmptyState
      icon="star-outline"
      title="Tap ★ to save exhibitors and sessions"
      {...props}
    />
  );
}
