import {playTimedPattern} from '../../../src/domain/light/playTimedPattern';

function playPattern(durationsMs, isRepeating) {
  const listener = {onStep: jest.fn(), onComplete: jest.fn()};
  const stop = playTimedPattern({durationsMs, isRepeating}, listener);
  return {...listener, stop};
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

it('does not drift with fractional durations', () => {
  const {onStep} = playPattern([12.5, 12.5], true);

  jest.advanceTimersByTime(10_000);

  expect(onStep).toHaveBeenLastCalledWith({stepIndex: 0, cycleIndex: 400});
});

it('skips the steps that elapsed while its timer was late', () => {
  const {onStep} = playPattern([100, 100, 100, 100], true);
  const lateTimeMs = performance.now() + 350;
  jest.spyOn(performance, 'now').mockReturnValue(lateTimeMs);

  jest.advanceTimersByTime(100);

  expect(onStep.mock.calls.map(([step]) => step.stepIndex)).toEqual([0, 3]);
});

it('skips a 0 ms step', () => {
  const {onStep} = playPattern([0, 50, 40], false);

  expect(onStep.mock.calls).toEqual([[{stepIndex: 1, cycleIndex: 0}]]);
});

it('completes once after a single pattern', () => {
  const {onComplete} = playPattern([100, 100, 100], false);

  jest.advanceTimersByTime(1000);

  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('reports no step after it is stopped', () => {
  const {onStep, stop} = playPattern([100, 100], true);

  stop();
  jest.advanceTimersByTime(1000);

  expect(onStep).toHaveBeenCalledTimes(1);
});
