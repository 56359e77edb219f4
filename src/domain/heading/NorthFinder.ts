import { RADIANS_PER_DEGREE } from '../geo';
import { accuracyOf, DOUBT_ABOVE, TRUST_BELOW } from './estimate';
import {
  FIELD_NOISE,
  northAt,
  refine,
  type Expected,
  type FieldFit,
  type FieldModel,
} from './fieldFit';
import { firstGuess } from './firstGuess';
import { blendGlimpses, withoutOffset, type Glimpse } from './glimpse';
import { lengthOf, minus, type Vector } from './vector';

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
/** Radians by which a field must differ from the fit to dispute it. */
const DISPUTE_ANGLE = 30 * RADIANS_PER_DEGREE;
/** A glimpse trusted less than this is about 10 µT out. */
const DISTURBED_TRUST = 0.08;
/** Longer than a fit takes to catch up with the visitor's first turn. */
const LASTING_GLIMPSES = 2 / GLIMPSE_SECONDS;

/**
 * Finds north in the gyro frame, and the phone's own field, by fitting the last
 * minute and a half of the magnetometer. Every reading is judged again with
 * hindsight, so a start beside a tractor is undone by the clear ground after it.
 */
export class NorthFinder {
  fit: FieldFit | null = null;
  /** Holds the last well-measured offset, which a straight walk cannot give. */
  expected: Expected;
  private glimpses: Glimpse[] = [];
  private forming: Glimpse | null = null;
  private readings = 0;
  private dueAt = 0;
  private rival: FieldModel | null = null;
  private rounds = 0;
  private disputes = 0;
  private misfits = 0;

  constructor(expected: Expected) {
    this.expected = expected;
  }

  /**
   * A field just like the Earth's keeps pointing elsewhere. Either steel is
   * mimicking it or the gyroscope missed a turn, and only time will tell which.
   */
  get isDisputed(): boolean {
    return this.disputes >= LASTING_GLIMPSES;
  }

  /** The field keeps changing in ways that turning does not explain. */
  get isDisturbed(): boolean {
    return this.misfits >= LASTING_GLIMPSES;
  }

  add(reading: Glimpse): void {
    if (!this.fit) {
      // One reading gives a heading at once, but is too rough to keep.
      this.fit = this.fitAfresh([reading], this.expected.offset);
      this.dueAt = reading.time + GLIMPSE_SECONDS;
      return;
    }
    const share = 1 / ++this.readings;
    this.forming = blendGlimpses(this.forming ?? reading, reading, share);
    if (reading.time >= this.dueAt) {
      this.takeIn(this.forming, this.fit);
      this.forming = null;
      this.readings = 0;
      this.dueAt = reading.time + GLIMPSE_SECONDS;
    } else if (this.readings === 1 && this.glimpses.length > 0) {
      // One reading later, so that no single step pays for both fits.
      this.challenge(this.fit);
      this.startAfreshIfClear(this.fit);
    }
  }

  private takeIn(glimpse: Glimpse, fit: FieldFit): void {
    const { glimpses, expected } = this;
    if (fit.error < LOST_ERROR && this.isSameSteel(glimpse, fit)) {
      glimpses.pop();
    }
    if (glimpses.push(glimpse) > KEPT_GLIMPSES) {
      glimpses.shift();
    }
    this.fit =
      glimpses.length > 1
        ? refine(fit, glimpses, expected)
        : this.fitAfresh(glimpses, expected.offset);
    this.disputes = this.isDispute(glimpse, this.fit) ? this.disputes + 1 : 0;
    this.misfits = this.fit.trust < DISTURBED_TRUST ? this.misfits + 1 : 0;
    if (this.fit.error < CALIBRATED_ERROR) {
      this.expected = { ...expected, offset: this.fit.offset };
    }
  }

  /**
   * Standing beside a machine tells the same lie over and over. It counts once,
   * or it would soon outvote the clear ground before it.
   */
  private isSameSteel(glimpse: Glimpse, fit: FieldFit): boolean {
    const [last = glimpse] = this.glimpses.slice(-1);
    // The fit's own offset may have soaked up the steel that it began beside.
    const offset = this.expected.offset ?? fit.offset;
    const now = withoutOffset(glimpse, offset);
    const before = withoutOffset(last, offset);
    return (
      !this.isEarthLike(now, fit) && lengthOf(minus(now, before)) < FIELD_NOISE
    );
  }

  private isDispute(glimpse: Glimpse, fit: FieldFit): boolean {
    const field = withoutOffset(glimpse, fit.offset);
    const angle = Math.atan2(field.y, field.x) - northAt(fit, glimpse.time);
    return (
      this.isEarthLike(field, fit) && Math.cos(angle) < Math.cos(DISPUTE_ANGLE)
    );
  }

  /** In strength and dip, whichever way it points. */
  private isEarthLike({ x, y, z }: Vector, fit: FieldFit): boolean {
    const level = Math.hypot(x, y) - this.expected.horizontal;
    return Math.hypot(level, z - fit.vertical) < 3 * FIELD_NOISE;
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

  /**
   * A visitor who does as the hint says need not wait for the past to be
   * outvoted. Stepping clear takes a moment, and turning a circle longer.
   */
  private startAfreshIfClear(fit: FieldFit): void {
    if (accuracyOf(fit.error) > DOUBT_ABOVE) {
      this.tryLatest(2 * RIVAL_GLIMPSES, null);
      this.tryLatest(RIVAL_GLIMPSES, this.expected.offset);
    }
  }

  private tryLatest(count: number, offset: Vector | null): void {
    const latest = this.glimpses.slice(-count);
    const fresh = this.fitAfresh(latest, offset);
    if (accuracyOf(fresh.error) < TRUST_BELOW) {
      this.glimpses = latest;
      this.fit = fresh;
    }
  }

  private fitAfresh(glimpses: Glimpse[], offset: Vector | null): FieldFit {
    const { expected } = this;
    const guess = firstGuess(glimpses, { ...expected, offset });
    return refine(refine(guess, glimpses, expected), glimpses, expected);
  }
}
