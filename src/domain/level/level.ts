import type {SensorReading} from '../../ports/SensorPort';
import {convertToRadians} from '../math/angles';
import {createLowPassFilter} from '../sensors/lowPass';
import type {Tilt} from '../sensors/orientation';
import {getZeroTilt, type LevelOffsets} from './levelOffsets';
import {
  computeInclinationDeg,
  computeSurfaceTilt,
  detectPlacement,
  type Placement,
} from './placement';

/** Slower than the compass's filter, so that tenths of a degree hold still. */
const LOW_PASS_ALPHA = 0.1;
const LEVEL_ENTRY_DEG = 0.3;
const LEVEL_EXIT_DEG = 0.5;

export interface LevelReading extends Tilt {
  placement: Placement;
  inclinationDeg: number;
  slopePercent: number;
  isLevel: boolean;
  /** True if a stored offset applies to `placement`. */
  isCalibrated: boolean;
  /** The tilt before the offsets. */
  rawTilt: Tilt;
}

export function createLevel() {
  const gravityFilter = createLowPassFilter(LOW_PASS_ALPHA);
  let reading: LevelReading | null = null;

  return {
    addReadings(readings: readonly SensorReading[], offsets: LevelOffsets) {
      gravityFilter.addReadings(readings);
      const gravity = gravityFilter.getOutput()?.vector;
      if (gravity === undefined) {
        return;
      }
      const placement = detectPlacement(gravity, reading?.placement ?? null);
      const rawTilt = computeSurfaceTilt(gravity, placement);
      const zeroTilt = getZeroTilt(offsets, placement);
      const tilt = {
        pitchDeg: rawTilt.pitchDeg - zeroTilt.pitchDeg,
        rollDeg: rawTilt.rollDeg - zeroTilt.rollDeg,
      };
      const inclinationDeg = computeInclinationDeg(tilt, placement);
      const toleranceDeg = reading?.isLevel ? LEVEL_EXIT_DEG : LEVEL_ENTRY_DEG;

      reading = {
        ...tilt,
        placement,
        inclinationDeg,
        slopePercent: 100 * Math.tan(convertToRadians(inclinationDeg)),
        isLevel: inclinationDeg <= toleranceDeg,
        isCalibrated: zeroTilt.pitchDeg !== 0 || zeroTilt.rollDeg !== 0,
        rawTilt,
      };
    },
    getReading: () => reading,
  };
}
