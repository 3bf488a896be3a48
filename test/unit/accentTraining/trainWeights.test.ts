import {extractFeatures} from '../../../scripts/accentTraining/trainingClips';
import {trainWeights} from '../../../scripts/accentTraining/trainWeights';
import {createAccentModel} from '../../../src/domain/audio/beat/accentModel';
import {whiteNoise} from '../../fakes/audioSignals';

const FEATURE_COUNT = 16;
const TREBLE_FLUX_INDEX = 5;

function findPeakIndex(values: number[], startIndex: number, endIndex: number) {
  return values.indexOf(
    Math.max(...values.slice(startIndex, endIndex)),
    startIndex,
  );
}

describe('trainWeights', () => {
  it('gives a model whose accent peaks 20 frames after the beat', () => {
    // Feature 0 marks the beat every 14 frames; a stronger feature 1 marks the off-beat.
    const featureFrames = Array.from({length: 280}, (_, index) => [
      index % 14 === 0 ? 3 : 0,
      index % 14 === 7 ? 5 : 0,
      ...Array(FEATURE_COUNT - 2).fill(0),
    ]);
    const beatFrameIndices = Array.from({length: 20}, (_, index) => 14 * index);

    const weights = trainWeights(
      [{features: Float64Array.from(featureFrames.flat()), beatFrameIndices}],
      {
        stepCount: 40,
        batchSize: 1,
      },
    );

    const accents = featureFrames.map(createAccentModel(weights));
    const beatFrameIndex = beatFrameIndices[10];
    const peakIndex = findPeakIndex(
      accents,
      beatFrameIndex + 14,
      beatFrameIndex + 28,
    );
    expect(peakIndex - beatFrameIndex).toBe(20);
  });
});

describe('extractFeatures', () => {
  it('labels the frame in which the onset peaks', () => {
    // A noise burst every 0.5 s.
    const samples = new Float32Array(88_200).map(
      (_, index) => Math.exp(-(index % 22_050) / 4000) * whiteNoise(index),
    );

    const {features, beatFrameIndices} = extractFeatures({
      samples,
      beatTimesSec: [1],
    });

    const trebleFluxes = [...features].filter(
      (_, index) => index % FEATURE_COUNT === TREBLE_FLUX_INDEX,
    );
    expect(beatFrameIndices).toEqual([44]);
    expect(findPeakIndex(trebleFluxes, 35, 55)).toBe(44);
  });
});
