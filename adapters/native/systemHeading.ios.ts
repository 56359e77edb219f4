import CompassHeading from 'react-native-compass-heading';
import type { SystemHeading } from '../../src/domain/heading/samples';
import { sharedWatch } from './sharedWatch';

const DEGREES_BETWEEN_REPORTS = 1;

interface Reading {
  heading: number;
  accuracy: number;
}

/** Shared, because the library keeps only its latest listener. */
export const watchSystemHeading = sharedWatch<SystemHeading>((listener) => {
  CompassHeading.start(
    DEGREES_BETWEEN_REPORTS,
    ({ heading, accuracy }: Reading) => {
      // A negative accuracy is how iOS marks a heading as invalid.
      if (accuracy >= 0) {
        listener({ magnetic: heading, accuracy });
      }
    },
  );
  return () => CompassHeading.stop();
});
