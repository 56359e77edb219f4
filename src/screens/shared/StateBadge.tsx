import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Type } from '../../components/Type';
import { STATE_WORDS, type ShownState } from '../../hooks/useActivityState';

export function StateBadge({ state }: { state: ShownState }): ReactNode {
  const label = STATE_WORDS[state];
  switch (state) {
    case 'upcoming':
      return null;
    case 'live':
      return <Badge tone="action" icon="circle" label={label} />;
    case 'today':
      return <Badge tone="plain" label={label} />;
    case 'cancelled':
      return <Badge tone="danger" icon="cancel" label={label} />;
    case 'ended':
      return <Type variant="secondary">{label}</Type>;
  }
}
