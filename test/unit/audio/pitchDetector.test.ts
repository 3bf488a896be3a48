import fc from 'fast-check';
import {formatPitch} from '../../../src/domain/audio/notes';
import {createPitchDetector} from '../../../src/domain/audio/pitchDetector';
import {
  createTone,
  synthesizePcm,
  whiteNoise,
  type AudioSignal,
} from '../../fakes/audioSignals';
import {splitIntoChunks} from '../../helpers/audio';

const detectPitchHz = createPitchDetector(44_100);

function recordFrame(signal: AudioSignal, levelDb = 80, startIndex = 0) {
  return synthesizePcm(signal, levelDb, 2048, startIndex);
}

function measureErrorCents(frame: Int16Array, expectedHz: number) {
  return Math.abs(1200 * Math.log2(detectPitchHz(frame) / expectedHz));
}

it.each([50, 82.41, 440, 1000, 1470, 1760, 2000])(
  'finds a pure %d Hz tone within 2 cents',
  frequencyHz => {
    expect(
      measureErrorCents(recordFrame(createTone(frequencyHz)), frequencyHz),
    ).toBeLessThan(2);
  },
);

it('finds any pure tone from 50 to 2000 Hz within 2 cents', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1000}).map(step => 50 * 40 ** (step / 1000)),
      fc.integer({min: 50, max: 108}),
      fc.nat(44_100),
      (frequencyHz, levelDb, startIndex) => {
        const frame = recordFrame(createTone(frequencyHz), levelDb, startIndex);

        expect(measureErrorCents(frame, frequencyHz)).toBeLessThan(2);
      },
    ),
  );
});

it.each([
  ['a stronger 440 Hz', [1, 2]],
  ['a 440 Hz five times as strong', [1, 5]],
  ['its fundamental missing', [0, 1, 1, 1]],
  ['odd harmonics only', [1, 0, 1, 0, 1]],
])('names 220 Hz with %s A3', (_, amplitudes) => {
  const pitchHz = detectPitchHz(recordFrame(createTone(220, amplitudes)));

  expect(formatPitch(pitchHz)).toBe('A3, 0 cents');
});

it('finds a bright high note within 2 cents', () => {
  fc.assert(
    fc.property(fc.integer({min: 1000, max: 2000}), frequencyHz => {
      const frame = recordFrame(createTone(frequencyHz, [1, 1, 0.8, 0.5, 0.3]));

      expect(measureErrorCents(frame, frequencyHz)).toBeLessThan(2);
    }),
    {numRuns: 40},
  );
});

describe('a 330 Hz tone', () => {
  const tone = createTone(330);

  it.each([
    [
      'under noise 6 dB below it',
      recordFrame(index => tone(index) + whiteNoise(index) / 2),
    ],
    ['with a DC offset', recordFrame(tone, 60).map(sample => sample + 9000)],
    ['when clipped', recordFrame(tone, 125)],
  ])('is found %s', (_, frame) => {
    expect(measureErrorCents(frame, 330)).toBeLessThan(15);
  });
});

it.each([0, 700])('finds no pitch in the constant sample %d', sample => {
  expect(detectPitchHz(new Int16Array(2048).fill(sample))).toBeNull();
});

it.each([
  ['white', 0],
  ['low-passed', 0.9],
  ['brown', 0.997],
])('finds no pitch in %s noise', (_, pole) => {
  let output = 0;
  const noise = (index: number) => (output = pole * output + whiteNoise(index));
  const frames = splitIntoChunks(synthesizePcm(noise, 70, 50 * 2048), 2048);

  expect(frames.map(detectPitchHz)).toEqual(Array(50).fill(null));
});

it.each([30, 45, 2100, 3500, 5000, 10_500])(
  'finds no pitch in a %d Hz tone, which is out of range',
  frequencyHz => {
    expect(detectPitchHz(recordFrame(createTone(frequencyHz)))).toBeNull();
  },
);

it('rejects a frame of another length', () => {
  expect(() => detectPitchHz(new Int16Array(1024))).toThrow(
    'frame.length must be 2048, received 1024',
  );
});
