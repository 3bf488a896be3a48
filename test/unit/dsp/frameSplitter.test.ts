import {createFrameSplitter} from '../../../src/domain/dsp/frameSplitter';
import {splitIntoChunks} from '../../helpers/audio';

const SAMPLES = Int16Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9);

describe.each([1, 2, 4, 9])('in chunks of %d', chunkSize => {
  it.each([
    ['overlapping', 2, ['123', '345', '567', '789']],
    ['adjacent', 3, ['123', '456', '789']],
    ['separated', 5, ['123', '678']],
  ])('cuts %s frames', (_, hopSize, expectedFrames) => {
    const frames: string[] = [];
    const addSamples = createFrameSplitter(3, hopSize, frame =>
      frames.push(frame.join('')),
    );

    splitIntoChunks(SAMPLES, chunkSize).forEach(addSamples);

    expect(frames).toEqual(expectedFrames);
  });
});
