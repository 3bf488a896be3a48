import {createLowPassFilter} from '../../../src/domain/sensors/lowPass';
import {createReadings} from '../../helpers/sensorReadings';

function createPrimedFilter() {
  const filter = createLowPassFilter(0.15);
  filter.addReadings(createReadings([100, 0, 0], {durationMs: 20}));
  return filter;
}

it('moves 15% of the way for each sample at 50 Hz', () => {
  const filter = createPrimedFilter();

  filter.addReadings(
    createReadings([200, 0, 0], {startMs: 20, durationMs: 20}),
  );

  expect(filter.getOutput().vector[0]).toBeCloseTo(115);
});

it.each([10, 50, 500])(
  'has the same response after 100 ms at %i Hz',
  rateHz => {
    const filter = createPrimedFilter();

    filter.addReadings(
      createReadings([200, 0, 0], {
        startMs: 1000 / rateHz,
        durationMs: 100,
        rateHz,
      }),
    );

    expect(filter.getOutput().vector[0]).toBeCloseTo(155.63);
  },
);

it('keeps the magnitude of a vector that turns', () => {
  const filter = createPrimedFilter();

  filter.addReadings(
    createReadings([0, 100, 0], {startMs: 20, durationMs: 80}),
  );

  expect(filter.getOutput().magnitude).toBeCloseTo(100);
});

it('restarts from the first sample after a gap', () => {
  const filter = createPrimedFilter();

  filter.addReadings(
    createReadings([0, 0, 7], {startMs: 9000, durationMs: 20}),
  );

  expect(filter.getOutput().vector).toEqual([0, 0, 7]);
});
