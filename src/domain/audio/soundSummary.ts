import {createFrameSplitter} from '../dsp/frameSplitter';
import {
  computeBlockSize,
  computeVariance,
  convertToRelativeDb,
  inspectBlock,
  type AudioFormat,
} from './blockLevel';
import {createPitchTracker} from './pitchTracker';

/** About five pitch frames a second. */
const PITCH_HOP_SIZE = 8192;

/** The unweighted level and the pitch alone, for a display beside other sensors. */
export function createSoundSummary({sampleRateHz, referenceRms}: AudioFormat) {
  const blockSize = computeBlockSize(sampleRateHz);
  const pitchTracker = createPitchTracker(sampleRateHz, PITCH_HOP_SIZE);
  let relativeLevelDb: number | null = null;
  let isClipped = false;

  const addLevelSamples = createFrameSplitter(blockSize, blockSize, block => {
    const inspection = inspectBlock(block);
    isClipped = inspection.isClipped;
    relativeLevelDb = inspection.hasDropout
      ? null
      : convertToRelativeDb(computeVariance(block), referenceRms);
  });

  return {
    addSamples(samples: Int16Array) {
      addLevelSamples(samples);
      pitchTracker.addSamples(samples);
    },

    getReading: () => ({
      /** Adding the calibration offset gives the sound pressure level. */
      relativeLevelDb,
      /** The true level is higher than `relativeLevelDb`. */
      isClipped,
      pitchHz: pitchTracker.getPitchHz(),
    }),
  };
}
