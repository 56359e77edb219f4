import { partsOf, type EarthField } from './earthField';
import {
  DOUBT_ABOVE,
  LONGEST_GAP,
  TRUST_BELOW,
  type Estimate,
} from './estimate';
import { GyroCompass } from './GyroCompass';
import { PlainCompass } from './PlainCompass';
import type { MotionSample, SystemHeading } from './samples';
import { dot, ZERO } from './vector';

/** What the visitor can do about a heading that is in doubt. */
export type CalibrationHint = 'turnAround' | 'stepAway';

interface HeadingReading {
  /** Degrees clockwise from magnetic north. */
  magnetic: number;
  hint: CalibrationHint | null;
  /** It is too soon to trouble the visitor with this heading or its hint. */
  isProvisional?: boolean;
}

/** Milliseconds for which a hint outlasts its cause, so that it never flickers. */
const HINT_LINGER = 1000;
/** Milliseconds in which doubt may be only a jolt, or a late system heading. */
const WARM_UP = 2000;

/** A sensor that is starting up may report nothing but zeros. */
function isUsable(sample: MotionSample): boolean {
  const size = dot(sample, sample);
  return (
    Number.isFinite(size + sample.time) &&
    (size > 0 || sample.sensor === 'gyroscope')
  );
}

/** Turns a stream of sensor samples into a heading, and says when to doubt it. */
export class HeadingEstimator {
  private readonly fieldIsRaw: boolean;
  private readonly gyroCompass: GyroCompass;
  private readonly plainCompass: PlainCompass;
  private inDoubt = false;
  private time = -Infinity;
  /** When the samples began or resumed; null once there has been a heading. */
  private warmingSince: number | null = null;
  private hint: CalibrationHint | null = null;
  private hintedAt = 0;

  constructor(earth: EarthField, fieldIsRaw: boolean) {
    const parts = partsOf(earth);
    this.fieldIsRaw = fieldIsRaw;
    this.plainCompass = new PlainCompass(parts);
    this.gyroCompass = new GyroCompass({
      ...parts,
      offset: fieldIsRaw ? null : ZERO,
    });
  }

  add(sample: MotionSample): void {
    if (isUsable(sample)) {
      if (Math.abs(sample.time - this.time) > 1000 * LONGEST_GAP) {
        this.warmingSince = sample.time;
      }
      this.time = sample.time;
      this.gyroCompass.add(sample);
      this.plainCompass.add(sample);
    }
  }

  /**
   * The heading now, or null before there is one. The operating system's, where
   * there is one, stands in while ours is in doubt.
   */
  read(system: SystemHeading | null = null): HeadingReading | null {
    const reading = this.bestReading(system);
    const isWarming =
      this.warmingSince !== null && this.time - this.warmingSince < WARM_UP;
    if (!reading || (reading.hint && isWarming)) {
      return reading && { ...reading, isProvisional: true };
    }
    this.warmingSince = null;
    return { ...reading, hint: this.steadied(reading.hint) };
  }

  private steadied(hint: CalibrationHint | null): CalibrationHint | null {
    const lingers =
      this.hint !== null && Math.abs(this.time - this.hintedAt) < HINT_LINGER;
    if (hint === this.hint || !lingers) {
      this.hint = hint;
      this.hintedAt = this.time;
    }
    return this.hint;
  }

  private bestReading(system: SystemHeading | null): HeadingReading | null {
    const own = this.gyroCompass.estimate() ?? this.plainEstimate();
    if (own) {
      this.inDoubt = own.accuracy > (this.inDoubt ? TRUST_BELOW : DOUBT_ABOVE);
      if (!this.inDoubt) {
        return { magnetic: own.magnetic, hint: null };
      }
    }
    const hint = own?.nearSteel ? 'stepAway' : 'turnAround';
    if (system && (!own || system.accuracy < own.accuracy)) {
      const isSound = system.accuracy <= DOUBT_ABOVE && !own?.nearSteel;
      return { magnetic: system.magnetic, hint: isSound ? null : hint };
    }
    return own && { magnetic: own.magnetic, hint };
  }

  private plainEstimate(): Estimate | null {
    const estimate = this.plainCompass.estimate();
    return estimate && this.fieldIsRaw
      ? { ...estimate, accuracy: Infinity, nearSteel: false }
      : estimate;
  }
}
