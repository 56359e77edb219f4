import { RADIANS_PER_DEGREE, turnBetween } from '../../src/domain/geo';
import { earthFieldAt } from '../../src/domain/heading/earthField';
import { HeadingEstimator } from '../../src/domain/heading/HeadingEstimator';
import type { SystemHeading } from '../../src/domain/heading/samples';

// The physics here uses matrices of its own, so that a wrong sign in the
// estimator's vector code cannot cancel itself out.

type Triple = number[];
type OverTime<T> = (seconds: number) => T;

const SHOW_DAY = Date.UTC(2027, 8, 21);
export const RIVERINA = earthFieldAt({ lat: -35.1, lng: 147 }, SHOW_DAY);

export const ANDROID = { raw: false, offset: [1, -1, 1], bias: [0, 0, 0.2] };
export const IPHONE = {
  raw: true,
  offset: [103, 290, 63],
  bias: [5.6, -1.3, 0.6],
};

export interface Walk {
  seconds: number;
  /** Degrees, like `pitch` (top edge up) and `roll` (right edge down). */
  heading: OverTime<number>;
  pitch?: OverTime<number>;
  roll?: OverTime<number>;
  phone?: typeof ANDROID;
  earth?: typeof RIVERINA;
  standing?: boolean;
  gyroscope?: boolean;
  /** Multiplies what the gyroscope reads. */
  gyroGain?: OverTime<number>;
  /** µT east, north and up. */
  steel?: OverTime<Triple>;
  /** µT in the phone's axes. */
  magnet?: OverTime<Triple>;
  system?: OverTime<SystemHeading>;
  /** Seconds until the next reading. */
  interval?: (seconds: number, random: number) => number;
  /** Milliseconds added to the timestamps. */
  clockShift?: OverTime<number>;
}

const dot = (a: Triple, b: Triple) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const sum = (...all: Triple[]) =>
  [0, 1, 2].map((axis) => all.reduce((total, it) => total + it[axis], 0));
const sin = (degrees: number) => Math.sin(degrees * RADIANS_PER_DEGREE);
const cos = (degrees: number) => Math.cos(degrees * RADIANS_PER_DEGREE);
const none = () => [0, 0, 0];

/** The phone's x, y and z axes, each as east, north and up. */
function axesOf(heading: number, pitch: number, roll: number) {
  const right = [cos(heading), -sin(heading), 0];
  const ahead = (angle: number) => [
    sin(heading) * cos(angle),
    cos(heading) * cos(angle),
    sin(angle),
  ];
  const screen = ahead(pitch + 90);
  return [
    right.map((it, i) => it * cos(roll) - screen[i] * sin(roll)),
    ahead(pitch),
    right.map((it, i) => it * sin(roll) + screen[i] * cos(roll)),
  ];
}

/** Eases from 0 to 1 between two times. */
export function ramp(seconds: number, from: number, to: number) {
  const share = Math.min(1, Math.max(0, (seconds - from) / (to - from)));
  return (1 - cos(180 * share)) / 2;
}

/** One full circle in the first seven seconds. */
export const turnOnce = (seconds: number) => 70 + 360 * ramp(seconds, 1, 7);

/** The field of a machine that is passed at `when`, fading as a dipole's. */
export function machine(when: number, field: Triple): OverTime<Triple> {
  return (seconds) =>
    field.map((it) => it / (1 + ((seconds - when) / 2) ** 2) ** 1.5);
}

export function simulate(walk: Walk) {
  const { phone = ANDROID, earth = RIVERINA, gyroscope = true } = walk;
  const { steel = none, magnet = none, interval = () => 0.02 } = walk;
  const gait = walk.standing ? 0 : 1;
  const facing = (t: number) => walk.heading(t) + 3 * gait * sin(324 * t);
  const poseAt = (t: number) =>
    axesOf(
      facing(t),
      (walk.pitch?.(t) ?? 15) + 2 * gait * sin(648 * t),
      walk.roll?.(t) ?? 0,
    );
  let seed = 1;
  const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647;
  const noise = (size: number) => none().map(() => size * (2 * random() - 1));
  const { strength, dip } = earth;
  const earthField = [0, strength * cos(dip), -strength * sin(dip)];
  const bias = phone.bias.map((it) => it * RADIANS_PER_DEGREE);

  const estimator = new HeadingEstimator(earth, phone.raw);
  const moments = [];
  for (let t = 0; t < walk.seconds; t += interval(t, random())) {
    const time = SHOW_DAY + t * 1000 + (walk.clockShift?.(t) ?? 0);
    const feed = (sensor, [x, y, z]: Triple) =>
      estimator.add({ sensor, x, y, z, time });
    const [pose, next] = [poseAt(t), poseAt(t + 1e-4)];
    const felt = (world: Triple) => pose.map((axis) => dot(axis, world));
    const jolt = [0.6 * sin(324 * t), cos(648 * t), 2 * sin(648 * t)];
    const rate = [0, 1, 2].map(
      (axis) => dot(next[(axis + 1) % 3], pose[(axis + 2) % 3]) / 1e-4,
    );
    const force = sum([0, 0, 9.81], walk.standing ? none() : jolt);
    const outside = felt(sum(earthField, steel(t)));
    feed('accelerometer', sum(felt(force), noise(0.05)));
    if (gyroscope) {
      const gain = walk.gyroGain?.(t) ?? 1;
      feed(
        'gyroscope',
        sum(rate, bias, noise(0.005)).map((it) => it * gain),
      );
    }
    feed('magnetometer', sum(outside, phone.offset, magnet(t), noise(1)));
    const { magnetic, hint } = estimator.read(walk.system?.(t))!;
    moments.push({
      t,
      hint,
      error: Math.abs(turnBetween(facing(t), magnetic)),
    });
  }

  /** Sums up the part of the walk between two times. */
  return (from = 0, to = Infinity) => {
    const part = moments.filter(({ t }) => t >= from && t < to);
    const worstOf = (some: typeof part) =>
      some.reduce((worst, it) => Math.max(worst, it.error), 0);
    return {
      worst: worstOf(part),
      worstUnhinted: worstOf(part.filter((it) => !it.hint)),
      hints: [...new Set(part.map((it) => it.hint))],
    };
  };
}
