import {
  computeAxisPosition,
  createSpectrumAnalyzer,
} from '../../../src/domain/audio/spectrumAnalyzer';
import {createTone, silence, whiteNoise} from '../../fakes/audioSignals';
import {AUDIO_FORMAT, recordSound} from '../../helpers/audio';

/** Band 19 of 36 from 40 Hz to 18 kHz spans 1005 to 1191 Hz. */
const BAND_INDEX = 19;
const BAND_TONE = recordSound(createTone(1100), 80, 300);

function analyzeSound(...chunks: Int16Array[]) {
  const analyzer = createSpectrumAnalyzer(AUDIO_FORMAT, 3072);
  chunks.forEach(analyzer.addSamples);
  return analyzer.getSpectrum();
}

it.each([60, 441.5, 1000, 7040, 16_000])(
  'finds a dominant frequency of %d Hz within 0.5 Hz',
  frequencyHz => {
    const {dominantHz} = analyzeSound(
      recordSound(createTone(frequencyHz), 80, 100),
    );

    expect(dominantHz).toBeCloseTo(frequencyHz, 0);
  },
);

it('finds 50 Hz, which has only two cycles in a frame, within 1.5 Hz', () => {
  const {dominantHz} = analyzeSound(recordSound(createTone(50), 80, 100));

  expect(Math.abs(dominantHz - 50)).toBeLessThan(1.5);
});

it('ignores a stronger tone above the last band', () => {
  const signal = createTone(10_000, [1, 5]);

  expect(analyzeSound(recordSound(signal, 80, 100)).dominantHz).toBeCloseTo(
    10_000,
    0,
  );
});

it('puts the level of a tone in its band alone', () => {
  const {levelsDb} = analyzeSound(BAND_TONE);

  expect(levelsDb[BAND_INDEX]).toBeCloseTo(-10, 1);
  expect(levelsDb.filter(levelDb => levelDb > -60)).toHaveLength(1);
});

it('positions a frequency over its band', () => {
  expect(Math.floor(36 * computeAxisPosition(1100))).toBe(BAND_INDEX);
});

it('divides the energy of noise among the bands without loss', () => {
  const {levelsDb} = analyzeSound(recordSound(whiteNoise, 90, 100));
  const power = levelsDb.reduce(
    (sum, levelDb) => sum + 10 ** (levelDb / 10),
    0,
  );

  // The bands cover 17,960 Hz of 22,050 Hz.
  expect(power).toBeCloseTo(0.81, 1);
});

it('holds a peak while its bar falls', () => {
  const {levelsDb, peaksDb} = analyzeSound(
    BAND_TONE,
    recordSound(silence, 0, 1000),
  );

  expect(levelsDb[BAND_INDEX]).toBeLessThan(-70);
  expect(peaksDb[BAND_INDEX]).toBeCloseTo(-10, 1);
});

it('releases a peak after 1.5 seconds', () => {
  const {peaksDb} = analyzeSound(BAND_TONE, recordSound(silence, 0, 2500));

  expect(peaksDb[BAND_INDEX]).toBeLessThan(-30);
});
