import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Unsubscribe } from '../services/system';
import { runWhile } from '../stores/support';
import { usePhone } from './useStores';

/**
 * Keeps something running only while this screen is the one in view and the app
 * is in front. `start` must keep its identity; null runs nothing.
 */
export function useWhileInFront(start: (() => Unsubscribe) | null): void {
  const phone = usePhone();
  useFocusEffect(
    useCallback(
      () => (start ? runWhile(() => phone.inFront, start) : undefined),
      [phone, start],
    ),
  );
}
