import {act, renderHook} from '@testing-library/react-native';
import {
  useMeasurement,
  useMeasurementStore,
} from '../../../src/hooks/useMeasurement';
import {advanceTimers} from '../../helpers/actions';

function createCounter() {
  let sampleCount = 0;
  return {addSample: () => (sampleCount += 1), getReading: () => sampleCount};
}

it('shows every sample in the next scheduled reading', async () => {
  const {result} = renderHook(() => useMeasurement(createCounter));

  for (let index = 0; index < 3; index++) {
    result.current.measurement.addSample();
    result.current.schedulePublish();
  }
  expect(result.current.reading).toBe(0);
  await advanceTimers(66);

  expect(result.current.reading).toBe(3);
});

it('keeps one measurement across renders', () => {
  const {result, rerender} = renderHook(() => useMeasurement(createCounter));
  result.current.measurement.addSample();

  rerender(undefined);
  act(() => result.current.publish());

  expect(result.current.reading).toBe(1);
});

it('computes no reading after it unmounts', async () => {
  const getReading = jest.fn();
  const {result, unmount} = renderHook(() =>
    useMeasurement(() => ({getReading})),
  );
  result.current.schedulePublish();
  getReading.mockClear();

  unmount();
  await advanceTimers(1000);

  expect(getReading).not.toHaveBeenCalled();
});

it('does not re-render the caller of useMeasurementStore', () => {
  const useCounterStore = jest.fn(() => useMeasurementStore(createCounter));
  const {result} = renderHook(useCounterStore);

  result.current.measurement.addSample();
  act(() => result.current.store.publish());

  expect(useCounterStore).toHaveBeenCalledTimes(1);
});
