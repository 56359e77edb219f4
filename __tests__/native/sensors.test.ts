import { elapse, emit, iosTest, isIos } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

jest.useFakeTimers();

function setUp() {
  const phone = fakePhone();
  const { sensors } = phone.launch();
  function watch() {
    const heard = { samples: [], headings: [], absent: [] };
    const stop = sensors.watch({
      onSample: (sample) => heard.samples.push(sample),
      onSystemHeading: (heading) => heard.headings.push(heading),
      onAbsent: (sensor) => heard.absent.push(sensor),
    });
    return { ...heard, stop };
  }
  return { hardware: phone.sensors, sensors, watch };
}

test('a phone lying face up reads the same on both platforms', async () => {
  const { hardware, sensors, watch } = setUp();
  const { samples } = watch();
  await elapse();
  hardware.read(
    'accelerometer',
    isIos ? [-0.1, 0.2, -1] : [0.981, -1.961, 9.807],
  );
  hardware.read('gyroscope', [0.1, 0.2, 0.3]);
  hardware.read('magnetometer', [5, 23, 53]);
  const [x, y, z] = [0.981, -1.961, 9.807].map((it) => expect.closeTo(it));
  expect(samples).toEqual([
    { sensor: 'accelerometer', x, y, z, time: 1000 },
    { sensor: 'gyroscope', x: 0.1, y: 0.2, z: 0.3, time: 1000 },
    { sensor: 'magnetometer', x: 5, y: 23, z: 53, time: 1000 },
  ]);
  expect(sensors.fieldIsRaw).toBe(isIos);
});

test('every watch runs at 50 Hz, and loses no sample to jitter', async () => {
  const { hardware, watch } = setUp();
  for (const start of [1000, 2000]) {
    const { samples, stop } = watch();
    await elapse();
    expect(hardware.running.get('gyroscope')).toBe(20);
    for (const time of [0, 19, 40, 59, 80]) {
      hardware.read('gyroscope', [0, 0, 1], start + time);
    }
    expect(samples).toHaveLength(5);
    stop();
  }
});

test('every watch hears of a missing sensor, and the others run', async () => {
  const { hardware, watch } = setUp();
  hardware.absent.add('magnetometer');
  for (let visit = 0; visit < 2; visit++) {
    const { absent, stop } = watch();
    await elapse();
    expect(absent).toEqual(['magnetometer']);
    expect(hardware.running.has('gyroscope')).toBe(true);
    stop();
  }
});

test('the sensors stop with the last watch, without waiting on a timer', async () => {
  const { hardware, watch } = setUp();
  const [first, second] = [watch(), watch()];
  await elapse();
  first.stop();
  expect(hardware.running.size).toBe(isIos ? 4 : 3);
  second.stop();
  expect(hardware.running.size).toBe(0);
});

test('a watch stopped before the sensors have answered leaves none running', async () => {
  const { hardware, watch } = setUp();
  watch().stop();
  await elapse();
  expect(hardware.running.size).toBe(0);
});

test('a watch that follows a brief one hears each sample once', async () => {
  const { hardware, watch } = setUp();
  watch().stop();
  const { samples, stop } = watch();
  await elapse();
  hardware.read('gyroscope', [0, 0, 1]);
  stop();
  expect(samples).toHaveLength(1);
  expect(hardware.running.size).toBe(0);
});

iosTest('every watch hears the system’s valid headings', async () => {
  const { watch } = setUp();
  const watches = [watch(), watch()];
  await elapse();
  emit('HeadingUpdated', { heading: 10, accuracy: -1 });
  emit('HeadingUpdated', { heading: 39, accuracy: 12 });
  for (const { headings } of watches) {
    expect(headings).toEqual([{ magnetic: 39, accuracy: 12 }]);
  }
});
