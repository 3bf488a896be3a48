import {MINUTE_MS, SECOND_MS} from '../../time';
import {createBeatGridEstimator, type BeatGrid} from './beatGrid';
import {
  createOnsetDetector,
  ONSET_DELAY_FRAMES,
  ONSET_HOP_SIZE,
} from './onsetDetector';

const DEFAULT_SENSITIVITY = 0.5;
/** Beats are reported this early, so that chunks up to this long delay none. */
const LOOKAHEAD_MS = 120;
/** The same beat is not reported twice when the grid moves. */
const MIN_INTERVAL_BEATS = 0.6;

interface BeatTrackerOptions {
  sampleRateHz: number;
  /** Beats are predicted this much earlier, to cancel the microphone's delay. */
  inputLatencyMs: number;
  /** Called during `addSamples`. The beat is audible `delayMs` later. */
  onBeat(delayMs: number): void;
}

/** Predicts the beats of music from PCM chunks of any size and level. */
export function createBeatTracker({
  sampleRateHz,
  inputLatencyMs,
  onBeat,
}: BeatTrackerOptions) {
  const frameRateHz = sampleRateHz / ONSET_HOP_SIZE;
  const frameMs = SECOND_MS / frameRateHz;
  const leadFrames = ONSET_DELAY_FRAMES + inputLatencyMs / frameMs;
  const updateGrid = createBeatGridEstimator(frameRateHz);
  let sensitivity = DEFAULT_SENSITIVITY;
  let grid: BeatGrid | null = null;
  let sampleCount = 0;
  let frameCount = 0;
  let reportedFrame = -Infinity;

  function reportDueBeat({beatFrame, periodFrames}: BeatGrid) {
    const originFrame = beatFrame - leadFrames;
    const earliestFrame = Math.max(
      frameCount,
      reportedFrame + MIN_INTERVAL_BEATS * periodFrames,
    );
    const dueFrame =
      originFrame +
      Math.ceil((earliestFrame - originFrame) / periodFrames) * periodFrames;
    if ((dueFrame - frameCount) * frameMs <= LOOKAHEAD_MS) {
      reportedFrame = dueFrame;
      onBeat(Math.max(0, (dueFrame - sampleCount / ONSET_HOP_SIZE) * frameMs));
    }
  }

  const detectOnsets = createOnsetDetector(frame => {
    frameCount += 1;
    grid = updateGrid(frame, frameCount, sensitivity);
    if (grid !== null) {
      reportDueBeat(grid);
    }
  });

  return {
    addSamples(samples: Int16Array) {
      sampleCount += samples.length;
      detectOnsets(samples);
    },

    /** From 0, which follows only a clear beat, to 1, which follows a faint one. */
    setSensitivity(value: number) {
      sensitivity = value;
    },

    /** Returns null until the tracker has locked on to a beat. */
    getTempoBpm: () => grid && MINUTE_MS / (grid.periodFrames * frameMs),
  };
}
