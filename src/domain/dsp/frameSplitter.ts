/**
 * Returns a function that accepts chunks of any size and calls `onFrame` with
 * the latest `frameSize` samples every `hopSize` samples. The frame is reused.
 */
export function createFrameSplitter(
  frameSize: number,
  hopSize: number,
  onFrame: (frame: Int16Array) => void,
) {
  const frame = new Int16Array(frameSize);
  /** Negative while skipping the samples between frames that do not overlap. */
  let writeIndex = 0;

  return function addSamples(samples: Int16Array) {
    let readIndex = 0;
    while (readIndex < samples.length) {
      const endIndex = writeIndex < 0 ? 0 : frameSize;
      const count = Math.min(endIndex - writeIndex, samples.length - readIndex);
      if (writeIndex >= 0) {
        frame.set(samples.subarray(readIndex, readIndex + count), writeIndex);
      }
      readIndex += count;
      writeIndex += count;
      if (writeIndex === frameSize) {
        onFrame(frame);
        frame.copyWithin(0, hopSize);
        writeIndex -= hopSize;
      }
    }
  };
}
