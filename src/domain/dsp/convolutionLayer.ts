/** One layer of a network that convolves over time. */
export interface ConvolutionLayer {
  inputCount: number;
  outputCount: number;
  /** The input frames that make one output frame, counted from the oldest. */
  frameOffsets: readonly number[];
  /** The gain for a negative sum. A layer with 1 is linear. */
  negativeSlope: number;
}

/** Returns the number of consecutive input frames that one output frame spans. */
export function getFrameSpan({frameOffsets}: ConvolutionLayer): number {
  return Math.max(...frameOffsets) + 1;
}

/**
 * Fills `outputs`. Both signals hold consecutive frames, oldest first. For each
 * output of a frame, `weights` holds a bias, then a weight per frame offset and input.
 */
export function applyLayer(
  {inputCount, outputCount, frameOffsets, negativeSlope}: ConvolutionLayer,
  weights: Float64Array,
  inputs: Float64Array,
  outputs: Float64Array,
) {
  const frameCount = outputs.length / outputCount;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    let weightIndex = 0;
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      let sum = weights[weightIndex++];
      for (const frameOffset of frameOffsets) {
        const startIndex = (frameIndex + frameOffset) * inputCount;
        const endIndex = startIndex + inputCount;
        for (let index = startIndex; index < endIndex; index++) {
          sum += weights[weightIndex++] * inputs[index];
        }
      }
      outputs[frameIndex * outputCount + outputIndex] =
        sum > 0 ? sum : negativeSlope * sum;
    }
  }
}

/**
 * Returns a function that applies `layer` to one frame of a stream, which zeros
 * precede. Each call overwrites the previous result.
 */
export function createLayerStream(
  layer: ConvolutionLayer,
  weights: Float64Array,
) {
  const inputs = new Float64Array(getFrameSpan(layer) * layer.inputCount);
  const outputs = new Float64Array(layer.outputCount);

  return function computeOutputFrame(
    inputFrame: ArrayLike<number>,
  ): ArrayLike<number> {
    inputs.copyWithin(0, layer.inputCount);
    inputs.set(inputFrame, inputs.length - layer.inputCount);
    applyLayer(layer, weights, inputs, outputs);
    return outputs;
  };
}
