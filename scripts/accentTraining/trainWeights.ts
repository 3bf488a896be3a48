import {
  ACCENT_DELAY_FRAMES,
  ACCENT_LAYERS,
} from '../../src/domain/audio/beat/accentModel';
import {FEATURE_COUNT} from '../../src/domain/audio/beat/onsetDetector';
import {
  getFrameSpan,
  type ConvolutionLayer,
} from '../../src/domain/dsp/convolutionLayer';
import {createRandom, type Random} from '../beatCorpus/random';
import {createAdamOptimizer} from './adam';
import {accumulateGradients, type TrainableLayer} from './backpropagation';
import {addMagnitudePenalty, computePhaseLoss} from './phaseLoss';
import type {TrainingClip} from './trainingClips';

const EXAMPLE_BEAT_COUNT = 12;
/** The beats at either end of a clip that lack the frames around them. */
const MARGIN_BEAT_COUNT = 3;
const MAX_LEARNING_RATE = 0.01;
/** The frames that the model reads before the one that an accent belongs to. */
const CONTEXT_FRAME_COUNT =
  ACCENT_LAYERS.reduce((sum, layer) => sum + getFrameSpan(layer) - 1, 0) -
  ACCENT_DELAY_FRAMES;

interface TrainingOptions {
  stepCount: number;
  batchSize: number;
  onStep?(stepIndex: number, meanLoss: number): void;
}

function createLayer(shape: ConvolutionLayer, random: Random): TrainableLayer {
  const fanIn = shape.frameOffsets.length * shape.inputCount;
  const weights = Float64Array.from(
    {length: shape.outputCount * (1 + fanIn)},
    () => random.drawNumber(-1, 1) / Math.sqrt(fanIn),
  );
  return {shape, weights, gradients: new Float64Array(weights.length)};
}

/** Returns a run of beats. `beatFrameIndices` refers to the accents of `features`. */
function drawExample(clips: TrainingClip[], {drawIndex}: Random) {
  const clip = clips[drawIndex(clips.length)];
  const candidates = clip.beatFrameIndices.slice(
    MARGIN_BEAT_COUNT,
    -MARGIN_BEAT_COUNT,
  );
  const beatFrameIndices = candidates
    .slice(drawIndex(candidates.length - EXAMPLE_BEAT_COUNT + 1))
    .slice(0, EXAMPLE_BEAT_COUNT);
  const halfPeriodFrames = Math.ceil(
    (beatFrameIndices[1] - beatFrameIndices[0]) / 2,
  );
  const startIndex = beatFrameIndices[0] - halfPeriodFrames;
  const endIndex =
    beatFrameIndices[EXAMPLE_BEAT_COUNT - 1] + halfPeriodFrames + 1;
  return {
    features: clip.features.subarray(
      (startIndex - CONTEXT_FRAME_COUNT) * FEATURE_COUNT,
      (endIndex + ACCENT_DELAY_FRAMES) * FEATURE_COUNT,
    ),
    beatFrameIndices: beatFrameIndices.map(index => index - startIndex),
    halfPeriodFrames,
  };
}

/** Returns the weights of each of `ACCENT_LAYERS`. The same input gives the same result. */
export function trainWeights(
  clips: TrainingClip[],
  {stepCount, batchSize, onStep}: TrainingOptions,
): number[][] {
  const random = createRandom('accent');
  const layers = ACCENT_LAYERS.map(shape => createLayer(shape, random));
  const optimizers = layers.map(createAdamOptimizer);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    let lossSum = 0;
    for (let exampleIndex = 0; exampleIndex < batchSize; exampleIndex++) {
      const {features, beatFrameIndices, halfPeriodFrames} = drawExample(
        clips,
        random,
      );
      lossSum += accumulateGradients(layers, features, accents =>
        addMagnitudePenalty(
          computePhaseLoss(accents, beatFrameIndices, halfPeriodFrames),
          accents,
        ),
      );
    }
    const learningRate = MAX_LEARNING_RATE * (1 - stepIndex / stepCount);
    optimizers.forEach(updateWeights => updateWeights(learningRate));
    onStep?.(stepIndex, lossSum / batchSize);
  }
  return layers.map(layer => [...layer.weights]);
}
