/* eslint-disable no-bitwise -- The noise source is an integer hash. */
import {clamp} from '../../src/domain/math/clamp';

export const SAMPLE_RATE_HZ = 44_100;
const RMS_AT_90_DB = 2500;

/** Gives the sample at an index. The long-term RMS is 1. */
export type AudioSignal = (sampleIndex: number) => number;

export const silence: AudioSignal = () => 0;

/** White noise that is the same in every run. */
export const whiteNoise: AudioSignal = sampleIndex => {
  let hash = Math.imul(sampleIndex + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) / 2 ** 31) * Math.sqrt(3);
};

/** `amplitudes` lists the harmonics' relative amplitudes, fundamental first. */
export function createTone(frequencyHz: number, amplitudes = [1]): AudioSignal {
  const gain = Math.SQRT2 / Math.hypot(...amplitudes);
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return sampleIndex =>
    gain *
    amplitudes.reduce(
      (sum, amplitude, index) =>
        sum +
        amplitude * Math.sin((index + 1) * radiansPerSample * sampleIndex),
      0,
    );
}

/** A kick on every beat, a snare on every second one and eighth-note hi-hats. */
export function createDrumLoop(tempoBpm: number): AudioSignal {
  const beatSec = 60 / tempoBpm;
  // The integral of the squared signal over one beat, which sets the RMS to 1.
  const energyPerBeat = 0.0195;
  const gain = Math.sqrt(beatSec / energyPerBeat);

  return sampleIndex => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const ageSec = timeSec % beatSec;
    const kickCycles = 55 * ageSec + 3 * (1 - Math.exp(-ageSec / 0.03));
    const kick = Math.sin(2 * Math.PI * kickCycles) * Math.exp(-ageSec / 0.07);
    const hasSnare = Math.floor(timeSec / beatSec) % 2 === 1;
    const snareGain = hasSnare ? 0.35 * Math.exp(-ageSec / 0.06) : 0;
    const hiHatGain = 0.08 * Math.exp(-(timeSec % (beatSec / 2)) / 0.02);
    const roomGain = 0.003;
    const noise = (snareGain + hiHatGain + roomGain) * whiteNoise(sampleIndex);
    return gain * (kick + noise);
  };
}

/** Records `signal` at `levelDb` SPL as the fake microphone would, clipping included. */
export function synthesizePcm(
  signal: AudioSignal,
  levelDb: number,
  sampleCount: number,
  startIndex = 0,
): Int16Array {
  const rms = RMS_AT_90_DB * 10 ** ((levelDb - 90) / 20);
  return new Int16Array(sampleCount).map((_, index) =>
    clamp(Math.round(rms * signal(startIndex + index)), -32_768, 32_767),
  );
}
