import {computeMean} from '../../src/domain/dsp/powerSpectrum';

/** Added to the beat's probability, which limits the influence of a wrong label. */
const PROBABILITY_FLOOR = 0.02;
const PENALTY_WEIGHT = 0.03;

export interface Loss {
  value: number;
  /** The derivative of `value` by each of the network's outputs. */
  gradients: Float64Array;
}

/**
 * Averages `accents` over the beats at each offset up to `maxOffsetFrames`, much
 * like the tracker's comb. The loss is the softmax cross-entropy of offset 0.
 */
export function computePhaseLoss(
  accents: Float64Array,
  beatFrameIndices: number[],
  maxOffsetFrames: number,
): Loss {
  const offsets = Array.from(
    {length: 2 * maxOffsetFrames + 1},
    (_, index) => index - maxOffsetFrames,
  );
  const likelihoods = offsets.map(offset =>
    Math.exp(
      computeMean(beatFrameIndices.map(index => accents[index + offset])),
    ),
  );
  const likelihoodSum = likelihoods.reduce((sum, value) => sum + value);
  const beatProbability = likelihoods[maxOffsetFrames] / likelihoodSum;
  const flooredProbability = beatProbability + PROBABILITY_FLOOR;

  const scale = beatProbability / flooredProbability / beatFrameIndices.length;
  const gradients = new Float64Array(accents.length);
  offsets.forEach((offset, offsetIndex) => {
    const error =
      likelihoods[offsetIndex] / likelihoodSum - (offset === 0 ? 1 : 0);
    for (const frameIndex of beatFrameIndices) {
      gradients[frameIndex + offset] += scale * error;
    }
  });
  return {value: -Math.log(flooredProbability), gradients};
}

/**
 * Adds the mean square of `accents`, which centres them on 0 and fixes their scale.
 * The tracker relies on both.
 */
export function addMagnitudePenalty(
  {value, gradients}: Loss,
  accents: Float64Array,
): Loss {
  return {
    value:
      value + PENALTY_WEIGHT * computeMean(accents.map(accent => accent ** 2)),
    gradients: gradients.map(
      (gradient, index) =>
        gradient + (2 * PENALTY_WEIGHT * accents[index]) / accents.length,
    ),
  };
}
