import fc from 'fast-check';
import { earthFieldAt } from '../../src/domain/heading/earthField';
import { HeadingEstimator } from '../../src/domain/heading/HeadingEstimator';
import {
  ANDROID,
  IPHONE,
  ramp,
  RIVERINA,
  simulate,
  turnOnce,
} from './simulatedWalk';

const PHONES = [
  ['an Android phone', ANDROID],
  ['an iPhone', IPHONE],
] as const;

describe('the Earth’s field', () => {
  it('points up and east of north in the Riverina', () => {
    expect(RIVERINA.declination).toBeCloseTo(11.75, 1);
    expect(RIVERINA.dip).toBeCloseTo(-66.1, 1);
    expect(RIVERINA.strength).toBeCloseTo(58.27, 1);
  });

  it.each([1970, 2099])('is still close when the clock says %i', (year) => {
    const field = earthFieldAt({ lat: -35.1, lng: 147 }, Date.UTC(year, 0));
    expect(field.declination).toBeCloseTo(11.75, 0);
  });
});

describe.each(PHONES)('after one turn, %s', (_, phone) => {
  const walk = { phone, heading: turnOnce, seconds: 40 };
  const expectSound = (part, within: number) => {
    expect(part.hints).toEqual([null]);
    expect(part.worst).toBeLessThan(within);
  };

  it('holds a straight walk of five minutes', () => {
    expectSound(simulate({ ...walk, seconds: 300 })(8), 10);
  });

  it('holds while standing still for five minutes', () => {
    expectSound(simulate({ ...walk, seconds: 300, standing: true })(8), 12);
  });

  it.each([45, 70, 90, 105])('can be raised to %i°', (degrees) => {
    const pitch = (t: number) => 15 + (degrees - 15) * ramp(t, 20, 22);
    expectSound(simulate({ ...walk, pitch })(8), 8);
  });

  it('can be held steeply and askew from the start', () => {
    expectSound(simulate({ ...walk, pitch: () => 55, roll: () => 8 })(10), 10);
  });

  it.each([
    ['Hobart', -42.9, 147.3],
    ['Darwin', -12.5, 130.8],
    ['Dowerin', -31.2, 117],
    ['Grenoble', 45.2, 5.7],
  ])('works in the field of %s', (_name, lat, lng) => {
    const earth = earthFieldAt({ lat, lng }, Date.UTC(2027, 8));
    expectSound(simulate({ ...walk, earth })(8), 8);
  });

  const weaving = (t: number) => turnOnce(t) + 40 * Math.sin(t / 2);

  it('integrates uneven timestamps', () => {
    const interval = (_t: number, random: number) => 0.005 + 0.1 * random;
    expectSound(simulate({ ...walk, heading: weaving, interval })(8), 8);
  });

  it('picks up at once after turning during a gap', () => {
    const result = simulate({
      ...walk,
      standing: true,
      heading: (t) => turnOnce(t) + 120 * ramp(t, 20.5, 22),
      interval: (t) => (t > 20 && t < 21 ? 3 : 0.02),
    });
    expectSound(result(20), 10);
  });

  it.each([-3600_000, 3600_000])('survives the clock jumping %i ms', (jump) => {
    const clockShift = (t: number) => (t > 20 ? jump : 0);
    const result = simulate({ ...walk, heading: weaving, clockShift });
    expect(result().worstUnhinted).toBeLessThan(30);
    expectSound(result(32), 10);
  });
});

describe('a calibrated phone', () => {
  it('has a heading from its first readings', () => {
    const result = simulate({ seconds: 3, heading: () => 200, standing: true });
    expect(result().hints).toEqual([null]);
    expect(result().worst).toBeLessThan(6);
  });

  it.each([true, false])(
    'facing east, holds within 5° as its top is raised 30° (gyroscope: %s)',
    (gyroscope) => {
      const result = simulate({
        gyroscope,
        seconds: 6,
        standing: true,
        heading: () => 90,
        pitch: (t) => 30 * ramp(t, 2, 3),
      });
      expect(result(1).worst).toBeLessThan(5);
      expect(result().hints).toEqual([null]);
    },
  );

  it('follows a turn without a gyroscope', () => {
    const heading = (t: number) => 300 + 120 * ramp(t, 4, 6);
    const result = simulate({ seconds: 12, heading, gyroscope: false });
    expect(result(7).worst).toBeLessThan(12);
    expect(result(2).hints).toEqual([null]);
  });

  it('ignores readings that are empty or not numbers', () => {
    const estimator = new HeadingEstimator(RIVERINA, false);
    const feed = (sensor, x, y, z) =>
      estimator.add({ sensor, x, y, z, time: 0 });
    feed('accelerometer', 0, 0, 0);
    feed('magnetometer', 0, 0, 0);
    expect(estimator.read()).toBeNull();
    feed('accelerometer', 0, 0, 9.8);
    feed('gyroscope', NaN, 0, 0);
    feed('magnetometer', -23.6, 0, 53.3);
    feed('magnetometer', Infinity, 0, 0);
    expect(estimator.read()).toEqual({ magnetic: 90, hint: null });
  });

  it('does without a gyroscope that only ever reads zero', () => {
    const heading = (t: number) => 90 * ramp(t, 2, 3);
    const result = simulate({
      seconds: 6,
      heading,
      standing: true,
      gyroGain: () => 0,
    });
    expect(result(4.5).worst).toBeLessThan(5);
  });
});

describe('an iPhone that has not been turned', () => {
  it.each([0.6, 3, -6])(
    'asks for a turn, not fooled by a gyroscope bias of %d°/s',
    (bias) => {
      const phone = { ...IPHONE, bias: [5.6, -1.3, bias] };
      const result = simulate({ phone, seconds: 120, heading: () => 70 });
      expect(result().hints).not.toContain(null);
      expect(result(60).hints).toEqual(['turnAround']);
    },
  );

  it('shows the system’s heading until its own can be trusted', () => {
    const heading = (t: number) => 70 + 120 * ramp(t, 10, 13);
    const system = (t: number) => ({ magnetic: heading(t) + 14, accuracy: 15 });
    const result = simulate({
      phone: IPHONE,
      seconds: 25,
      standing: true,
      heading,
      system,
    });
    expect(result().hints).toEqual([null]);
    expect(result(0, 10).worst).toBeCloseTo(14);
    expect(result(15).worst).toBeLessThan(5);
  });

  it('does not mistake its first turn for machinery', () => {
    fc.assert(
      fc.property(
        fc.nat(359),
        fc.integer({ min: -180, max: 180 }),
        fc.boolean(),
        (start, turn, standing) => {
          const heading = (t: number) => start + turn * ramp(t, 10, 12);
          const system = (t: number) => ({
            magnetic: heading(t),
            accuracy: 15,
          });
          const result = simulate({
            phone: IPHONE,
            seconds: 18,
            standing,
            heading,
            system,
          });
          expect(result().hints).toEqual([null]);
          expect(result().worst).toBeLessThan(20);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });

  it('asks for a turn when the system’s heading is poor too', () => {
    const system = () => ({ magnetic: 100, accuracy: 45 });
    const result = simulate({
      phone: IPHONE,
      seconds: 5,
      heading: () => 70,
      system,
    });
    expect(result().hints).toEqual(['turnAround']);
  });

  it('finds any offset of its own in one turn, and misleads nobody first', () => {
    const triple = (limit: number) =>
      fc.array(fc.integer({ min: -limit, max: limit }), {
        minLength: 3,
        maxLength: 3,
      });
    fc.assert(
      fc.property(
        triple(600),
        triple(2),
        fc.nat(359),
        (offset, bias, start) => {
          const result = simulate({
            phone: { raw: true, offset, bias },
            seconds: 15,
            heading: (t) => start + turnOnce(t - 3),
          });
          expect(result().worstUnhinted).toBeLessThan(30);
          expect(result(11).hints).toEqual([null]);
          expect(result(11).worst).toBeLessThan(10);
        },
      ),
      { seed: 4, numRuns: 40 },
    );
  });
});
