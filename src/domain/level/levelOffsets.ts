import type {Tilt} from '../sensors/orientation';
import {isEdgePlacement, type Placement} from './placement';

const EDGE_OFFSET_NAMES = {
  bottomEdge: 'levelBottomEdgeOffset',
  leftEdge: 'levelLeftEdgeOffset',
  topEdge: 'levelTopEdgeOffset',
  rightEdge: 'levelRightEdgeOffset',
} as const;

/** Face down, the same back touches a ceiling, so its offsets apply negated. */
const FLAT_OFFSET_SIGNS = {faceUp: 1, faceDown: -1};

/** The level's fields of the stored calibration, in degrees. */
export type LevelOffsets = Record<
  | 'levelPitchOffset'
  | 'levelRollOffset'
  | (typeof EDGE_OFFSET_NAMES)[keyof typeof EDGE_OFFSET_NAMES],
  number
>;

/** Returns the tilt that reads as zero in `placement`. */
export function getZeroTilt(offsets: LevelOffsets, placement: Placement): Tilt {
  if (isEdgePlacement(placement)) {
    return {pitchDeg: 0, rollDeg: offsets[EDGE_OFFSET_NAMES[placement]]};
  }
  const sign = FLAT_OFFSET_SIGNS[placement];
  return {
    pitchDeg: sign * offsets.levelPitchOffset,
    rollDeg: sign * offsets.levelRollOffset,
  };
}

/** Returns the offsets to store for `zeroTilt` to read as zero in `placement`. */
export function createLevelOffsets(
  zeroTilt: Tilt,
  placement: Placement,
): Partial<LevelOffsets> {
  if (isEdgePlacement(placement)) {
    return {[EDGE_OFFSET_NAMES[placement]]: zeroTilt.rollDeg};
  }
  const sign = FLAT_OFFSET_SIGNS[placement];
  return {
    levelPitchOffset: sign * zeroTilt.pitchDeg,
    levelRollOffset: sign * zeroTilt.rollDeg,
  };
}
