/** An easy pace over grass, through a crowd. */
const WALKING_METRES_PER_MINUTE = 75;

/** To the nearest 5 m below 1 km, and to 0.1 km from there. */
export function distanceLabel(metres: number): string {
  const rounded = Math.round(metres / 5) * 5;
  return rounded < 1000
    ? `${rounded} m`
    : `${(Math.round(metres / 100) / 10).toFixed(1)} km`;
}

/** Whole minutes, rounded up, to walk a straight-line distance. */
export function walkingMinutes(metres: number): number {
  return Math.ceil(metres / WALKING_METRES_PER_MINUTE);
}
