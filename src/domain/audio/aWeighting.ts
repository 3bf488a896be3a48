/** The pole frequencies of the A curve in IEC 61672-1. */
const HIGH_PASS_POLES_HZ = [20.6, 20.6, 107.7, 737.9];
const LOW_PASS_POLES_HZ = [12_194, 12_194];
/** The curve is 0 dB here. */
const REFERENCE_HZ = 1000;

/**
 * Returns a first-order filter, by the bilinear transform, with unit gain at
 * `REFERENCE_HZ`. `zero` is 1 for a high-pass and -1 for a low-pass.
 */
function createSection(poleHz: number, zero: 1 | -1, sampleRateHz: number) {
  const halfAngle = (Math.PI * poleHz) / sampleRateHz;
  const pole = (1 - halfAngle) / (1 + halfAngle);
  const angle = (2 * Math.PI * REFERENCE_HZ) / sampleRateHz;
  const computeDistance = (root: number) =>
    Math.hypot(Math.cos(angle) - root, Math.sin(angle));
  const gain = computeDistance(pole) / computeDistance(zero);
  let lastInput: number | undefined;
  let lastOutput = 0;

  return function filterInPlace(samples: Float64Array) {
    // Starting from the first sample keeps a DC offset from acting as a step.
    let previousInput = lastInput ?? samples[0];
    let output = lastOutput;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index];
      output = gain * (input - zero * previousInput) + pole * output;
      previousInput = input;
      samples[index] = output;
    }
    lastInput = previousInput;
    lastOutput = output;
  };
}

/**
 * Returns a function that A-weights consecutive blocks of `blockSize` samples.
 * Each call overwrites the previous result.
 */
export function createAWeighting(sampleRateHz: number, blockSize: number) {
  const sections = [
    ...HIGH_PASS_POLES_HZ.map(poleHz => createSection(poleHz, 1, sampleRateHz)),
    ...LOW_PASS_POLES_HZ.map(poleHz => createSection(poleHz, -1, sampleRateHz)),
  ];
  const output = new Float64Array(blockSize);

  return function applyAWeighting(block: Int16Array): Float64Array {
    output.set(block);
    sections.forEach(filterInPlace => filterInPlace(output));
    return output;
  };
}
