import {createFrameSplitter} from '../dsp/frameSplitter';
import {createPitchDetector, PITCH_FRAME_SIZE} from './pitchDetector';

const RECENT_FRAME_COUNT = 5;
const MIN_PITCHED_FRAME_COUNT = 2;

/**
 * Detects the pitch every `hopSize` samples and reports the median of the recent
 * frames, so one wrong frame neither shows a note nor interrupts one.
 */
export function createPitchTracker(sampleRateHz: number, hopSize: number) {
  const detectPitchHz = createPitchDetector(sampleRateHz);
  let recentPitchesHz: (number | null)[] = [];

  return {
    addSamples: createFrameSplitter(PITCH_FRAME_SIZE, hopSize, frame => {
      recentPitchesHz = [...recentPitchesHz, detectPitchHz(frame)].slice(
        -RECENT_FRAME_COUNT,
      );
    }),

    getPitchHz(): number | null {
      const pitchesHz = recentPitchesHz
        .filter(pitchHz => pitchHz !== null)
        .sort((first, second) => first - second);
      return pitchesHz.length >= MIN_PITCHED_FRAME_COUNT
        ? pitchesHz[Math.floor(pitchesHz.length / 2)]
        : null;
    },
  };
}
