import fc from 'fast-check';
import {createSoundMeter} from '../../../src/domain/audio/soundMeter';
import {MINUTE_MS} from '../../../src/domain/time';
import {createTone, silence, whiteNoise} from '../../fakes/audioSignals';
import {AUDIO_FORMAT, recordSound, splitIntoChunks} from '../../helpers/audio';

const DEFAULT_SETTINGS = {weighting: 'flat', offsetDb: 90} as const;

function recordTone(levelDb: number, durationMs?: number) {
  return recordSound(createTone(1000), levelDb, durationMs);
}

function createFedMeter(chunks: Int16Array[], settings = {}) {
  const meter = createSoundMeter(AUDIO_FORMAT, {
    ...DEFAULT_SETTINGS,
    ...settings,
  });
  chunks.forEach(meter.addSamples);
  return meter;
}

function measureSound(chunks: Int16Array[], settings = {}) {
  return createFedMeter(chunks, settings).getReading();
}

describe('level', () => {
  it.each([
    [2500, 90, 'harmful'],
    [10_000, 102, 'dangerous'],
  ])('reads 1 kHz at RMS %d as %d dB, which is %s', (rms, currentDb, band) => {
    const samples = new Int16Array(44_100).map((_, index) =>
      Math.round(rms * Math.SQRT2 * Math.sin((2 * Math.PI * index) / 44.1)),
    );

    expect(measureSound([samples])).toMatchObject({
      currentDb,
      band,
      isClipping: false,
    });
  });

  it('averages equal times at 60 and 100 dB to 97.0', () => {
    expect(measureSound([recordTone(60), recordTone(100)])).toMatchObject({
      minDb: 60,
      averageDb: 97,
      maxDb: 100,
    });
  });

  it('has no reading before the first 125 ms', () => {
    expect(measureSound([recordTone(90, 120)])).toMatchObject({
      currentDb: null,
      band: null,
    });
  });

  it('follows a louder sound within 125 ms', () => {
    expect(measureSound([recordTone(60), recordTone(80, 125)]).currentDb).toBe(
      80,
    );
  });

  it('does not depend on the chunk size', () => {
    const samples = recordSound(whiteNoise, 75, 400);
    const expectedReading = measureSound([samples]);

    fc.assert(
      fc.property(fc.integer({min: 1, max: 9000}), chunkSize => {
        expect(measureSound(splitIntoChunks(samples, chunkSize))).toEqual(
          expectedReading,
        );
      }),
      {numRuns: 10},
    );
  });

  it('applies a new offset to what it has already measured', () => {
    const meter = createFedMeter([recordTone(60), recordTone(80)]);

    meter.setSettings({weighting: 'flat', offsetDb: 95.5});

    expect(meter.getReading()).toMatchObject({
      minDb: 65.5,
      maxDb: 85.5,
      band: 'harmful',
    });
  });

  it('forgets earlier levels at a reset', () => {
    const meter = createFedMeter([recordTone(120), recordTone(50)]);

    meter.resetStats();
    meter.addSamples(recordTone(70));

    expect(meter.getReading()).toMatchObject({
      minDb: 70,
      averageDb: 70,
      maxDb: 70,
      hasClipped: false,
    });
  });

  it('limits the history, but not the maximum, to the last minute', () => {
    const {historyDb, maxDb} = measureSound([
      recordTone(100),
      ...Array(61).fill(recordTone(60)),
    ]);

    expect(historyDb).toHaveLength(480);
    expect(Math.max(...historyDb)).toBeCloseTo(60, 1);
    expect(maxDb).toBe(100);
  });
});

describe('A-weighting', () => {
  it.each([
    [31.5, -39.4],
    [50, -30.2],
    [100, -19.1],
    [1000, 0],
    [4000, 1],
    [6300, -0.1],
  ])('weights %d Hz by %d dB, within 0.5', (frequencyHz, expectedGainDb) => {
    const {currentDb} = measureSound(
      [recordSound(createTone(frequencyHz), 90, 500)],
      {weighting: 'a'},
    );

    expect(currentDb - 90).toBeCloseTo(expectedGainDb, 0);
  });

  it('sets the safe time even when the display is flat', () => {
    // 250 Hz is weighted by -8.6 dB, which leaves 91 dBA.
    const reading = measureSound([recordSound(createTone(250), 99.6)]);

    expect(reading.currentDb).toBe(99.6);
    expect(reading.safeExposureMs / (60 * MINUTE_MS)).toBeCloseTo(2, 1);
  });
});

describe.each(['flat', 'a'])('bad input with weighting %s', weighting => {
  it.each([0, 500, 32_767])(
    'has no level for the constant sample %d',
    sample => {
      expect(
        measureSound([new Int16Array(44_100).fill(sample)], {weighting}),
      ).toMatchObject({
        currentDb: null,
        minDb: null,
        maxDb: null,
        averageDb: null,
        band: null,
        safeExposureMs: null,
      });
    },
  );

  it('leaves digital silence out of the minimum and the average', () => {
    const gap = recordSound(silence, 0, 470);

    expect(
      measureSound([gap, recordTone(70), gap, recordTone(70), gap], {
        weighting,
      }),
    ).toMatchObject({
      currentDb: null,
      minDb: 70,
      averageDb: 70,
      maxDb: 70,
    });
  });

  it('ignores a DC offset', () => {
    const samples = recordTone(60).map(sample => sample + 8000);

    expect(measureSound([samples], {weighting})).toMatchObject({
      minDb: 60,
      averageDb: 60,
      maxDb: 60,
    });
  });
});

describe('warning', () => {
  it('starts when the level rounds to 85.0', () => {
    expect(measureSound([recordTone(84.97)])).toMatchObject({
      currentDb: 85,
      band: 'harmful',
    });
  });

  it.each([
    [1500, 'harmful'],
    [2250, 'safe'],
  ])('after %d ms of quiet is %s', (durationMs, expectedBand) => {
    expect(
      measureSound([recordTone(90), recordTone(50, durationMs)]).band,
    ).toBe(expectedBand);
  });
});

describe('clipping', () => {
  it('raises the highest warning and hides the safe time, whatever the offset', () => {
    const reading = measureSound([recordTone(120)], {offsetDb: 70});

    expect(reading.currentDb).toBeLessThan(100);
    expect(reading).toMatchObject({
      isClipping: true,
      band: 'dangerous',
      safeExposureMs: null,
    });
  });

  it('is not mistaken for a dropout when bass clips for a whole half cycle', () => {
    expect(measureSound([recordSound(createTone(40), 135)]).isClipping).toBe(
      true,
    );
  });

  it('is not reported for one knock', () => {
    expect(
      measureSound([recordTone(60, 1110), recordTone(125, 30), recordTone(60)])
        .hasClipped,
    ).toBe(false);
  });

  it('ends with the sound, but still marks the statistics', () => {
    expect(measureSound([recordTone(120), recordTone(60, 2000)])).toMatchObject(
      {isClipping: false, hasClipped: true},
    );
  });
});
