import {
  applyLayer,
  getFrameSpan,
  type ConvolutionLayer,
} from '../../src/domain/dsp/convolutionLayer';
import type {Loss} from './phaseLoss';

export interface TrainableLayer {
  shape: ConvolutionLayer;
  weights: Float64Array;
  /** The derivative of the loss by each weight. */
  gradients: Float64Array;
}

function computeOutputs(
  {shape, weights}: TrainableLayer,
  inputs: Float64Array,
) {
  const frameCount = inputs.length / shape.inputCount - getFrameSpan(shape) + 1;
  const outputs = new Float64Array(frameCount * shape.outputCount);
  applyLayer(shape, weights, inputs, outputs);
  return outputs;
}

/** Adds to the layer's `gradients`, and returns those of `inputs`. */
function backpropagateLayer(
  {shape, weights, gradients}: TrainableLayer,
  inputs: Float64Array,
  outputs: Float64Array,
  outputGradients: Float64Array,
): Float64Array {
  const {inputCount, outputCount, frameOffsets, negativeSlope} = shape;
  const inputGradients = new Float64Array(inputs.length);
  const weightsPerOutput = weights.length / outputCount;
  for (let outputIndex = 0; outputIndex < outputs.length; outputIndex++) {
    const frameIndex = Math.floor(outputIndex / outputCount);
    const slope = outputs[outputIndex] > 0 ? 1 : negativeSlope;
    const gradient = slope * outputGradients[outputIndex];
    let weightIndex = (outputIndex % outputCount) * weightsPerOutput;
    gradients[weightIndex++] += gradient;
    for (const frameOffset of frameOffsets) {
      const startIndex = (frameIndex + frameOffset) * inputCount;
      for (let index = startIndex; index < startIndex + inputCount; index++) {
        inputGradients[index] += gradient * weights[weightIndex];
        gradients[weightIndex++] += gradient * inputs[index];
      }
    }
  }
  return inputGradients;
}

/**
 * Applies `layers` to `inputs`, adds the loss's derivatives to their `gradients`,
 * and returns its value.
 */
export function accumulateGradients(
  layers: TrainableLayer[],
  inputs: Float64Array,
  computeLoss: (outputs: Float64Array) => Loss,
): number {
  const signals = [inputs];
  layers.forEach((layer, index) => {
    signals.push(computeOutputs(layer, signals[index]));
  });
  const loss = computeLoss(signals[layers.length]);

  let gradients = loss.gradients;
  for (let index = layers.length - 1; index >= 0; index--) {
    gradients = backpropagateLayer(
      layers[index],
      signals[index],
      signals[index + 1],
      gradients,
    );
  }
  return loss.value;
}
