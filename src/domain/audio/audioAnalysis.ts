import type {MicPort} from '../../ports/MicPort';
import {clamp} from '../math/clamp';
import {createBeatTracker} from './beat/beatTracker';
import {stabilizeTempoBpm} from './beat/stabilizeTempo';
import type {AudioFormat} from './blockLevel';
import {createPitchTracker} from './pitchTracker';
import {createSpectrumAnalyzer} from './spectrumAnalyzer';

/** About 14 frames a second, one for each display update. */
export const ANALYSIS_HOP_SIZE = 3072;

/** The bars start at about 45 dB SPL at sensitivity 0, and at 5 dB SPL at 1. */
const HIGHEST_FLOOR_DB = -45;
const SENSITIVITY_RANGE_DB = 40;
const DISPLAY_RANGE_DB = 60;
/** The note and the dominant frequency show once a band is this far above the floor. */
const GATE_MARGIN_DB = 6;

export interface AnalysisReading {
  pitchHz: number | null;
  dominantHz: number | null;
  /** From 0 to 1 for each band, lowest frequency first. */
  barHeights: number[];
  peakHeights: number[];
  /** A whole number. */
  tempoBpm: number | null;
}

/** `onBeat` receives the time until the beat is audible. */
export function createAudioAnalysis(
  format: AudioFormat & Pick<MicPort, 'inputLatencyMs'>,
  initialSensitivity: number,
  onBeat: (delayMs: number) => void,
) {
  const {sampleRateHz, inputLatencyMs} = format;
  let sensitivity = initialSensitivity;
  let tempoBpm: number | null = null;

  function createStages() {
    const beat = createBeatTracker({sampleRateHz, inputLatencyMs, onBeat});
    beat.setSensitivity(sensitivity);
    return {
      beat,
      pitch: createPitchTracker(sampleRateHz, ANALYSIS_HOP_SIZE),
      spectrum: createSpectrumAnalyzer(format, ANALYSIS_HOP_SIZE),
    };
  }
  let stages = createStages();

  return {
    addSamples(samples: Int16Array) {
      stages.beat.addSamples(samples);
      stages.pitch.addSamples(samples);
      stages.spectrum.addSamples(samples);
      tempoBpm = stabilizeTempoBpm(tempoBpm, stages.beat.getTempoBpm());
    },

    /** From 0 to 1. It moves the bars' floor, the note's gate and the beat threshold. */
    setSensitivity(nextSensitivity: number) {
      sensitivity = nextSensitivity;
      stages.beat.setSensitivity(sensitivity);
    },

    /** Call after a gap in the stream, which invalidates the beat's phase. */
    discardHistory() {
      stages = createStages();
      tempoBpm = null;
    },

    getReading(): AnalysisReading {
      const {levelsDb, peaksDb, dominantHz} = stages.spectrum.getSpectrum();
      const floorDb = HIGHEST_FLOOR_DB - sensitivity * SENSITIVITY_RANGE_DB;
      const computeHeight = (levelDb: number) =>
        clamp((levelDb - floorDb) / DISPLAY_RANGE_DB, 0, 1);
      const isAboveGate = Math.max(...levelsDb) >= floorDb + GATE_MARGIN_DB;
      return {
        pitchHz: isAboveGate ? stages.pitch.getPitchHz() : null,
        dominantHz: isAboveGate ? dominantHz : null,
        barHeights: levelsDb.map(computeHeight),
        peakHeights: peaksDb.map(computeHeight),
        tempoBpm,
      };
    },
  };
}
