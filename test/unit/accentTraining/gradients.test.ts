import {createAdamOptimizer} from '../../../scripts/accentTraining/adam';
import {accumulateGradients} from '../../../scripts/accentTraining/backpropagation';
import {
  addMagnitudePenalty,
  computePhaseLoss,
} from '../../../scripts/accentTraining/phaseLoss';
import {createRandom} from '../../../scripts/beatCorpus/random';

describe('computePhaseLoss', () => {
  it.each([
    // -ln(probability of the beat + 0.02)
    ['equal at three offsets', [0, 0, 0, 0, 0, 0], 1.04],
    ['on the beats', [0, 20, 0, 0, 20, 0], -0.02],
    ['off the beats', [20, 0, 0, 20, 0, 0], 3.91],
  ])('scores accents that are %s', (_, accents, expectedLoss) => {
    expect(computePhaseLoss(accents, [1, 4], 1).value).toBeCloseTo(
      expectedLoss,
    );
  });
});

describe('accumulateGradients', () => {
  const {drawNumber} = createRandom('gradients');
  const drawValues = (length: number) =>
    Array.from({length}, () => drawNumber(-1, 1));
  const shapes = [
    {inputCount: 2, outputCount: 2, frameOffsets: [0, 2], negativeSlope: 0.1},
    {inputCount: 2, outputCount: 1, frameOffsets: [0, 1], negativeSlope: 1},
  ];
  const inputs = drawValues(18);

  function evaluateNetwork(weights: number[]) {
    const layers = [weights.slice(0, 10), weights.slice(10)].map(
      (layerWeights, index) => ({
        shape: shapes[index],
        weights: layerWeights,
        gradients: layerWeights.map(() => 0),
      }),
    );
    const loss = accumulateGradients(layers, inputs, accents =>
      addMagnitudePenalty(computePhaseLoss(accents, [1, 4], 1), accents),
    );
    return {loss, gradients: layers.flatMap(layer => layer.gradients)};
  }

  it('equals the finite difference of the loss for every weight', () => {
    const weights = drawValues(15);
    const step = 1e-7;
    const {loss, gradients} = evaluateNetwork(weights);

    const differences = weights.map(
      (weight, index) =>
        (evaluateNetwork(weights.with(index, weight + step)).loss - loss) /
        step,
    );

    expect(gradients).toEqual(
      differences.map(difference => expect.closeTo(difference, 5)),
    );
  });
});

describe('createAdamOptimizer', () => {
  it('first moves each weight by the learning rate, against its gradient', () => {
    const layer = {weights: [1, 1], gradients: [50, -0.2]};

    createAdamOptimizer(layer)(0.1);

    expect(layer.weights).toEqual([
      expect.closeTo(0.9, 5),
      expect.closeTo(1.1, 5),
    ]);
  });

  it('clears the gradients', () => {
    const layer = {weights: [1, 1], gradients: [50, -0.2]};

    createAdamOptimizer(layer)(0.1);

    expect(layer.gradients).toEqual([0, 0]);
  });
});
