import {MINUTE_MS} from '../time';
import {BLOCK_DURATION_MS} from './blockLevel';

const HOLD_DURATION_MS = 2000;

export const HOLD_BLOCK_COUNT = HOLD_DURATION_MS / BLOCK_DURATION_MS;
export const HISTORY_BLOCK_COUNT = MINUTE_MS / BLOCK_DURATION_MS;

/** A level is null while no block has been measured for it. */
export interface LevelStats {
  currentDb: number | null;
  /** The highest level of the last two seconds. */
  heldDb: number | null;
  minDb: number | null;
  maxDb: number | null;
  /** The energy mean, Leq. */
  averageDb: number | null;
  /** Up to one minute, oldest first, with NaN for each dropout. */
  historyDb: number[];
}

/** Accumulates one level per block, in constant memory. */
export function createLevelSeries() {
  const historyDb: number[] = [];
  let minDb = Infinity;
  let maxDb = -Infinity;
  let powerSum = 0;
  let levelCount = 0;

  function appendToHistory(levelDb: number) {
    historyDb.push(levelDb);
    if (historyDb.length > HISTORY_BLOCK_COUNT) {
      historyDb.shift();
    }
  }

  return {
    addLevel(levelDb: number) {
      appendToHistory(levelDb);
      minDb = Math.min(minDb, levelDb);
      maxDb = Math.max(maxDb, levelDb);
      powerSum += 10 ** (levelDb / 10);
      levelCount += 1;
    },

    addDropout: () => appendToHistory(NaN),

    /** Rounds to the displayed 0.1 dB, so that "85.0" always has its warning. */
    getStats(offsetDb: number): LevelStats {
      const calibrateLevel = (levelDb: number) =>
        Number.isFinite(levelDb)
          ? Math.round((levelDb + offsetDb) * 10) / 10
          : null;
      const recentDb = historyDb.slice(-HOLD_BLOCK_COUNT);
      return {
        currentDb: calibrateLevel(historyDb.at(-1) ?? NaN),
        heldDb: calibrateLevel(Math.max(...recentDb.filter(Number.isFinite))),
        minDb: calibrateLevel(minDb),
        maxDb: calibrateLevel(maxDb),
        averageDb: calibrateLevel(10 * Math.log10(powerSum / levelCount)),
        historyDb: historyDb.map(levelDb => levelDb + offsetDb),
      };
    },
  };
}
