import { action } from 'mobx';
import { metresBetween, turnBetween, wrap360, type Fix } from '../domain/geo';
import { earthFieldAt } from '../domain/heading/earthField';
import {
  HeadingEstimator,
  type CalibrationHint,
} from '../domain/heading/HeadingEstimator';
import type { MotionSample, SystemHeading } from '../domain/heading/samples';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';
import type { PositionStore } from './PositionStore';
import { observeStore, runWhile, stopAll } from './support';

/** Milliseconds between headings. The arrow glides from each to the next. */
const READING_INTERVAL = 60;
/** Degrees. Less than this cannot be seen, and is not worth a redraw. */
const SMALLEST_TURN = 0.25;
/** The Earth's field changes by about a quarter of a degree over this far. */
const SAME_FIELD_METRES = 50_000;

interface Locality {
  fix: Fix;
  declination: number;
  estimator: HeadingEstimator;
}

/** Which way the phone faces. The sensors run only while it is held. */
export class HeadingStore {
  /** Clockwise from true north. Null until there is a fix to give declination. */
  degrees: number | null = null;
  hint: CalibrationHint | null = null;
  hasCompass = true;
  private holders = 0;
  private stopRunning: Unsubscribe | null = null;
  /** Outlives a hold, so that what Nearby learnt carries over into Compass. */
  private locality: Locality | null = null;

  constructor(
    private readonly services: Services,
    private readonly position: PositionStore,
  ) {
    observeStore(this);
  }

  get isKnown(): boolean {
    return this.degrees !== null;
  }

  /** Keeps the sensors on, for as long as location is allowed, until released. */
  hold(): Unsubscribe {
    this.holders += 1;
    this.stopRunning ??= runWhile(
      () => this.position.allowed && this.hasCompass,
      this.watch,
    );
    return action(() => {
      this.holders -= 1;
      if (this.holders === 0) {
        this.stopRunning?.();
        this.stopRunning = null;
        // A sensor that failed once is given another chance.
        this.hasCompass = true;
      }
    });
  }

  private watch(): Unsubscribe {
    let system: SystemHeading | null = null;
    let locality: Locality | null = null;
    let readAt = -Infinity;
    // This runs 150 times a second, so it stays out of MobX between readings.
    const onSample = (sample: MotionSample): void => {
      locality ??= this.localityOfFix();
      locality?.estimator.add(sample);
      const isDue = Math.abs(sample.time - readAt) >= READING_INTERVAL;
      if (locality && isDue && sample.sensor === 'magnetometer') {
        readAt = sample.time;
        this.publish(locality, system);
        locality = this.localityOfFix();
      }
    };
    return stopAll(
      this.services.sensors.watch({
        onSample,
        onSystemHeading: (heading) => (system = heading),
        onAbsent: action((sensor) => {
          this.hasCompass &&= sensor !== 'magnetometer';
        }),
      }),
      action(() => {
        this.degrees = null;
        this.hint = null;
      }),
    );
  }

  private localityOfFix(): Locality | null {
    const { fix } = this.position;
    const known = this.locality;
    if (fix && !(known && metresBetween(known.fix, fix) < SAME_FIELD_METRES)) {
      const earth = earthFieldAt(fix, fix.time);
      const { fieldIsRaw } = this.services.sensors;
      const estimator = new HeadingEstimator(earth, fieldIsRaw);
      this.locality = { fix, declination: earth.declination, estimator };
    }
    return this.locality;
  }

  private publish(locality: Locality, system: SystemHeading | null): void {
    const reading = locality.estimator.read(system);
    if (reading && !reading.isProvisional) {
      const degrees = wrap360(reading.magnetic + locality.declination);
      const shown = this.degrees;
      if (
        shown === null ||
        Math.abs(turnBetween(shown, degrees)) >= SMALLEST_TURN
      ) {
        this.degrees = degrees;
      }
      this.hint = reading.hint;
    }
  }
}
