import { reaction } from 'mobx';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { distanceLabel } from '../../domain/distance';
import { SECOND } from '../../domain/time';
import { useHeading, usePosition, useServices } from '../../hooks/useStores';
import { useWhileInFront } from '../../hooks/useWhileInFront';
import type { Clock, Unsubscribe } from '../../services/system';
import type { HeadingStore } from '../../stores/HeadingStore';
import { stopAll } from '../../stores/support';
import { CALIBRATION_WORDS } from '../shared/heading/CalibrationBanner';
import type { Journey } from './Journey';
import { STAGE_WORDS } from './words';

/** Directions that are only passed through while turning are not spoken. */
const SETTLING = SECOND;
/** Time to hear one announcement out, and to act on it. */
const PAUSE = 5 * SECOND;
/** Progress is spoken each time that this much of the distance has gone. */
const MILESTONE_METRES = 50;

function newsOf({ stage, direction }: Journey, { hint }: HeadingStore): string {
  const way = hint ? CALIBRATION_WORDS[hint].title : direction;
  return [STAGE_WORDS[stage], stage !== 'arrived' && way]
    .filter(Boolean)
    .join('. ');
}

function speakChanges(
  journey: Journey,
  heading: HeadingStore,
  clock: Clock,
): Unsubscribe {
  let cancel: Unsubscribe | undefined;
  let last = { gist: '', time: -Infinity };
  const speak = (gist: string): void => {
    const { leg, stage } = journey;
    const distance =
      leg && stage !== 'arrived' ? `, ${distanceLabel(leg.metres)}` : '';
    AccessibilityInfo.announceForAccessibility(
      newsOf(journey, heading) + distance,
    );
    last = { gist, time: clock.now() };
  };
  return stopAll(
    reaction(
      () =>
        newsOf(journey, heading) +
        Math.floor((journey.leg?.metres ?? 0) / MILESTONE_METRES),
      (gist) => {
        cancel?.();
        const rest =
          journey.stage === 'arrived'
            ? 0
            : Math.min(PAUSE, last.time + PAUSE - clock.now());
        if (gist !== last.gist) {
          cancel = clock.after(Math.max(SETTLING, rest), () => speak(gist));
        }
      },
      { fireImmediately: true },
    ),
    () => cancel?.(),
  );
}

/** Tells a screen reader the way, without flooding it. Call from an `observer`. */
export function useSpokenDirections(journey: Journey): void {
  const heading = useHeading();
  const { clock } = useServices();
  const start = useCallback(
    () => speakChanges(journey, heading, clock),
    [journey, heading, clock],
  );
  useWhileInFront(usePosition().allowed && journey.place ? start : null);
}
