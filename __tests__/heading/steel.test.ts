import {
  ANDROID,
  IPHONE,
  machine,
  ramp,
  simulate,
  turnOnce,
} from './simulatedWalk';

/** Pulls a plain compass 42° round. */
const TRACTOR = [30, 10, 15];
const tractor = (share: number) => TRACTOR.map((it) => it * share);

describe.each([
  ['an Android phone', ANDROID],
  ['an iPhone', IPHONE],
])('among machinery, %s', (_, phone) => {
  const row = [20, 28, 37, 45, 51, 60, 70, 78].map((when, i) =>
    machine(when, [
      40 * Math.sin(2.1 * i + 1),
      40 * Math.cos(1.3 * i),
      30 * Math.sin(i),
    ]),
  );
  const steel = (t: number) =>
    row.map((it) => it(t)).reduce((a, b) => a.map((it, axis) => it + b[axis]));

  it('holds its heading down a row that spins a plain compass', () => {
    const walk = { seconds: 90, heading: turnOnce, steel };
    expect(simulate({ ...walk, gyroscope: false })(8).worst).toBeGreaterThan(
      90,
    );
    expect(simulate({ ...walk, phone })(8).worst).toBeLessThan(15);
  });

  it('coasts beside a tractor, then says to step away before it is far out', () => {
    const result = simulate({
      phone,
      seconds: 200,
      heading: turnOnce,
      steel: (t) => tractor(ramp(t, 30, 33)),
    });
    expect(result(8, 55).hints).toEqual([null]);
    expect(result(8, 55).worst).toBeLessThan(15);
    expect(result(8).worstUnhinted).toBeLessThan(30);
    expect(result(150).hints).toEqual(['stepAway']);
  });

  it('is not made sure by turning round and round beside a tractor', () => {
    const result = simulate({
      phone,
      seconds: 60,
      heading: (t) => 40 * t,
      steel: () => TRACTOR,
    });
    expect(result(3).hints).not.toContain(null);
    expect(result(10).hints).toEqual(['stepAway']);
  });

  it('recovers once the visitor steps away and turns', () => {
    const result = simulate({
      phone,
      seconds: 50,
      heading: (t) => turnOnce(t - 24),
      steel: (t) => tractor(1 - ramp(t, 20, 23)),
    });
    expect(result().worstUnhinted).toBeLessThan(30);
    expect(result(38).hints).toEqual([null]);
    expect(result(38).worst).toBeLessThan(10);
  });

  it('doubts itself, then recovers, when the gyroscope misses a turn', () => {
    const result = simulate({
      phone,
      seconds: 90,
      heading: (t) => turnOnce(t) + 90 * ramp(t, 20, 21),
      gyroGain: (t) => (t > 20 && t < 21 ? 0 : 1),
    });
    expect(result(24).worstUnhinted).toBeLessThan(30);
    expect(result(80).hints).toEqual([null]);
    expect(result(80).worst).toBeLessThan(10);
  });
});

it('drops the hint within seconds of a calibrated phone stepping clear', () => {
  const steel = (t: number) => tractor(1 - ramp(t, 60, 62));
  const result = simulate({ seconds: 80, heading: () => 70, steel });
  expect(result(0, 60).hints).toEqual(['stepAway']);
  expect(result(66).hints).toEqual([null]);
  expect(result(66).worst).toBeLessThan(8);
});

describe.each([true, false])(
  'with 100 µT added to x (gyroscope: %s)',
  (gyroscope) => {
    const headings = [0, 45, 90, 135, 180, 225, 270, 315];

    it.each(headings)(
      'never shows a confident wrong arrow, facing %i°',
      (start) => {
        [0, 10].forEach((from) => {
          const result = simulate({
            gyroscope,
            seconds: 40,
            heading: (t) => start + 360 * ramp(t, 20, 30),
            magnet: (t) => [t >= from ? 100 : 0, 0, 0],
          });
          // A plain compass needs a moment to see that the field has grown.
          expect(result(from && from + 0.2).worstUnhinted).toBeLessThan(30);
        });
      },
    );
  },
);

it('learns a magnet on a calibrated phone in one turn', () => {
  const result = simulate({
    seconds: 30,
    heading: (t) => turnOnce(t - 10),
    magnet: () => [100, 0, 0],
  });
  expect(result(0, 11).hints).toEqual(['stepAway']);
  expect(result(18).hints).toEqual([null]);
  expect(result(18).worst).toBeLessThan(5);
});
