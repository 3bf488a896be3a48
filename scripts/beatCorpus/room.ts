import {clamp} from '../../src/domain/math/clamp';
import {computeRms} from './clips';
import {
  decodeAudio,
  filterAudio,
  SAMPLE_RATE_HZ,
  synthesizeAudio,
} from './ffmpeg';
import {createRandom, type Random} from './random';

const NOISE_SEC = 30;
const VOICE_COUNT = 24;
const PRE_DELAY_SEC = 0.02;
const SEED_COUNT = 2 ** 31;
/** The clipping level is estimated from one sample in this many. */
const QUANTILE_STRIDE = 31;

interface Room {
  /** The time in which the reverberation decays by 60 dB. */
  reverbSec: number;
  reverbSeed: number;
  directToReverbDb: number;
  signalToNoiseDb: number;
  highPassHz: number;
  clippedFraction: number;
}

/** The benchmark's "venue" condition. */
export function drawVenue({drawNumber, drawIndex}: Random): Room {
  return {
    reverbSec: drawNumber(1, 1.6),
    reverbSeed: drawIndex(SEED_COUNT),
    directToReverbDb: 0,
    signalToNoiseDb: 10,
    highPassHz: 150,
    clippedFraction: 0.05,
  };
}

/** Ranges from a living room to slightly worse than a venue. */
export function drawRoom({drawNumber, drawIndex}: Random): Room {
  return {
    reverbSec: drawNumber(0.3, 1.8),
    reverbSeed: drawIndex(SEED_COUNT),
    directToReverbDb: drawNumber(-2, 10),
    signalToNoiseDb: drawNumber(8, 30),
    highPassHz: drawNumber(50, 200),
    clippedFraction: drawNumber(0, 0.05),
  };
}

/** Adds `noise`, which must not be shorter than `samples`. */
export function mixNoise(
  samples: Float32Array,
  noise: Float32Array,
  signalToNoiseDb: number,
): Float32Array {
  const gain =
    (computeRms(samples) / computeRms(noise)) * 10 ** (-signalToNoiseDb / 20);
  const mix = samples.slice();
  for (let index = 0; index < mix.length; index++) {
    mix[index] += gain * noise[index];
  }
  return mix;
}

/** Mixes equal parts of pink noise and overlaid copies of a speech recording. */
export async function createCrowdNoise(speechPath: string) {
  const speech = await decodeAudio(speechPath, NOISE_SEC);
  const pinkNoise = await synthesizeAudio(
    `anoisesrc=color=pink:seed=1:r=${SAMPLE_RATE_HZ}:d=${NOISE_SEC},highpass=20`,
  );
  const {drawIndex} = createRandom('babble');
  const offsets = Array.from({length: VOICE_COUNT}, () =>
    drawIndex(speech.length),
  );
  const babble = pinkNoise.map((_, index) =>
    offsets.reduce(
      (sum, offset) => sum + speech[(index + offset) % speech.length],
      0,
    ),
  );
  return mixNoise(pinkNoise, babble, 0);
}

/** A unit impulse followed by exponentially decaying white noise. */
function formatImpulseResponse({
  reverbSec,
  reverbSeed,
  directToReverbDb,
}: Room) {
  // Uniform noise has a variance of 1/3; the rest integrates the squared decay.
  const tailEnergy = (SAMPLE_RATE_HZ * reverbSec) / (3 * 6 * Math.LN10);
  const tailGain = 10 ** (-directToReverbDb / 20) / Math.sqrt(tailEnergy);
  const decay = `pow(10,-3*(t-${PRE_DELAY_SEC})/${reverbSec})`;
  return (
    `anoisesrc=seed=${reverbSeed}:r=${SAMPLE_RATE_HZ}:d=${reverbSec},` +
    `aeval='eq(n,0)+gte(t,${PRE_DELAY_SEC})*${tailGain}*${decay}*val(0)'`
  );
}

function clipPeaks(samples: Float32Array, clippedFraction: number) {
  const magnitudes = Float32Array.from(
    {length: samples.length / QUANTILE_STRIDE},
    (_, index) => Math.abs(samples[index * QUANTILE_STRIDE]),
  );
  magnitudes.sort().reverse();
  const limit = magnitudes[Math.floor(clippedFraction * magnitudes.length)];
  return samples.map(sample => clamp(sample, -limit, limit));
}

/** Returns `samples` as a phone's microphone would record them in `room`. */
export async function simulateRoom(
  samples: Float32Array,
  noise: Float32Array,
  room: Room,
): Promise<Float32Array> {
  const filteredSamples = await filterAudio(
    mixNoise(samples, noise, room.signalToNoiseDb),
    `${formatImpulseResponse(room)}[response];` +
      `[0][response]afir,highpass=${room.highPassHz}`,
  );
  return clipPeaks(filteredSamples, room.clippedFraction);
}
