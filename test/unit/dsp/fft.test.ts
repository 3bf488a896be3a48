import fc from 'fast-check';
import {createRealFft} from '../../../src/domain/dsp/fft';

function sumProducts(
  frame: number[],
  bin: number,
  basis: (angle: number) => number,
) {
  return frame.reduce(
    (sum, sample, index) =>
      sum + sample * basis((-2 * Math.PI * bin * index) / frame.length),
    0,
  );
}

it('matches the definition of the DFT', () => {
  const frames = fc.constantFrom(2, 4, 8, 16, 32, 64).chain(size =>
    fc.array(fc.integer({min: -32_768, max: 32_767}), {
      minLength: size,
      maxLength: size,
    }),
  );

  fc.assert(
    fc.property(frames, frame => {
      const {real, imaginary} = createRealFft(frame.length)(frame);

      for (let bin = 0; bin <= frame.length / 2; bin++) {
        expect(real[bin]).toBeCloseTo(sumProducts(frame, bin, Math.cos), 5);
        expect(imaginary[bin]).toBeCloseTo(
          sumProducts(frame, bin, Math.sin),
          5,
        );
      }
    }),
    {numRuns: 30},
  );
});

it('keeps no state between frames', () => {
  const transformFrame = createRealFft(4);
  transformFrame([9, -4, 7, 1]);

  expect([...transformFrame([1, 0, 0, 0]).real]).toEqual([1, 1, 1]);
});

it.each([0, 1, 1000, NaN])('rejects the frame size %d', frameSize => {
  expect(() => createRealFft(frameSize)).toThrow(
    `frameSize must be a power of two, received ${frameSize}`,
  );
});

it('rejects a frame of another length', () => {
  expect(() => createRealFft(4)([1, 2])).toThrow(
    'frame.length must be 4, received 2',
  );
});
