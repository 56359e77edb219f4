import { useFocusEffect } from '@react-navigation/native';
import { when } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../../components/toasts';
import { distanceLabel } from '../../domain/distance';
import { isInside, metresBetween, type LatLng } from '../../domain/geo';
import { useMap, usePosition } from '../../hooks/useStores';
import { ZOOMS } from '../../map/camera';
import type { MapStore } from '../../stores/MapStore';

interface Locator {
  /** The visitor wants to see where they are, and that is not known yet. */
  waiting: boolean;
  start(): void;
  cancel(): void;
}

function goTo(here: LatLng, { camera, content }: MapStore): void {
  if (isInside(here, content.limits.bounds)) {
    camera.approach(here, ZOOMS.surroundings);
  } else {
    const metres = metresBetween(here, content.guide.content.siteCentre);
    showToast(
      'plain',
      'You’re off this map',
      `The site is ${distanceLabel(metres)} away.`,
    );
  }
}

/**
 * The location button, for an `observer`. It asks for permission and goes to
 * the first fix, unless the visitor has turned to something else by then.
 */
export function useLocator(): Locator {
  const map = useMap();
  const position = usePosition();
  const [wanted, setWanted] = useState(false);
  const cancel = useCallback(() => setWanted(false), []);

  useFocusEffect(useCallback(() => cancel, [cancel]));
  useEffect(() => {
    const finish = (): void => {
      cancel();
      if (position.here) {
        goTo(position.here, map);
      }
    };
    return wanted
      ? when(() => Boolean(position.here ?? map.highlight), finish)
      : undefined;
  }, [wanted, cancel, map, position]);

  return {
    waiting: wanted && !position.asking && !position.here,
    cancel,
    start() {
      // The sheet is needed to say why there is no dot.
      if (!position.here) {
        map.deselect();
      }
      setWanted(true);
      position.ask();
    },
  };
}
