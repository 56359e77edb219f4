import { useMemo } from 'react';
import type { PlaceRef } from '../../../domain/places';
import { useStack } from '../../../hooks/useStack';
import { useMap } from '../../../hooks/useStores';

interface ShowOnMap {
  place(ref: PlaceRef): void;
  category(id: string): void;
  favourites(): void;
}

/** Each of these aims the Map tab at something, and goes there. */
export function useShowOnMap(): ShowOnMap {
  const map = useMap();
  const stack = useStack();
  return useMemo(() => {
    const open = (): void =>
      stack.navigate('Tabs', { screen: 'Map' }, { pop: true });
    return {
      place(ref) {
        map.show(ref);
        open();
      },
      category(id) {
        map.focusOn({ on: 'category', id });
        open();
      },
      favourites() {
        map.focusOn({ on: 'favourites' });
        open();
      },
    };
  }, [map, stack]);
}
