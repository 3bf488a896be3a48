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

it('publishes at most 15 times a second across stores of any interval', () => {
  const publishTimesMs = new Set<number>();
  const stores = [20, 66, 100, 125, 250].map(createCounterStore);
  stores.forEach(store =>
    store.subscribe(() => publishTimesMs.add(Date.now())),
  );

  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs++) {
    stores.forEach(store => store.schedulePublish());
    jest.advanceTimersByTime(1);
  }

  expect(publishTimesMs.size).toBe(15);
});

it('does not publish a slow store with each update of a fast one', () => {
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

  jest.advanceTimersByTime(50);
  cancelled.cancelPublish();
  jest.advanceTimersByTime(50);

  expect(cancelled.getState().reading).toBe(0);
  expect(other.getState().reading).toBe(1);
});
