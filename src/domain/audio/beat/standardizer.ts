/** About 0.4 s: a swell of noise, such as applause, is part of the mean. */
const MEAN_FRAME_COUNT = 16;
/** About 3 s, after which a loud passage no longer masks a quiet one. */
const VARIANCE_FRAME_COUNT = 128;

/** Returns a function that gives each value's running z-score. */
export function createStandardizer() {
  const squaredDeviations = new Float64Array(VARIANCE_FRAME_COUNT);
  let squareSum = 0;
  let mean = 0;
  let frameCount = 0;

  return function standardizeValue(value: number, minVariance: number): number {
    frameCount += 1;
    mean += (value - mean) / Math.min(frameCount, MEAN_FRAME_COUNT);
    const deviation = value - mean;
    const index = frameCount % VARIANCE_FRAME_COUNT;
    squareSum += deviation * deviation - squaredDeviations[index];
    squaredDeviations[index] = deviation * deviation;

    const variance = squareSum / Math.min(frameCount, VARIANCE_FRAME_COUNT);
    // Only digital silence has a `minVariance` of 0.
    return minVariance > 0
      ? deviation / Math.sqrt(Math.max(variance, minVariance))
      : 0;
  };
}
