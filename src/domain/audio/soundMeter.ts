import {createFrameSplitter} from '../dsp/frameSplitter';
import {createAWeighting} from './aWeighting';
import {
  computeBlockSize,
  computeVariance,
  convertToRelativeDb,
  inspectBlock,
  type AudioFormat,
} from './blockLevel';
import {
  createLevelSeries,
  HOLD_BLOCK_COUNT,
  type LevelStats,
} from './levelSeries';
import {
  classifyLevel,
  computeSafeExposureMs,
  type SoundBand,
} from './noiseExposure';

/** One knock on the phone clips at most two of the recent blocks. */
const SUSTAINED_CLIPPING_BLOCK_COUNT = 3;

interface SoundMeterSettings {
  weighting: 'flat' | 'a';
  /** The level at the microphone's reference RMS. */
  offsetDb: number;
}

export interface SoundReading extends LevelStats {
  unit: 'dB' | 'dBA';
  /** Follows the held level, so that a warning does not flicker with music. */
  band: SoundBand | null;
  /** From the held A-weighted level, whatever the weighting. Null while clipping. */
  safeExposureMs: number | null;
  /** The true level is higher than `currentDb`. */
  isClipping: boolean;
  /** Clipping occurred since the reset: `maxDb` and `averageDb` are lower bounds. */
  hasClipped: boolean;
}

function createSession() {
  return {
    series: {flat: createLevelSeries(), a: createLevelSeries()},
    recentClipFlags: new Array<boolean>(HOLD_BLOCK_COUNT).fill(false),
    isClipping: false,
    hasClipped: false,
  };
}

/** Measures both weightings uncalibrated, so new settings also apply to the past. */
export function createSoundMeter(
  {sampleRateHz, referenceRms}: AudioFormat,
  initialSettings: SoundMeterSettings,
) {
  const blockSize = computeBlockSize(sampleRateHz);
  let applyAWeighting = createAWeighting(sampleRateHz, blockSize);
  let settings = initialSettings;
  let session = createSession();

  const measureLevelDb = (block: ArrayLike<number>) =>
    convertToRelativeDb(computeVariance(block), referenceRms);

  function recordClipping(isClipped: boolean) {
    session.recentClipFlags = [...session.recentClipFlags.slice(1), isClipped];
    session.isClipping =
      session.recentClipFlags.filter(Boolean).length >=
      SUSTAINED_CLIPPING_BLOCK_COUNT;
    session.hasClipped ||= session.isClipping;
  }

  function addBlock(block: Int16Array) {
    const {series} = session;
    const {hasDropout, isClipped} = inspectBlock(block);
    recordClipping(isClipped && !hasDropout);
    if (hasDropout) {
      series.flat.addDropout();
      series.a.addDropout();
      // The filter's state belongs to the sound before the dropout.
      applyAWeighting = createAWeighting(sampleRateHz, blockSize);
    } else {
      series.flat.addLevel(measureLevelDb(block));
      series.a.addLevel(measureLevelDb(applyAWeighting(block)));
    }
  }

  return {
    addSamples: createFrameSplitter(blockSize, blockSize, addBlock),

    setSettings(nextSettings: SoundMeterSettings) {
      settings = nextSettings;
    },

    resetStats() {
      session = createSession();
    },

    getReading(): SoundReading {
      const {series, isClipping, hasClipped} = session;
      const stats = series[settings.weighting].getStats(settings.offsetDb);
      const heldDbA = series.a.getStats(settings.offsetDb).heldDb;
      const band = stats.heldDb === null ? null : classifyLevel(stats.heldDb);
      return {
        ...stats,
        unit: settings.weighting === 'a' ? 'dBA' : 'dB',
        band: isClipping ? 'dangerous' : band,
        safeExposureMs:
          isClipping || heldDbA === null
            ? null
            : computeSafeExposureMs(heldDbA),
        isClipping,
        hasClipped,
      };
    },
  };
}
