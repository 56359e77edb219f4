import { palettes } from '../../theme/palettes';

const { action, gumDeep, wheatTop } = palettes.light;

/** Two grains that meet on the stalk at height `y`. */
function grains(y: number): string {
  const arc = 'a8.5 8.5 0 0 1';
  return `M47 ${y}${arc} -8.5 -8.5${arc} 8.5 8.5${arc} 8.5 -8.5${arc} -8.5 8.5z`;
}

/**
 * The mark is a headland: the turn round the end of a row, lined up for the
 * next run. Its filled paths lie on a square of `ground`, `size` units wide.
 * The colours are the same in light and dark.
 */
export const MARK = {
  size: 100,
  cornerRadius: 22,
  ground: gumDeep,
  paths: [
    {
      fill: action,
      d:
        'M19.5 79.5V43.5a27.5 27.5 0 0 1 55 0V65h4.6a1.5 1.5 0 0 1 1.3 2.2' +
        'l-9.1 16a1.5 1.5 0 0 1 -2.6 0l-9.1 -16a1.5 1.5 0 0 1 1.3 -2.2h4.6' +
        'V43.5a18.5 18.5 0 0 0 -37 0v36a4.5 4.5 0 0 1 -9 0z',
    },
    {
      fill: wheatTop,
      d:
        'M47 45a7 7 0 0 1 0 -11.5a7 7 0 0 1 0 11.5z' +
        'M45.7 43h2.6V82.7a1.3 1.3 0 0 1 -2.6 0z' +
        [53, 63, 73].map(grains).join(''),
    },
  ],
};
