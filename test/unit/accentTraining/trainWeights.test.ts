import {extractFeatures} from '../../../scripts/accentTraining/trainingClips';
import {trainWeights} from '../../../scripts/accentTraining/trainWeights';
import {createAccentModel} from '../../../src/domain/audio/beat/accentModel';
import {whiteNoise} from '../../fakes/audioSignals';

function findPeakIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

describe('trainWeights', () => {
  it('gives a model whose accent peaks 20 frames after the beat', () => {
    // Feature 0 marks the beat every 14 frames; a stronger feature 1 marks the off-beat.
    const featureFrames = Array.from({length: 280}, (_, index) => [
      index % 14 === 0 ? 3 : 0,
      index % 14 === 7 ? 5 : 0,
      ...Array(14).fill(0),
    ]);
    const beatIndices = Array.from({length: 20}, (_, index) => 14 * index);

    const weights = trainWeights(
      [{features: Float64Array.from(featureFrames.flat()), beatIndices}],
      {
        stepCount: 40,
        batchSize: 1,
      },
    );

    const accents = featureFrames.map(createAccentModel(weights));
    expect(154 + findPeakIndex(accents.slice(154, 168))).toBe(140 + 20);
  });
});

describe('extractFeatures', () => {
  it('labels the frame in which the onset peaks', () => {
    // A noise burst every 0.5 s.
    const samples = new Float32Array(88_200).map(
      (_, index) => Math.exp(-(index % 22_050) / 4000) * whiteNoise(index),
    );

    const {features, beatIndices} = extractFeatures({
      samples,
      beatTimesSec: [1],
    });

    const trebleFluxes = [...features].filter((_, index) => index % 16 === 5);
    expect(beatIndices).toEqual([44]);
    expect(35 + findPeakIndex(trebleFluxes.slice(35, 55))).toBe(44);
  });
});
