import {screen} from '@testing-library/react-native';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {emitAllSensors, listSubscriptions} from '../helpers/allSensors';
import {createFix} from '../helpers/locationFixes';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues} from '../helpers/tools';

const NO_PERMISSIONS = {
  permissions: {location: 'denied', microphone: 'denied', motion: 'denied'},
} as const;

async function renderDashboard(options?: Parameters<typeof renderTool>[1]) {
  const device = await renderTool('Sensor Dashboard', options);
  await emitAllSensors(device);
  return device;
}

async function renderWithFix(options?: Parameters<typeof renderTool>[1]) {
  const {location} = await renderDashboard(options);
  await runAction(() => location.emitFix(createFix()));
  // The barometer is calibrated in the update after the one that shows the fix.
  await advanceTimers(100);
  await advanceTimers(100);
}

it('shows ten live readings', async () => {
  await renderWithFix();

  expectLabel('Accelerometer: 9.81 m/s²');
  expectLabel('Gyroscope: 0.0 °/s');
  expectLabel('Magnetometer: 50.0 µT');
  expectLabel('Barometer: 995.0 hPa. Altitude 30 m Calibrated by GPS');
  expectLabel('Location: ±4 m. 38.30000, −122.70000 Elevation 30 m');
  expectLabel('Light: 320 lux. Indoor light');
  expectLabel(/^Proximity: Far/);
  expectLabel('Battery: 78 %. Not charging');
  expectLabel('Sound: 60 dB. Approximate');
  expectLabel(/^Pitch: 440\.0 Hz\. A4/);
});

it('labels the altitude as standard pressure without a fix', async () => {
  await renderDashboard();

  expectLabel('Barometer: 995.0 hPa. Altitude 153 m Standard pressure');
});

it('uses the length unit chosen in the Compass', async () => {
  await renderWithFix({toolPreferences: {altitudeUnit: 'ft'}});

  expectLabel(/^Location: ±13 ft.*Elevation 98 ft$/);
});

it('uses the calibration of the Sound Meter', async () => {
  await renderDashboard({calibration: {soundOffsetDb: 95}});

  expectLabel(/^Sound: 65 dB/);
});

it('shows the age of a stale fix', async () => {
  const {location} = await renderDashboard();

  await runAction(() =>
    location.emitFix(createFix({timestampMs: Date.now() - 130_000})),
  );
  await advanceTimers(100);

  expectLabel(/^Location:.*2 min ago$/);
});

it('keeps the last valid readings through NaN', async () => {
  const device = await renderDashboard();

  await emitSensorValues(
    device,
    {accelerometer: [NaN, 0, 0], light: [NaN]},
    {durationMs: 200},
  );

  expectLabel('Accelerometer: 9.81 m/s²');
  expectLabel(/^Light: 320 lux/);
});

it('marks each missing sensor as not available', async () => {
  await renderDashboard({
    missingSensors: ['gyroscope', 'barometer', 'light', 'proximity'],
    battery: {levelPercent: null},
  });

  for (const title of [
    'Gyroscope',
    'Barometer',
    'Light',
    'Proximity',
    'Battery',
  ]) {
    expectLabel(`${title}: Not available on this device`);
  }
  expectLabel('Accelerometer: 9.81 m/s²');
});

it('restarts a failed sensor from its card', async () => {
  const {sensors} = await renderDashboard();
  await runAction(() => sensors.emitError('light'));
  expect(sensors.streams.has('light')).toBe(false);

  await pressButton('Retry: Light');

  expect(sensors.streams.has('light')).toBe(true);
});

describe('permissions', () => {
  it('opens without a dialog, and without the sensors that would raise one', async () => {
    const device = await renderDashboard(NO_PERMISSIONS);

    expect(device.permissions.requests).toEqual([]);
    expect(listSubscriptions(device)).toEqual([
      'accelerometer',
      'gyroscope',
      'light',
      'magnetometer',
      'proximity',
    ]);
  });

  it.each([
    ['Barometer', 'motion', 'barometer'],
    ['Location', 'location', 'location'],
    ['Sound', 'microphone', 'microphone'],
  ])(
    'starts %s once its button obtains the %s permission',
    async (title, expectedPermission, expectedSubscription) => {
      const device = await renderDashboard(NO_PERMISSIONS);

      await pressButton(`Grant: ${title}`);
      await runAction(() => device.permissions.answerDialog('granted'));

      expect(device.permissions.requests).toEqual([expectedPermission]);
      expect(listSubscriptions(device)).toContain(expectedSubscription);
    },
  );

  it('opens the system settings for a blocked permission', async () => {
    const {permissions} = await renderDashboard({
      permissions: {microphone: 'blocked'},
    });

    await pressButton('Settings: Pitch');

    expect(permissions.openSettingsCount).toBe(1);
  });
});

describe('where proximity blanks the screen', () => {
  const renderOnIos = () =>
    renderDashboard({
      prepare: ({sensors}) => (sensors.proximityBlanksScreen = true),
    });

  it('starts the sensor only on request', async () => {
    const device = await renderOnIos();
    expect(device.sensors.streams.has('proximity')).toBe(false);

    await pressButton('Start: Proximity');
    await emitSensorValues(device, {proximity: [1]}, {durationMs: 200});

    expectLabel(/^Proximity: Near/);
  });

  it('stops the sensor on request', async () => {
    const {sensors} = await renderOnIos();
    await pressButton('Start: Proximity');

    await pressButton('Stop: Proximity');

    expect(sensors.streams.has('proximity')).toBe(false);
  });
});

it.each([
  [/^Accelerometer/, 'G-Force'],
  [/^Gyroscope/, 'Gyroscope'],
  [/^Magnetometer/, 'Metal Detector'],
  [/^Barometer/, 'Compass'],
  [/^Location/, 'Compass'],
  [/^Sound/, 'Sound Meter'],
  [/^Pitch/, 'Audio Analysis'],
])('opens the tool of the card %s: %s', async (cardLabel, expectedTitle) => {
  await renderTool('Sensor Dashboard');

  await pressButton(cardLabel);

  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

it('releases its sensors while a tool covers it', async () => {
  const device = await renderDashboard();

  await pressButton(/^Gyroscope/);

  expect(listSubscriptions(device)).toEqual(['gyroscope']);
});
