import {createReadingStore} from '../../../src/stores/readingStore';

function createCounterStore(intervalMs = 100) {
  let computeCount = 0;
  return createReadingStore(() => computeCount++, intervalMs);
}

afterEach(() => jest.runAllTimers());

it('publishes once for many requests within an interval', () => {
  const store = createCounterStore();

  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 5) {
    store.schedulePublish();
    jest.advanceTimersByTime(5);
  }

  expect(store.getState().reading).toBe(10);
});

it('replaces a scheduled update with an immediate one', () => {
  const store = createCounterStore();
  store.schedulePublish();

  store.publish();

  expect(store.getState().reading).toBe(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('publishes stores of one interval together', () => {
  const first = createCounterStore();
  const second = createCounterStore();

  first.schedulePublish();
  jest.advanceTimersByTime(70);
  second.schedulePublish();
  jest.advanceTimersByTime(30);

  expect([first.getState().reading, second.getState().reading]).toEqual([1, 1]);
});

it('keeps stores of different intervals apart', () => {
  const fast = createCounterStore(100);
  const slow = createCounterStore(500);

  slow.schedulePublish();
  fast.schedulePublish();
  jest.advanceTimersByTime(100);

  expect([fast.getState().reading, slow.getState().reading]).toEqual([1, 0]);
});

it('cancels one store without affecting another', () => {
  const cancelled = createCounterStore();
  const other = createCounterStore();
  cancelled.schedulePublish();
  other.schedulePublish();

  cancelled.cancelPublish();
  jest.advanceTimersByTime(100);

  expect(cancelled.getState().reading).toBe(0);
  expect(other.getState().reading).toBe(1);
});
