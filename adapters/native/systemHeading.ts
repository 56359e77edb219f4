import type { SystemHeading } from '../../src/domain/heading/samples';
import type { Watch } from './sharedWatch';

/**
 * Android's magnetometer comes calibrated, so the heading library is not linked
 * there, and importing it would throw. iOS has a file of its own.
 */
export const watchSystemHeading: Watch<SystemHeading> = () => () => {};
