import { RADIANS_PER_DEGREE } from '../geo';
import {
  FIELD_NOISE,
  refine,
  type Expected,
  type FieldFit,
  type FieldModel,
} from './fieldFit';
import { firstGuess } from './firstGuess';
import { blendGlimpses, withoutOffset, type Glimpse } from './glimpse';
import { lengthOf, minus } from './vector';

/** About one step, so that a glimpse averages the sway of walking. */
const GLIMPSE_SECONDS = 0.5;
const KEPT_GLIMPSES = 90 / GLIMPSE_SECONDS;
/** A rival is guessed from this many glimpses, and gets as many to win. */
const RIVAL_GLIMPSES = 3 / GLIMPSE_SECONDS;
/** Stops two equally good fits from taking turns. */
const WINNING_MARGIN = 2;
/** North is this certain only once turning has pinned the offset down. */
const CALIBRATED_ERROR = 5 * RADIANS_PER_DEGREE;
/** A fit that is less certain than this is not worth defending. */
const LOST_ERROR = 25 * RADIANS_PER_DEGREE;

/**
 * Finds north in the gyro frame, and the phone's own field, by fitting the last
 * minute and a half of the magnetometer. Every reading is judged again with
 * hindsight, so a start beside a tractor is undone by the clear ground after it.
 */
export class NorthFinder {
  fit: FieldFit | null = null;
  /** Holds the last well-measured offset, which a straight walk cannot give. */
  expected: Expected;
  private readonly glimpses: Glimpse[] = [];
  private forming: Glimpse | null = null;
  private readings = 0;
  private dueAt = -Infinity;
  private rival: FieldModel | null = null;
  private rounds = 0;

  constructor(expected: Expected) {
    this.expected = expected;
  }

  add(reading: Glimpse): void {
    const share = 1 / ++this.readings;
    this.forming = blendGlimpses(this.forming ?? reading, reading, share);
    if (reading.time >= this.dueAt) {
      this.takeIn(this.forming);
      this.forming = null;
      this.readings = 0;
      this.dueAt = reading.time + GLIMPSE_SECONDS;
    } else if (this.fit && this.readings === 1) {
      // One reading later, so that no single step pays for both fits.
      this.challenge(this.fit);
    }
  }

  private takeIn(glimpse: Glimpse): void {
    const { glimpses, expected, fit } = this;
    if (fit && fit.error < LOST_ERROR && this.isSameSteel(glimpse, fit)) {
      glimpses.pop();
    }
    if (glimpses.push(glimpse) > KEPT_GLIMPSES) {
      glimpses.shift();
    }
    const start = fit ?? firstGuess(glimpses, expected);
    this.fit = refine(start, glimpses, expected);
    if (this.fit.error < CALIBRATED_ERROR) {
      this.expected = { ...expected, offset: this.fit.offset };
    }
  }

  /**
   * Standing beside a machine tells the same lie over and over. It counts once,
   * or it would soon outvote the clear ground before it.
   */
  private isSameSteel(glimpse: Glimpse, fit: FieldFit): boolean {
    const { glimpses, expected } = this;
    const now = withoutOffset(glimpse, fit.offset);
    const before = withoutOffset(glimpses[glimpses.length - 1], fit.offset);
    const stray = Math.hypot(
      Math.hypot(now.x, now.y) - expected.horizontal,
      now.z - fit.vertical,
    );
    return (
      stray > 3 * FIELD_NOISE && lengthOf(minus(now, before)) < FIELD_NOISE
    );
  }

  /**
   * A fit that ignores what disagrees with it can cling to a mistake. So rivals
   * start from the latest glimpses, by turns with the expected offset and with
   * none, and take over if they explain everything better.
   */
  private challenge(fit: FieldFit): void {
    const { glimpses, expected } = this;
    const bout = this.rounds++ / RIVAL_GLIMPSES;
    if (!this.rival || Number.isInteger(bout)) {
      this.rival = firstGuess(
        glimpses.slice(-RIVAL_GLIMPSES),
        bout % 2 ? { ...expected, offset: null } : expected,
      );
    }
    const rival = refine(this.rival, glimpses, expected);
    this.rival = rival;
    if (rival.cost < fit.cost - WINNING_MARGIN) {
      this.fit = rival;
    }
  }
}
