import {wrapSignedDegrees} from '../../src/domain/math/angles';
import {clamp} from '../../src/domain/math/clamp';
import type {Pose} from './pose';

/** A change of pose takes time, because a gyroscope cannot sample a step. */
const CHANGE_DURATION_SEC = 0.4;
/** Exceeds the age of any sample that is still to be generated. */
const MAX_CHANGE_AGE_SEC = 3;

export interface PoseChange {
  startPose: Pose;
  endPose: Pose;
  startSec: number;
}

/** Appends `change`, and drops the changes that no longer affect a sample. */
export function addPoseChange(changes: PoseChange[], change: PoseChange) {
  return [...changes, change].filter(
    ({startSec}) => change.startSec - startSec < MAX_CHANGE_AGE_SEC,
  );
}

/** Returns how far `angleName` has still to turn at `timeSec`, with cosine easing. */
export function computeRemainingAngleDeg(
  changes: PoseChange[],
  angleName: keyof Pose,
  timeSec: number,
): number {
  return changes.reduce((sumDeg, {startPose, endPose, startSec}) => {
    const angleDeg = wrapSignedDegrees(
      endPose[angleName] - startPose[angleName],
    );
    const progress = clamp((timeSec - startSec) / CHANGE_DURATION_SEC, 0, 1);
    return sumDeg + (angleDeg * (1 + Math.cos(Math.PI * progress))) / 2;
  }, 0);
}
