import { walkingMinutes } from '../../domain/distance';
import { accuracyLabel } from '../../domain/fix';
import { AWAY_FROM_SITE_METRES } from '../../domain/heading/directions';
import type { Journey, Stage } from './Journey';

/** The status line. While walking, the direction takes its place. */
export const STAGE_WORDS: Record<Stage, string | null> = {
  finding: 'Finding your position…',
  away: "You're away from the site",
  walking: null,
  arrived: 'You have arrived',
};

/** "About 2 min walk · GPS within 5 m". */
export function smallPrintOf({ leg, stage }: Journey): string {
  if (!leg) {
    return 'GPS needs open sky, but no reception.';
  }
  const accuracy = accuracyLabel(leg.accuracy);
  return stage === 'arrived' || leg.metres > AWAY_FROM_SITE_METRES
    ? accuracy
    : `About ${Math.max(1, walkingMinutes(leg.metres))} min walk · ${accuracy}`;
}
