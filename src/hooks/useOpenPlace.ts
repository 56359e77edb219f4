import { useCallback } from 'react';
import type { PlaceRef } from '../domain/places';
import { DETAIL_ROUTES } from '../types/routes';
import { useStack } from './useStack';

/** Opens a place's detail screen. */
export function useOpenPlace(): (place: PlaceRef) => void {
  const stack = useStack();
  return useCallback(
    ({ kind, id }) => stack.navigate(DETAIL_ROUTES[kind], { id }),
    [stack],
  );
}
