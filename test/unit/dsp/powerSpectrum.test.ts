import {findSpectralPeak, interpolatePeak} from '../../../src/domain/dsp/peaks';
import {createPowerSpectrum} from '../../../src/domain/dsp/powerSpectrum';

const FRAME_SIZE = 128;

function computeSinePowers(cycleCount: number, amplitude: number, offset = 0) {
  return createPowerSpectrum(FRAME_SIZE)(
    Array.from(
      {length: FRAME_SIZE},
      (_, index) =>
        offset +
        amplitude * Math.sin((2 * Math.PI * cycleCount * index) / FRAME_SIZE),
    ),
  );
}

it('gives the mean square of a sine at its bin', () => {
  expect(computeSinePowers(10, 4)[10]).toBeCloseTo(8, 6);
});

it('removes a DC offset', () => {
  expect(computeSinePowers(10, 4, 1000)[0]).toBeCloseTo(0, 6);
});

it.each([10, 10.25, 10.5, 31.8])('locates a peak at bin %d', bin => {
  expect(findSpectralPeak(computeSinePowers(bin, 1), 1).position).toBeCloseTo(
    bin,
    1,
  );
});

it('finds no peak in silence', () => {
  expect(findSpectralPeak(computeSinePowers(10, 0), 1)).toBeNull();
});

it('ignores the slope of a peak below the first bin', () => {
  const powers = Float64Array.of(0, 100, 50, 1, 4, 1, 0);

  expect(findSpectralPeak(powers, 2).position).toBe(4);
});

it('interpolates the vertex of a parabola', () => {
  expect(interpolatePeak(0, 4, 4)).toEqual({position: 0.5, value: 4.5});
});
