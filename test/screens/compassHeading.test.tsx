import {screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import type {FakeServices} from '../fakes/createFakeServices';
import {
  advanceTimers,
  pressButton,
  runAction,
  selectOption,
} from '../helpers/actions';
import {createFix} from '../helpers/locationFixes';
import {createPoseValues, createTurnStreams} from '../helpers/poses';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues} from '../helpers/tools';

function getRoseRotationDeg() {
  const {transform} = getAnimatedStyle(screen.getByTestId('compass-rose'));
  return parseFloat(transform[0].rotate);
}

it('shows the heading and field of a tilted phone', async () => {
  const device = await renderTool('Compass');

  await emitSensorValues(
    device,
    createPoseValues({headingDeg: 38, pitchDeg: -35, rollDeg: 20}, 48.2),
  );

  expectLabel('Heading 38° magnetic, north-east');
  expectLabel(/^Magnetic field: 48.2 µT/);
  expect(screen.getByText('NE')).toBeOnTheScreen();
});

it('passes through north from 359° to 1°, and never shows 360°', async () => {
  const device = await renderTool('Compass');
  await emitSensorValues(device, createPoseValues({headingDeg: 359}));
  const headingTexts = new Set<string>();
  const rotationsDeg: number[] = [];

  for (const headingDeg of [359, 359.8, 359.8, 1, 1, 1, 1, 1, 1]) {
    await emitSensorValues(device, createPoseValues({headingDeg}), {
      durationMs: 100,
    });
    await advanceTimers(40);
    headingTexts.add(screen.getByText(/^\d+°$/).props.children);
    rotationsDeg.push(Math.round(getRoseRotationDeg()));
  }

  expect([...headingTexts]).toEqual(['359°', '0°', '1°']);
  expect([...new Set(rotationsDeg)]).toEqual([-359, -360, -361]);
});

it('shows 355° magnetic as 8° true at a declination of 13° east', async () => {
  jest.setSystemTime(new Date('2026-06-01T12:00:00Z'));
  const device = await renderTool('Compass');
  await emitSensorValues(device, createPoseValues({headingDeg: 355}));
  await runAction(() => device.location.emitFix(createFix()));
  await advanceTimers(100);

  await selectOption('True north');

  expectLabel('Heading 8° true, north');
  expect(screen.getByText('Declination 13.0° east')).toBeOnTheScreen();
});

it('keeps a heading labelled magnetic when location is denied for true north', async () => {
  const device = await renderTool('Compass', {
    permissions: {location: 'denied'},
  });
  await emitSensorValues(device, createPoseValues({headingDeg: 90}));

  await selectOption('True north');
  await runAction(() => device.permissions.answerDialog('denied'));

  expectLabel('Heading 90° magnetic, east');
  expect(screen.getByText('True north needs your location')).toBeOnTheScreen();
});

it('hints at interference for 140 µT at high accuracy', async () => {
  const device = await renderTool('Compass');

  await emitSensorValues(device, createPoseValues({}, 140), {accuracy: 3});

  expectLabel('Interference: 140.0 µT. Move away from metal and magnets');
});

it('hints at calibration at low accuracy', async () => {
  const device = await renderTool('Compass');

  await emitSensorValues(device, createPoseValues(), {accuracy: 1});

  expectLabel(
    'Needs calibrating: 50.0 µT. Wave the phone in a figure of eight',
  );
});

it('hints at calibration instead of waiting when an uncalibrated sensor reports zeros', async () => {
  const device = await renderTool('Compass');

  await emitSensorValues(device, createPoseValues({}, 0), {accuracy: 0});

  expectLabel('Heading unknown');
  expectLabel(/^Needs calibrating/);
});

it('names the motion sensor when only that is missing', async () => {
  await renderTool('Compass', {missingSensors: ['accelerometer']});

  expect(screen.getByText(/has no motion sensor/)).toBeOnTheScreen();
});

describe('during a turn that reaches 180° at 90°/s', () => {
  /** Delivers batches of 100 ms, with the gyroscope's last. */
  async function emitTurn({sensors}: FakeServices) {
    const streams = createTurnStreams();
    while (streams.gyroscope.length > 0) {
      await runAction(() => {
        for (const kind of [
          'magnetometer',
          'accelerometer',
          'gyroscope',
        ] as const) {
          sensors.emitReadings(kind, streams[kind].splice(0, 5));
        }
      });
      await advanceTimers(100);
    }
  }

  it('shows the heading without lag', async () => {
    const device = await renderTool('Compass');

    await emitTurn(device);

    expectLabel('Heading 180° magnetic, south');
  });

  it('shows the lagging heading on a phone without a gyroscope', async () => {
    const device = await renderTool('Compass', {missingSensors: ['gyroscope']});

    await emitTurn(device);

    expectLabel('Heading 170° magnetic, south');
  });

  it('shows the lagging heading and no error after the gyroscope fails', async () => {
    const device = await renderTool('Compass');

    await runAction(() => device.sensors.emitError('gyroscope'));
    await emitTurn(device);

    expectLabel('Heading 170° magnetic, south');
    expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
  });

  // On iOS both streams come from one source, so they fail together.
  it('uses the gyroscope again after retrying a shared failure', async () => {
    const device = await renderTool('Compass');
    await runAction(() => device.sensors.emitError('gyroscope'));
    await runAction(() => device.sensors.emitError('magnetometer'));

    await pressButton('Try again');
    await emitTurn(device);

    expectLabel('Heading 180° magnetic, south');
  });
});
