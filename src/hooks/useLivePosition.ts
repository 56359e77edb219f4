import { useLayoutEffect } from 'react';
import type { PositionStore } from '../stores/PositionStore';
import { usePosition } from './useStores';
import { useWhileInFront } from './useWhileInFront';

/**
 * Runs the GPS while this screen is in front. `ask` prompts for location on
 * opening, `ifAllowed` never prompts, and `off` leaves the GPS alone.
 */
export function useLivePosition(
  need: 'ask' | 'ifAllowed' | 'off',
): PositionStore {
  const position = usePosition();
  useLayoutEffect(() => {
    if (need === 'ask') {
      position.ask();
    }
  }, [need, position]);
  useWhileInFront(need === 'off' ? null : position.hold);
  return position;
}
