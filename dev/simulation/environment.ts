import type {StoreApi} from 'zustand/vanilla';
import type {Pose} from './pose';

export const GPS_STATES = ['tracking', 'no-signal', 'disabled'] as const;

/** How the simulated phone is held, and what surrounds it. */
export interface Environment extends Pose {
  /** From 0, at rest on a table, to 1, swaying in a hand. */
  handMovement: number;
  /** Peak acceleration of the surface. */
  vibrationMps2: number;
  vibrationHz: number;
  /** Added to the strength of the Earth's field. */
  metalUT: number;
  magnetometerAccuracy: number;
  altitudeM: number;
  lightLux: number;
  isProximityNear: boolean;
  gpsState: (typeof GPS_STATES)[number];
  /** False stalls all six sensors. */
  areSensorsReporting: boolean;
}

export type EnvironmentStore = StoreApi<Environment>;

export const DEFAULT_ENVIRONMENT: Environment = {
  headingDeg: 38,
  pitchDeg: -1.5,
  rollDeg: -2,
  handMovement: 0.1,
  vibrationMps2: 0.4,
  vibrationHz: 23.4,
  metalUT: 0,
  magnetometerAccuracy: 3,
  altitudeM: 2968,
  lightLux: 320,
  isProximityNear: false,
  gpsState: 'tracking',
  areSensorsReporting: true,
};
