import {createTone, whiteNoise} from '../../fakes/audioSignals';
import {
  computeMaxBeatErrorMs,
  concatenatePcm,
  synthesizeDrums,
  synthesizeLoop,
  synthesizeNoise,
  trackBeats,
} from '../../helpers/beatSignals';

const drums = synthesizeDrums(120, 10);
const noise = synthesizeNoise(85, 12);

/** Applies one gain to each 10 ms of the noise. */
function modulateNoise(getGain: (timeSec: number) => number): Int16Array {
  const samples = new Int16Array(noise.length);
  for (let start = 0; start < noise.length; start += 441) {
    const gain = getGain(start / 44_100);
    samples.set(
      noise.subarray(start, start + 441).map(sample => gain * sample),
      start,
    );
  }
  return samples;
}

/** Bursts 130 to 470 ms apart, like the syllables of speech. */
function synthesizeIrregularBursts(): Int16Array {
  let burstCount = 0;
  let burstSec = 0;
  return modulateNoise(timeSec => {
    if (timeSec - burstSec > 0.3 + 0.1 * whiteNoise(burstCount)) {
      burstCount += 1;
      burstSec = timeSec;
    }
    return Math.exp((burstSec - timeSec) / 0.08);
  });
}

describe('beat lock', () => {
  it.each([
    ['digital silence', () => modulateNoise(() => 0)],
    ['a DC offset', () => noise.map(() => 5000)],
    ['steady noise', () => noise],
    [
      'swelling noise',
      () => modulateNoise(timeSec => 1.05 + Math.sin(1.3 * timeSec)),
    ],
    [
      'a sudden loud noise',
      () => modulateNoise(timeSec => (timeSec < 5 ? 0.03 : 1)),
    ],
    ['irregular bursts', synthesizeIrregularBursts],
    ['a steady tone', () => synthesizeLoop(createTone(220), 0.1, 12)],
    [
      'mains hum',
      () => synthesizeLoop(createTone(50, [1, 0.7, 0.5, 0.4, 0.3]), 0.1, 12),
    ],
  ])('reports no beat for %s', (_, synthesizeInput) => {
    expect(trackBeats(synthesizeInput())).toEqual({
      beatTimesMs: [],
      tempoBpm: null,
    });
  });

  it.each([
    ['digital silence', 0],
    ['a quiet room', 0.02],
    ['loud noise', 1],
  ])('stops within 2.5 s when %s follows the music', (_, noiseGain) => {
    const {beatTimesMs, tempoBpm} = trackBeats(
      concatenatePcm(
        drums,
        modulateNoise(() => noiseGain),
      ),
    );

    expect(beatTimesMs.at(-1)).toBeLessThan(12_500);
    expect(tempoBpm).toBeNull();
  });

  it('keeps the beat through a rest of two beats', () => {
    const drumsWithRest = drums.slice().fill(0, 6 * 44_100, 7 * 44_100);

    expect(trackBeats(drumsWithRest).beatTimesMs).toHaveLength(14);
  });

  it('locks within 3 s when music follows digital silence', () => {
    const {beatTimesMs} = trackBeats(
      concatenatePcm(
        modulateNoise(() => 0),
        drums,
      ),
    );

    expect(beatTimesMs[0]).toBeLessThan(15_000);
  });

  it.each([85, 60])('follows a new song at %i dB within 6 s', levelDb => {
    const {beatTimesMs} = trackBeats(
      concatenatePcm(drums, synthesizeDrums(150, 10, levelDb)),
    );
    const laterTimesMs = beatTimesMs.filter(timeMs => timeMs > 15_900);

    expect(laterTimesMs).toHaveLength(11);
    expect(computeMaxBeatErrorMs(laterTimesMs, 400)).toBeLessThan(30);
  });
});
