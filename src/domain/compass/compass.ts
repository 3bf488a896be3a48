import type {SensorReading} from '../../ports/SensorPort';
import {computeHeadingDeg} from '../sensors/orientation';
import {createCompensatedLowPassFilter} from './compensatedLowPass';
import {createGyroscopeHistory} from './gyroscopeHistory';

export const LOW_PASS_ALPHA = 0.15;
/** Android's SENSOR_STATUS_ACCURACY_MEDIUM. */
const MIN_RELIABLE_ACCURACY = 2;

/** Covers the Earth's field anywhere on the surface, which is 22 to 67 µT. */
const GLOBAL_FIELD_RANGE = {centerUT: 45, toleranceUT: 27};
/** The tolerance around a field that is known for the location. */
const LOCAL_TOLERANCE_UT = 15;
const HYSTERESIS_UT = 2;

export type FieldQuality = 'good' | 'uncalibrated' | 'disturbed';

export interface CompassReading {
  /** Null while the field is unknown or vertical. */
  magneticHeadingDeg: number | null;
  fieldUT: number | null;
  fieldQuality: FieldQuality;
}

const UNCALIBRATED_READING: CompassReading = {
  magneticHeadingDeg: null,
  fieldUT: null,
  fieldQuality: 'uncalibrated',
};

/** Smooths the vectors, never the angle, which would turn the long way at north. */
export function createCompass() {
  const gyroscope = createGyroscopeHistory();
  const gravityFilter = createCompensatedLowPassFilter(
    LOW_PASS_ALPHA,
    gyroscope,
  );
  const fieldFilter = createCompensatedLowPassFilter(LOW_PASS_ALPHA, gyroscope);
  let isCalibrated = true;
  let isImplausible = false;

  return {
    addAccelerometerReadings: gravityFilter.addReadings,

    /** Optional: these readings only remove the filters' lag during a turn. */
    addGyroscopeReadings: gyroscope.addReadings,

    /** `expectedFieldUT` is the Earth's field at the location, if that is known. */
    addMagnetometerReadings(
      readings: readonly SensorReading[],
      expectedFieldUT?: number,
    ) {
      fieldFilter.addReadings(readings);
      const {accuracy} = readings[readings.length - 1];
      isCalibrated = accuracy === null || accuracy >= MIN_RELIABLE_ACCURACY;

      const field = fieldFilter.getOutput();
      const {centerUT, toleranceUT} =
        expectedFieldUT === undefined
          ? GLOBAL_FIELD_RANGE
          : {centerUT: expectedFieldUT, toleranceUT: LOCAL_TOLERANCE_UT};
      const limitUT = isImplausible ? toleranceUT - HYSTERESIS_UT : toleranceUT;
      isImplausible =
        field !== null && Math.abs(field.magnitude - centerUT) > limitUT;
    },

    getReading(): CompassReading | null {
      const gravity = gravityFilter.getOutput();
      const field = fieldFilter.getOutput();
      if (gravity === null || field === null) {
        // iOS reports an all-zero field until it is calibrated.
        return isCalibrated ? null : UNCALIBRATED_READING;
      }
      const magneticHeadingDeg = computeHeadingDeg(
        gravity.vector,
        field.vector,
      );
      const calibratedQuality =
        isImplausible || magneticHeadingDeg === null ? 'disturbed' : 'good';
      return {
        magneticHeadingDeg,
        fieldUT: field.magnitude,
        fieldQuality: isCalibrated ? calibratedQuality : 'uncalibrated',
      };
    },
  };
}
