import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {Rect} from 'react-native-svg';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {createPoseValues} from '../helpers/poses';
import {restartApp} from '../helpers/renderApp';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues, openTool} from '../helpers/tools';

const emitRoll = (device, rollDeg: number) =>
  emitSensorValues(device, createPoseValues({rollDeg}));

it('shows pitch and roll when flat', async () => {
  const device = await renderTool('Level');

  await emitSensorValues(device, createPoseValues({pitchDeg: -3, rollDeg: 4}));

  expectLabel('Tilt 5.0°. Left is high');
  expectLabel('Pitch: −3.0°');
  expectLabel('Roll: 4.0°');
});

it('moves the bubble of the tube to the high end when on edge', async () => {
  const device = await renderTool('Level');

  await emitSensorValues(device, {accelerometer: [0.349, 10, 0]});

  const {transform} = getAnimatedStyle(screen.getByTestId('level-bubble'));
  expect(transform[0].translateX).toBeGreaterThan(0);
  expect(screen.getByText('On edge')).toBeOnTheScreen();
  expectLabel('Tilt 2.0°. Right is high');
});

describe.each([
  ['flat', {level: [0, 0, 9.81], tilted: [0.5, 0, 9.8]}],
  ['on edge', {level: [0, 9.81, 0], tilted: [0.5, 9.8, 0]}],
])('the bubble when %s', (_, {level, tilted}) => {
  function getBubbleColor() {
    const [shape] = screen.getByTestId('level-bubble').findAllByType(Rect);
    return shape.props.fill;
  }

  it('turns green on reaching level', async () => {
    const device = await renderTool('Level');
    await emitSensorValues(device, {accelerometer: tilted});

    await emitSensorValues(device, {accelerometer: level});

    expect(getBubbleColor()).toBe('#4fd98f');
  });

  it('turns amber on leaving level', async () => {
    const device = await renderTool('Level');
    await emitSensorValues(device, {accelerometer: level});

    await emitSensorValues(device, {accelerometer: tilted});

    expect(getBubbleColor()).toBe('#ffb938');
  });
});

it('ticks once on reaching level', async () => {
  const device = await renderTool('Level');
  device.haptics.tickCount = 0;

  for (const rollDeg of [3, 0.1, 0.4, 0.1]) {
    await emitRoll(device, rollDeg);
  }

  expect(device.haptics.tickCount).toBe(1);
});

it('holds the reading until Resume', async () => {
  const device = await renderTool('Level');
  await emitRoll(device, 2);

  await pressButton('Hold');
  await emitRoll(device, 7);
  expectLabel('Tilt 2.0°. Left is high. Held');

  await pressButton('Resume');
  await emitRoll(device, 7);
  expectLabel('Tilt 7.0°. Left is high');
});

it('stores the zero from after the press has stopped rocking the phone', async () => {
  const device = await renderTool('Level');
  await emitRoll(device, 4);
  await pressButton('Calibrate zero');
  await emitSensorValues(device, createPoseValues({rollDeg: 2}), {
    durationMs: 1000,
  });
  await advanceTimers(500);

  const restartedDevice = await restartApp(device);
  await openTool('Level');
  await emitRoll(restartedDevice, 2);

  expectLabel('Tilt 0.0°. Level');
  expect(screen.getByText('Flat · from your zero')).toBeOnTheScreen();
});

it('cancels a calibration when the app is left', async () => {
  const device = await renderTool('Level');
  await emitRoll(device, 2);
  await pressButton('Calibrate zero');

  await runAction(() => device.lifecycle.setState('background'));
  await runAction(() => device.lifecycle.setState('active'));
  await advanceTimers(2000);
  await emitRoll(device, 2);

  expectLabel('Roll: 2.0°');
});

it('resets the zero', async () => {
  const device = await renderTool('Level', {calibration: {levelRollOffset: 2}});
  await emitRoll(device, 2);

  await pressButton('Reset zero');
  await emitRoll(device, 2);

  expectLabel('Roll: 2.0°');
});

it('restores a reset zero on Undo', async () => {
  const device = await renderTool('Level', {calibration: {levelRollOffset: 2}});
  await emitRoll(device, 2);
  await pressButton('Reset zero');

  await pressButton('Undo');
  await emitRoll(device, 2);

  expectLabel('Roll: 0.0°');
});
