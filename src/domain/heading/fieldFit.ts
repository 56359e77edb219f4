import { RADIANS_PER_DEGREE } from '../geo';
import type { FieldParts } from './earthField';
import { withoutOffset, type Glimpse } from './glimpse';
import { LeastSquares } from './LeastSquares';
import { dot, minus, plus, type Vector } from './vector';

/** µT by which a clean field, or a good calibration, is still out. */
export const FIELD_NOISE = 3;
/** µT by which a roof or a reinforced floor shifts the vertical field. */
const VERTICAL_SPREAD = 6;
/** µT: the size of a phone's own field, before anything is known of it. */
const OFFSET_SPREAD = 1000;
/** Radians a second by which a gyroscope usually drifts. */
const DRIFT_SPREAD = 0.5 * RADIANS_PER_DEGREE;
/** Seconds for which that drift stays the same. Older glimpses fade. */
const MEMORY = 60;

/** One explanation of what the magnetometer has been reading. */
export interface FieldModel {
  /** The phone's own field, in its own axes. */
  offset: Vector;
  /** The upward field here. */
  vertical: number;
  /** Radians from the gyro frame's datum, leftwards, to north at `time`. */
  north: number;
  time: number;
  /** Radians a second by which `north` moves as the gyro frame drifts. */
  drift: number;
}

export interface FieldFit extends FieldModel {
  /** The standard error of `north`. */
  error: number;
  /** How far the newest glimpse is trusted, from 0 to 1. */
  trust: number;
  /** Of two fits to the same glimpses, the one that costs less is likelier. */
  cost: number;
}

/** What is known before looking. `offset` is null for an uncalibrated phone. */
export interface Expected extends FieldParts {
  offset: Vector | null;
}

export function northAt(model: FieldModel, time: number): number {
  return model.north + model.drift * (time - model.time);
}

/** Grows while the magnetometer is silent and the gyroscope carries on alone. */
export function errorAt(fit: FieldFit, time: number): number {
  return Math.hypot(fit.error, DRIFT_SPREAD * (time - fit.time));
}

/**
 * Trusts a glimpse less as the model fails to explain it, and as that failure
 * changes, which is the mark of walking past steel. Steel's reach has no edge,
 * so the neighbours of a bad glimpse are doubted with it.
 */
function trustIn(misfits: readonly Vector[]): number[] {
  const last = misfits.length - 1;
  const trust = misfits.map((misfit, i) => {
    const change = minus(misfits[i < last ? i + 1 : i], misfits[i && i - 1]);
    const unexplained = dot(misfit, misfit) + dot(change, change);
    return 1 / (1 + unexplained / (FIELD_NOISE * FIELD_NOISE));
  });
  for (let i = 1; i <= last; i++) {
    trust[i] = Math.min(trust[i], 3 * trust[i - 1]);
    trust[last - i] = Math.min(trust[last - i], 3 * trust[last - i + 1]);
  }
  return trust;
}

/**
 * The weight and cost of an expectation that is usually good to within `spread`
 * but now and then plain wrong (Student's t), so that it yields to evidence.
 */
function yielding(
  spread: number,
  squaredMiss: number,
): { weight: number; cost: number } {
  const variance = spread ** 2 + squaredMiss / 2;
  return { weight: 1 / variance, cost: 2 * Math.log(variance) };
}

// The unknowns of each equation below are the changes to the offset's x, y and
// z, the vertical field, the drift and north.

/** `stretch` is the share by which the level field is too strong, on average. */
function addGlimpses(
  system: LeastSquares,
  model: FieldModel,
  glimpses: readonly Glimpse[],
  horizontal: number,
): { cost: number; trust: number; stretch: number } {
  const earths = glimpses.map(({ time }) => {
    const north = northAt(model, time);
    const x = horizontal * Math.cos(north);
    return { x, y: horizontal * Math.sin(north), z: model.vertical };
  });
  const misfits = glimpses.map((glimpse, i) =>
    minus(withoutOffset(glimpse, model.offset), earths[i]),
  );
  const trusts = trustIn(misfits);
  let [cost, stretches, weights] = [0, 0, 0];
  glimpses.forEach(({ datum: d, left: l, up: u, time }, i) => {
    const { x, y } = earths[i];
    const misfit = misfits[i];
    const when = time - model.time;
    const freshness = Math.exp(when / MEMORY);
    const weight = (freshness * trusts[i]) / (FIELD_NOISE * FIELD_NOISE);
    system.add([d.x, d.y, d.z, 0, -y * when, -y, misfit.x], weight);
    system.add([l.x, l.y, l.z, 0, x * when, x, misfit.y], weight);
    system.add([u.x, u.y, u.z, 1, 0, 0, misfit.z], weight);
    cost -= freshness * Math.log(trusts[i]);
    stretches += (weight * (misfit.x * x + misfit.y * y)) / (x * x + y * y);
    weights += weight;
  });
  const trust = trusts[trusts.length - 1];
  return { cost, trust, stretch: stretches / weights };
}

/** Returns their cost. */
function addExpectations(
  system: LeastSquares,
  model: FieldModel,
  expected: Expected,
): number {
  const miss = minus(expected.offset ?? model.offset, model.offset);
  const spread = expected.offset ? FIELD_NOISE : OFFSET_SPREAD;
  const offset = yielding(spread, dot(miss, miss));
  const drift = yielding(DRIFT_SPREAD, model.drift ** 2);
  const verticalMiss = expected.vertical - model.vertical;
  system.add([1, 0, 0, 0, 0, 0, miss.x], offset.weight);
  system.add([0, 1, 0, 0, 0, 0, miss.y], offset.weight);
  system.add([0, 0, 1, 0, 0, 0, miss.z], offset.weight);
  system.add([0, 0, 0, 1, 0, 0, verticalMiss], 1 / VERTICAL_SPREAD ** 2);
  system.add([0, 0, 0, 0, 1, 0, -model.drift], drift.weight);
  // Keeps a step to about a radian while nothing yet says where north is.
  system.add([0, 0, 0, 0, 0, 1, 0], 1);
  return offset.cost + drift.cost + (verticalMiss / VERTICAL_SPREAD) ** 2;
}

/** One step of reweighted least squares from `start` towards the glimpses. */
export function refine(
  start: FieldModel,
  glimpses: readonly Glimpse[],
  expected: Expected,
): FieldFit {
  const { time } = glimpses[glimpses.length - 1];
  const model = { ...start, north: northAt(start, time), time };
  const system = new LeastSquares(6);
  const seen = addGlimpses(system, model, glimpses, expected.horizontal);
  const cost = seen.cost + addExpectations(system, model, expected);
  const { values, lastVariance } = system.solve();
  const [x, y, z, vertical, drift, north] = values;
  return {
    offset: plus(model.offset, { x, y, z }),
    vertical: model.vertical + vertical,
    drift: model.drift + drift,
    north: model.north + north,
    time,
    // A steady stray field across north cannot be seen. It is taken to be as
    // large as the one along north, which can.
    error: Math.sqrt(lastVariance + seen.stretch ** 2),
    trust: seen.trust,
    cost,
  };
}
