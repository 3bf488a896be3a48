import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {convertSamples} from '../../src/native/sensorSamples';
import {pressButton, runAction} from '../helpers/actions';
import {
  createForce,
  createVibration,
  GRAVITY_MPS2,
} from '../helpers/motionSignals';
import {openMotionTool, SENSOR_KINDS} from '../helpers/motionTools';
import {expectLabel, renderTool} from '../helpers/renderTool';

describe.each([
  ['G-Force', 'G-force: 1.00 g'],
  ['Gyroscope', 'Rotation speed: 561.9 °/s'],
  ['Vibration', 'RMS: 0.00 m/s²'],
] as const)('%s', (title, expectedLabel) => {
  const kind = SENSOR_KINDS[title];

  it('waits for its first reading', async () => {
    await openMotionTool(title);

    expect(screen.getByText('Waiting for a reading')).toBeOnTheScreen();
  });

  it('explains a missing sensor', async () => {
    await renderTool(title, {missingSensors: [kind]});

    expect(screen.getByText('Not available on this device')).toBeOnTheScreen();
  });

  it('restarts a failed sensor on request', async () => {
    const {sensors, emitSignal} = await openMotionTool(title);
    await runAction(() => sensors.emitError(kind));

    await pressButton('Try again');
    await emitSignal(createForce(1), {durationMs: 400});

    expectLabel(expectedLabel);
  });

  it.each([
    ['a zero vector', [0, 0, 0], {}],
    ['NaN', [NaN, 0, 1], {}],
    ['a timestamp that goes back', [0, 0, GRAVITY_MPS2], {startMs: 0}],
  ])('shows no NaN for %s, and recovers', async (_, values, options) => {
    const {emitSignal} = await openMotionTool(title);
    await emitSignal(createForce(1));

    await emitSignal(() => values, options);
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
    await emitSignal(createForce(1), {durationMs: 400});

    expectLabel(expectedLabel);
  });
});

it('tries a failed sensor again when the user returns to the app', async () => {
  const {sensors, lifecycle} = await openMotionTool('G-Force');
  await runAction(() => sensors.emitError('accelerometer'));

  await runAction(() => lifecycle.setState('background'));
  await runAction(() => lifecycle.setState('active'));

  expect(sensors.streams.has('accelerometer')).toBe(true);
});

describe('G-Force', () => {
  it.each([
    ['android', 9.81],
    ['ios', -1],
  ] as const)(
    'reads +1.00 g face up, where %s reports z = %d',
    async (platform, z) => {
      const {emitSignal} = await openMotionTool('G-Force');
      const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
      const [{values}] = convertSamples('accelerometer', [0, 0, 0, z, 0]);
      platformProperty.restore();

      await emitSignal(() => values);

      expectLabel('G-force: 1.00 g');
      expectLabel('Z: +1.00 g');
    },
  );

  it('holds a peak of one 8 g sample between two display updates', async () => {
    const {emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(1));

    await emitSignal(createForce(8), {durationMs: 5});
    await emitSignal(createForce(1));

    expectLabel('G-force: 1.00 g');
    expectLabel('Peak: 8.00 g');
  });

  it('resets the peak to the current force', async () => {
    const {emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(3));
    await emitSignal(createForce(1));

    await pressButton('Reset');

    expectLabel('Peak: 1.00 g');
  });

  it('keeps the peak while the app is in the background', async () => {
    const {lifecycle, emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(3));

    await runAction(() => lifecycle.setState('background'));
    await runAction(() => lifecycle.setState('active'));
    await emitSignal(createForce(1));

    expectLabel('G-force: 1.00 g');
    expectLabel('Peak: 3.00 g');
  });
});

describe('Gyroscope', () => {
  async function rotateForOneSecond() {
    const {emitSignal} = await openMotionTool('Gyroscope');
    await emitSignal(() => [-Math.PI / 4, 0, Math.PI / 2], {durationMs: 1005});
  }

  it('shows the angle turned about each axis', async () => {
    await rotateForOneSecond();

    expectLabel('X turned: −45°');
    expectLabel('Y turned: 0°');
    expectLabel('Z turned: +90°');
  });

  it('resets the angles', async () => {
    await rotateForOneSecond();

    await pressButton('Reset');

    expect(screen.getAllByLabelText(/turned: 0°/)).toHaveLength(3);
  });
});

describe('Vibration', () => {
  async function measure12HzAt100HzSampling() {
    const device = await openMotionTool('Vibration');
    await device.emitSignal(createVibration(12), {
      durationMs: 4000,
      rateHz: 100,
    });
    return device;
  }

  it('uses the delivered 100 Hz, not the requested 200 Hz', async () => {
    const {sensors} = await measure12HzAt100HzSampling();

    expect(sensors.streams.get('accelerometer').rateHz).toBe(200);
    expectLabel('Dominant frequency: 12.0 Hz. 720 rpm');
    expectLabel('Spectrum: 0–50 Hz · 100 samples/s');
  });

  it('shows the RMS without gravity', async () => {
    await measure12HzAt100HzSampling();

    expectLabel('RMS: 0.71 m/s²');
  });

  it('measures only what follows a reset', async () => {
    const {emitSignal} = await measure12HzAt100HzSampling();

    await pressButton('Reset');
    await emitSignal(createForce(1), {durationMs: 1000, rateHz: 100});

    expect(screen.getByText('No steady vibration')).toBeOnTheScreen();
  });
});
