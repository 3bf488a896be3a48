import {
  applyLayer,
  createLayerStream,
} from '../../../src/domain/dsp/convolutionLayer';

const layer = {
  inputCount: 1,
  outputCount: 1,
  frameOffsets: [0],
  negativeSlope: 1,
};

function computeTwoOutputs(overrides, weights: number[], inputs: number[]) {
  const outputs = new Float64Array(2);
  applyLayer(
    {...layer, ...overrides},
    Float64Array.from(weights),
    Float64Array.from(inputs),
    outputs,
  );
  return [...outputs];
}

describe('applyLayer', () => {
  it('adds a bias and the weighted inputs for each output', () => {
    const shape = {inputCount: 2, outputCount: 2};
    const weights = [1, 10, 100, 5, 0, -1];

    expect(computeTwoOutputs(shape, weights, [2, 3])).toEqual([321, 2]);
  });

  it('reads the frames at its offsets', () => {
    const shape = {frameOffsets: [0, 2]};

    expect(computeTwoOutputs(shape, [0, 10, 1], [1, 2, 3, 4])).toEqual([
      13, 24,
    ]);
  });

  it('scales only a negative sum by the negative slope', () => {
    expect(computeTwoOutputs({negativeSlope: 0.25}, [0, 1], [4, -4])).toEqual([
      4, -1,
    ]);
  });
});

describe('createLayerStream', () => {
  it('treats the frames before the stream as zeros', () => {
    const computeOutputFrame = createLayerStream(
      {...layer, frameOffsets: [0, 2]},
      Float64Array.of(0, 10, 1),
    );

    const outputs = [1, 2, 3, 4].map(input => computeOutputFrame([input])[0]);

    expect(outputs).toEqual([1, 2, 13, 24]);
  });
});
