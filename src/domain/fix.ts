import type { Fix } from './geo';
import { SECOND } from './time';

/** Only a `good` fix may announce an arrival or mark the car unasked. */
export type FixQuality = 'none' | 'stale' | 'poor' | 'good';

export const FIX_LIFETIME = 30 * SECOND;
const GOOD_ACCURACY_METRES = 25;

export function qualityOf(fix: Fix | null, now: number): FixQuality {
  if (!fix) {
    return 'none';
  }
  if (now - fix.time >= FIX_LIFETIME) {
    return 'stale';
  }
  return fix.accuracy <= GOOD_ACCURACY_METRES ? 'good' : 'poor';
}

/** "GPS within 5 m". */
export function accuracyLabel(metres: number): string {
  return `GPS within ${Math.max(1, Math.ceil(metres))} m`;
}
