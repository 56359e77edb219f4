export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO: Vector = { x: 0, y: 0, z: 0 };

/** `a` plus `times` lots of `b`. */
export function plus(a: Vector, b: Vector, times = 1): Vector {
  return { x: a.x + times * b.x, y: a.y + times * b.y, z: a.z + times * b.z };
}

export function minus(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaled(a: Vector, times: number): Vector {
  return { x: a.x * times, y: a.y * times, z: a.z * times };
}

/** The point that is `share` of the way from `a` to `b`. */
export function blend(a: Vector, b: Vector, share: number): Vector {
  return plus(a, minus(b, a), share);
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return {
    x: a.y * b.z - a.z * b.y,
    y: a.z * b.x - a.x * b.z,
    z: a.x * b.y - a.y * b.x,
  };
}

export function lengthOf(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

export function unit(a: Vector): Vector {
  return scaled(a, 1 / lengthOf(a));
}

/** Turns `a` about `turn`, right-handed, by as many radians as `turn` is long. */
export function rotated(a: Vector, turn: Vector): Vector {
  const angle = lengthOf(turn);
  if (angle < Number.EPSILON) {
    return a;
  }
  const sideways = cross(turn, a);
  return plus(
    plus(a, sideways, Math.sin(angle) / angle),
    cross(turn, sideways),
    (1 - Math.cos(angle)) / (angle * angle),
  );
}
