import {
  getCrossingDistance,
  getScrolledPoint,
  type ScrollTrack,
} from './scrollTrack';
import type {TextLayout, TextRun} from './text/layoutText';
import type {Point} from './viewport';

/** Runs that move together, as the children of one animated view. */
export interface RunGroup {
  key: string;
  wavePhaseIndex: number;
  /** The track's distance at which the points of `members` apply untranslated. */
  originDistance: number;
  members: (Point & {key: string; run: TextRun})[];
}

const STEP_VIEWPORTS = 1 / 3;
/** The current step and one more, which covers a late React commit. */
const MOUNTED_STEP_COUNT = 2;
/** How far a run's glow and bloom extend beyond it. */
const OVERHANG_EM = 1.2;
/**
 * Native transforms are 32-bit floats. A new origin at this interval keeps the
 * coordinates small, so that scrolling is still smooth after hours.
 */
const ORIGIN_INTERVAL = 8192;

/** Returns the distance after which the set of mounted runs changes. */
export function getStepLength(track: ScrollTrack): number {
  return track.viewportLength * STEP_VIEWPORTS;
}

function listMountedCopies(
  run: TextRun,
  fontSize: number,
  track: ScrollTrack,
  stepIndex: number,
): number[] {
  if (track.pointsPerMs === 0) {
    return [0];
  }
  const runLength = run.width * Math.abs(track.direction.x);
  const margin =
    (track.viewportLength + runLength) / 2 + fontSize * OVERHANG_EM;
  const stepLength = getStepLength(track);
  const start = stepIndex * stepLength - getCrossingDistance(track, run, 0);
  const end = start + MOUNTED_STEP_COUNT * stepLength;
  const firstIndex = Math.ceil((start - margin) / track.loopLength);
  const lastIndex = Math.floor((end + margin) / track.loopLength);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => firstIndex + index,
  );
}

/** Returns the runs that are in or near the viewport during step `stepIndex`. */
export function getMountedGroups(
  {runs, fontSize}: TextLayout,
  track: ScrollTrack,
  stepIndex: number,
): RunGroup[] {
  const groups = new Map<string, RunGroup>();
  runs.forEach((run, runIndex) => {
    const {wavePhaseIndex} = run;
    listMountedCopies(run, fontSize, track, stepIndex).forEach(copyIndex => {
      const crossingDistance = getCrossingDistance(track, run, copyIndex);
      const originDistance =
        Math.round(crossingDistance / ORIGIN_INTERVAL) * ORIGIN_INTERVAL;
      const key = `${originDistance}:${wavePhaseIndex}`;
      const members = groups.get(key)?.members ?? [];
      members.push({
        key: `${copyIndex}:${runIndex}`,
        run,
        ...getScrolledPoint(track, run, copyIndex, originDistance),
      });
      groups.set(key, {key, wavePhaseIndex, originDistance, members});
    });
  });
  return [...groups.values()];
}
