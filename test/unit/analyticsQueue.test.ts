import {createAnalyticsQueue} from '../../src/domain/analyticsQueue';

it('keeps only the newest 200 events', () => {
  const queue = createAnalyticsQueue();

  for (let index = 0; index < 250; index++) {
    queue.track('event', {index});
  }

  expect(queue.getEvents()).toHaveLength(200);
  expect(queue.getEvents()[0].props).toEqual({index: 50});
});

it('is empty after it is cleared', () => {
  const queue = createAnalyticsQueue();
  queue.track('event', {});

  queue.clear();

  expect(queue.getEvents()).toEqual([]);
});
