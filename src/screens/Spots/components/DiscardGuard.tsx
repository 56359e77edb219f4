import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { useStack } from '../../../hooks/useStack';

/** Asks before Back throws away a spot that has been named but not saved. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <Dialog
        title="Leave without saving this spot?"
        closeLabel="Stay"
        onClose={() => setLeaving(null)}
        confirm={{ label: 'Leave', onPress: () => stack.dispatch(leaving) }}
      />
    )
  );
}
