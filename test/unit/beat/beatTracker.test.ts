import fc from 'fast-check';
import {createDrumLoop, createTone, whiteNoise} from '../../fakes/audioSignals';
import {
  computeMaxBeatErrorMs,
  synthesizeDrums,
  synthesizeLoop,
  synthesizeNoise,
  trackBeats,
} from '../../helpers/beatSignals';

const drums = synthesizeDrums(120, 8);
const noise = synthesizeNoise(85, 8);

function addNoise(samples: Int16Array) {
  return samples.map((sample, index) => sample + noise[index]);
}

/** Drums and one note per beat at 120 BPM, under a far louder off-beat snare. */
function synthesizeOffBeatSnare(): Int16Array {
  const drumLoop = createDrumLoop(120);
  const notes = [392, 494, 587, 440].map(frequencyHz =>
    createTone(frequencyHz, [1, 0.5, 0.3]),
  );
  function computeSample(sampleIndex: number): number {
    const timeSec = sampleIndex / 44_100;
    const note = notes[Math.floor(timeSec / 0.5)](sampleIndex);
    const snareAgeSec = (timeSec + 0.25) % 0.5;
    const snare = Math.exp(-snareAgeSec / 0.06) * whiteNoise(sampleIndex);
    return drumLoop(sampleIndex) + 0.5 * note + 6 * snare;
  }
  return synthesizeLoop(computeSample, 2, 8);
}

describe('beat tracker', () => {
  it('reports each beat once from 3.5 s', () => {
    const {beatTimesMs} = trackBeats(drums);

    expect(beatTimesMs.map(timeMs => Math.round(timeMs / 100) / 10)).toEqual([
      3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8,
    ]);
  });

  it('settles on any tempo from 76 to 195 BPM within 5 s', () => {
    fc.assert(
      fc.property(fc.integer({min: 76, max: 195}), expectedBpm => {
        const {tempoBpm, beatTimesMs} = trackBeats(
          synthesizeDrums(expectedBpm, 7),
        );
        const settledTimesMs = beatTimesMs.filter(timeMs => timeMs > 5000);

        expect(Math.abs(tempoBpm - expectedBpm)).toBeLessThan(1);
        expect(
          computeMaxBeatErrorMs(settledTimesMs, 60_000 / expectedBpm),
        ).toBeLessThan(30);
      }),
      {numRuns: 8, examples: [[76], [195]]},
    );
  });

  it('doubles a tempo below its range', () => {
    expect(trackBeats(synthesizeDrums(60, 8)).tempoBpm).toBeCloseTo(120, 0);
  });

  it('finds the beat wherever the stream starts', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 1000}), startMs => {
        const {beatTimesMs} = trackBeats(drums.subarray(startMs * 44.1));
        const loopTimesMs = beatTimesMs.map(timeMs => timeMs + startMs);

        expect(computeMaxBeatErrorMs(loopTimesMs, 500)).toBeLessThan(30);
      }),
      {numRuns: 4},
    );
  });

  it('reports the same beats for any chunk size up to 4096', () => {
    const expected = trackBeats(drums);

    fc.assert(
      fc.property(fc.integer({min: 16, max: 4096}), chunkSize => {
        expect(trackBeats(drums, {chunkSize})).toEqual(expected);
      }),
      {numRuns: 5, examples: [[4096]]},
    );
  });

  it('reports a beat at the end of a chunk that has passed it', () => {
    const {beatTimesMs} = trackBeats(drums, {chunkSize: 44_100});

    expect(beatTimesMs[0]).toBe(4000);
  });

  it.each([50, 120])('follows the same music at %i dB', levelDb => {
    const {beatTimesMs} = trackBeats(synthesizeDrums(120, 8, levelDb));

    expect(beatTimesMs).toHaveLength(10);
    expect(computeMaxBeatErrorMs(beatTimesMs, 500)).toBeLessThan(30);
  });

  it('follows drums under noise of the same level', () => {
    const {beatTimesMs} = trackBeats(addNoise(drums));

    expect(beatTimesMs).toHaveLength(10);
    expect(computeMaxBeatErrorMs(beatTimesMs, 500)).toBeLessThan(30);
  });

  it('reports every beat of fast drums when noise masks the hi-hats', () => {
    const {beatTimesMs} = trackBeats(addNoise(synthesizeDrums(180, 8, 95)));

    // Beats 16 to 23, which are 333 ms apart.
    expect(
      beatTimesMs.filter(timeMs => timeMs > 5100 && timeMs < 7900),
    ).toHaveLength(8);
  });

  it('follows note changes rather than a louder off-beat snare', () => {
    const {beatTimesMs} = trackBeats(synthesizeOffBeatSnare());

    expect(computeMaxBeatErrorMs(beatTimesMs, 500)).toBeLessThan(30);
  });

  it.each([80, 200])(
    'leads the beat by an input latency of %i ms',
    inputLatencyMs => {
      const {beatTimesMs} = trackBeats(drums, {inputLatencyMs});
      const audibleTimesMs = beatTimesMs.map(timeMs => timeMs + inputLatencyMs);

      expect(computeMaxBeatErrorMs(audibleTimesMs, 500)).toBeLessThan(30);
    },
  );

  it('derives the tempo from the sample rate', () => {
    expect(trackBeats(drums, {sampleRateHz: 48_000}).tempoBpm).toBeCloseTo(
      130.6,
      0,
    );
  });

  it('follows a faint beat only at a high sensitivity', () => {
    const faintDrums = addNoise(synthesizeDrums(120, 8, 63));

    expect(trackBeats(faintDrums, {sensitivity: 0}).beatTimesMs).toEqual([]);
    expect(trackBeats(faintDrums, {sensitivity: 1}).tempoBpm).toBeCloseTo(
      120,
      0,
    );
  });
});
