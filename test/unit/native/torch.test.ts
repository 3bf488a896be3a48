import {createTorch} from '../../../src/native/torch';
import {createNativeEvent} from '../../helpers/nativeModules';

const STROBE = {durationsMs: [25, 25], isRepeating: true, level: 5};

function setUpTorch(maxStrength = 45) {
  const native = {
    getMaxStrength: () => maxStrength,
    turnOn: jest.fn(),
    playPattern: jest.fn(),
    turnOff: jest.fn(),
    onStep: createNativeEvent(),
    onStop: createNativeEvent(),
  };
  return {
    native,
    torch: createTorch(native),
    onStep: jest.fn(),
    onStop: jest.fn(),
  };
}

it.each([
  [0, {hasTorch: false, hasStrengthLevels: false}],
  [1, {hasTorch: true, hasStrengthLevels: false}],
  [2, {hasTorch: true, hasStrengthLevels: true}],
])('maps a maximum strength of %d to %j', async (maxStrength, expected) => {
  expect(await setUpTorch(maxStrength).torch.getCapability()).toEqual(expected);
});

it.each([
  [1, [1, 1, 1, 1, 1]],
  [3, [1, 2, 2, 3, 3]],
  [5, [1, 2, 3, 4, 5]],
  [45, [1, 12, 23, 34, 45]],
  [100, [1, 26, 51, 75, 100]],
])('spreads five levels over %d strengths as %j', (maxStrength, expected) => {
  const {native, torch, onStop} = setUpTorch(maxStrength);

  [1, 2, 3, 4, 5].forEach(level => torch.turnOn({level, onStop}));

  expect(native.turnOn.mock.calls.map(([, strength]) => strength)).toEqual(
    expected,
  );
});

it('sends a pattern in one synchronous call, without step events', () => {
  const {native, torch, onStop} = setUpTorch();

  torch.playPattern({...STROBE, onStop});

  expect(native.playPattern.mock.calls).toEqual([
    [1, 45, [25, 25], true, false],
  ]);
});

it('requests step events for a command with onStep', () => {
  const {native, torch, onStep, onStop} = setUpTorch();

  torch.playPattern({...STROBE, onStep, onStop});

  expect(native.playPattern).toHaveBeenCalledWith(1, 45, [25, 25], true, true);
});

it('accepts a pattern with 0 ms steps', () => {
  const {native, torch, onStop} = setUpTorch();

  torch.playPattern({...STROBE, durationsMs: [0, 0, 40], onStop});

  expect(native.playPattern).toHaveBeenCalledTimes(1);
});

it.each([[[]], [[0, 0]], [[25, -25]], [[25, NaN]], [[Infinity]]])(
  'rejects the pattern %p',
  durationsMs => {
    const {torch, onStop} = setUpTorch();

    expect(() => torch.playPattern({...STROBE, durationsMs, onStop})).toThrow(
      'durationsMs must be finite and non-negative with a positive sum',
    );
  },
);

it('reports the steps of the latest command', () => {
  const {native, torch, onStep, onStop} = setUpTorch();
  torch.playPattern({...STROBE, onStep, onStop});

  native.onStep.emit({commandId: 1, stepIndex: 1, cycleIndex: 7});

  expect(onStep.mock.calls).toEqual([[{stepIndex: 1, cycleIndex: 7}]]);
});

it('reports only the first stop of a command', () => {
  const {native, torch, onStop} = setUpTorch();
  torch.turnOn({level: 5, onStop});

  native.onStop.emit({commandId: 1, reason: 'external'});
  native.onStop.emit({commandId: 1, reason: 'background'});

  expect(onStop.mock.calls).toEqual([['external']]);
});

it('drops a step that follows the stop of its command', () => {
  const {native, torch, onStep, onStop} = setUpTorch();
  torch.playPattern({...STROBE, onStep, onStop});

  native.onStop.emit({commandId: 1, reason: 'failed'});
  native.onStep.emit({commandId: 1, stepIndex: 0, cycleIndex: 0});

  expect(onStep).not.toHaveBeenCalled();
});

it('drops the events of a replaced command', () => {
  const {native, torch, onStep, onStop} = setUpTorch();
  torch.playPattern({...STROBE, onStep, onStop});
  torch.playPattern({...STROBE, onStep, onStop});

  native.onStep.emit({commandId: 1, stepIndex: 1, cycleIndex: 0});
  native.onStop.emit({commandId: 1, reason: 'failed'});

  expect(onStep).not.toHaveBeenCalled();
  expect(onStop).not.toHaveBeenCalled();
});

it('drops a stop that arrives after turnOff', () => {
  const {native, torch, onStop} = setUpTorch();
  torch.turnOn({level: 5, onStop});

  torch.turnOff();
  native.onStop.emit({commandId: 1, reason: 'failed'});

  expect(native.turnOff).toHaveBeenCalledTimes(1);
  expect(onStop).not.toHaveBeenCalled();
});

it('keeps a command that is sent from onStop', () => {
  const {native, torch, onStop} = setUpTorch();
  torch.turnOn({level: 5, onStop: () => torch.turnOn({level: 1, onStop})});

  native.onStop.emit({commandId: 1, reason: 'external'});
  native.onStop.emit({commandId: 2, reason: 'unavailable'});

  expect(onStop.mock.calls).toEqual([['unavailable']]);
});
