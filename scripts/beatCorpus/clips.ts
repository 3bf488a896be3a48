import {SAMPLE_RATE_HZ} from './ffmpeg';

/** -1 dBFS in 16 bits. */
const PCM_PEAK = 29_200;

export interface Clip {
  samples: Float32Array;
  beatTimesSec: number[];
}

/** Plays `clip` from `startSec` at `speedRatio`, for `durationSec` of output. */
export function extractClip(
  {samples, beatTimesSec}: Clip,
  startSec: number,
  durationSec: number,
  speedRatio = 1,
): Clip {
  const output = new Float32Array(durationSec * SAMPLE_RATE_HZ);
  for (let index = 0; index < output.length; index++) {
    const position = startSec * SAMPLE_RATE_HZ + index * speedRatio;
    const previous = samples[Math.floor(position)];
    const next = samples[Math.ceil(position)];
    output[index] =
      previous + (position - Math.floor(position)) * (next - previous);
  }
  return {
    samples: output,
    beatTimesSec: beatTimesSec
      .map(timeSec => (timeSec - startSec) / speedRatio)
      .filter(timeSec => timeSec >= 0 && timeSec < durationSec),
  };
}

export function computeRms(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] * samples[index];
  }
  return Math.sqrt(energy / samples.length);
}

/** Normalises the peak of `samples`. */
export function convertToPcm(samples: Float32Array): Int16Array {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = (PCM_PEAK * samples[index]) / peak;
  }
  return pcm;
}
