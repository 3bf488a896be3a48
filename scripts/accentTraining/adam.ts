import type {TrainableLayer} from './backpropagation';

const MEAN_DECAY = 0.9;
const SQUARE_DECAY = 0.999;
const EPSILON = 1e-8;

/**
 * Returns a function that takes one Adam step (Kingma and Ba, 2015) on `weights`
 * and clears `gradients`.
 */
export function createAdamOptimizer({weights, gradients}: TrainableLayer) {
  const means = new Float64Array(weights.length);
  const meanSquares = new Float64Array(weights.length);
  let stepCount = 0;

  return function updateWeights(learningRate: number) {
    stepCount += 1;
    gradients.forEach((gradient, index) => {
      means[index] += (1 - MEAN_DECAY) * (gradient - means[index]);
      meanSquares[index] +=
        (1 - SQUARE_DECAY) * (gradient ** 2 - meanSquares[index]);
      const mean = means[index] / (1 - MEAN_DECAY ** stepCount);
      const meanSquare = meanSquares[index] / (1 - SQUARE_DECAY ** stepCount);
      weights[index] -=
        (learningRate * mean) / (Math.sqrt(meanSquare) + EPSILON);
    });
    gradients.fill(0);
  };
}
