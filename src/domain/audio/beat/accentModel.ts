import {
  createLayerStream,
  type ConvolutionLayer,
} from '../../dsp/convolutionLayer';
import {FEATURE_COUNT} from './onsetDetector';

/** An accent belongs to the frame this long ago, so the model sees what follows it. */
export const ACCENT_DELAY_FRAMES = 20;

const HIDDEN_LAYER = {inputCount: 8, outputCount: 8, negativeSlope: 0.1};

/** Together the layers span 27 frames, or 0.6 s. */
export const ACCENT_LAYERS: readonly ConvolutionLayer[] = [
  {...HIDDEN_LAYER, frameOffsets: [0], inputCount: FEATURE_COUNT},
  {...HIDDEN_LAYER, frameOffsets: [0, 1, 2]},
  {...HIDDEN_LAYER, frameOffsets: [0, 3, 6]},
  {...HIDDEN_LAYER, frameOffsets: [0, 9, 18]},
  {...HIDDEN_LAYER, frameOffsets: [0], outputCount: 1, negativeSlope: 1},
];

/**
 * Returns a function that turns each frame's features into an accent: a score
 * whose mean is higher on the beat than at any other phase. `weights` has one
 * entry per layer.
 */
export function createAccentModel(weights: readonly number[][]) {
  const layerStreams = ACCENT_LAYERS.map((layer, layerIndex) =>
    createLayerStream(layer, Float64Array.from(weights[layerIndex])),
  );

  return function computeAccent(features: ArrayLike<number>): number {
    const outputFrame = layerStreams.reduce(
      (frame, computeOutputFrame) => computeOutputFrame(frame),
      features,
    );
    return outputFrame[0];
  };
}
