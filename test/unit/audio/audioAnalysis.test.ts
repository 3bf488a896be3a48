import {createAudioAnalysis} from '../../../src/domain/audio/audioAnalysis';
import {createDrumLoop, createTone, silence} from '../../fakes/audioSignals';
import {AUDIO_FORMAT, recordSound, splitIntoChunks} from '../../helpers/audio';

function createFedAnalysis(chunks: Int16Array[], onBeat = jest.fn()) {
  const analysis = createAudioAnalysis(AUDIO_FORMAT, 0.5, onBeat);
  chunks.forEach(analysis.addSamples);
  return analysis;
}

it('separates the pitch from a stronger harmonic', () => {
  const reading = createFedAnalysis([
    recordSound(createTone(220, [1, 2]), 70, 300),
  ]).getReading();

  expect(reading.pitchHz).toBeCloseTo(220, 1);
  expect(reading.dominantHz).toBeCloseTo(440, 0);
});

it('shows nothing for digital silence', () => {
  expect(
    createFedAnalysis([recordSound(silence, 0, 300)]).getReading(),
  ).toEqual({
    pitchHz: null,
    dominantHz: null,
    tempoBpm: null,
    barHeights: Array(36).fill(0),
    peakHeights: Array(36).fill(0),
  });
});

it('hides a quiet note at low sensitivity', () => {
  const analysis = createFedAnalysis([recordSound(createTone(440), 45, 300)]);
  expect(analysis.getReading().pitchHz).toBeCloseTo(440, 0);

  analysis.setSensitivity(0);

  expect(analysis.getReading()).toMatchObject({
    pitchHz: null,
    dominantHz: null,
  });
});

it.each([
  [0, 0.25],
  [0.5, 0.58],
  [1, 0.92],
])(
  'at sensitivity %d draws 60 dB at height %d',
  (sensitivity, expectedHeight) => {
    const analysis = createFedAnalysis([
      recordSound(createTone(1100), 60, 100),
    ]);

    analysis.setSensitivity(sensitivity);

    expect(Math.max(...analysis.getReading().barHeights)).toBeCloseTo(
      expectedHeight,
    );
  },
);

it.each([7, 1024, 5000])(
  'gives the same reading in chunks of %d',
  chunkSize => {
    const samples = recordSound(createTone(196, [1, 0.5]), 70, 400);

    expect(
      createFedAnalysis(splitIntoChunks(samples, chunkSize)).getReading(),
    ).toEqual(createFedAnalysis([samples]).getReading());
  },
);

describe('with a drum loop', () => {
  const chunks = splitIntoChunks(
    recordSound(createDrumLoop(120), 80, 8000),
    1024,
  );

  it('reports the tempo and the beats', () => {
    const onBeat = jest.fn();

    const {tempoBpm} = createFedAnalysis(chunks, onBeat).getReading();

    expect(tempoBpm).toBeCloseTo(120, 0);
    expect(onBeat).toHaveBeenCalled();
  });

  it('forgets the tempo after a gap in the stream', () => {
    const analysis = createFedAnalysis(chunks);

    analysis.discardHistory();

    expect(analysis.getReading().tempoBpm).toBeNull();
  });
});
