import {screen} from '@testing-library/react-native';
import {advanceTimers, pressButton, runAction} from '../helpers/actions';
import {createFix} from '../helpers/locationFixes';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues} from '../helpers/tools';

const COORDINATES = '38.30000, −122.70000';

async function emitFix({location}, changes = {}) {
  await runAction(() => location.emitFix(createFix(changes)));
  await advanceTimers(100);
}

describe('position', () => {
  it('shows coordinates and accuracy, also without a magnetometer', async () => {
    const device = await renderTool('Compass', {
      missingSensors: ['magnetometer'],
    });
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await emitFix(device);

    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
    expect(
      screen.getByText('Latitude, longitude · within 4 m'),
    ).toBeOnTheScreen();
  });

  it('shows the age of a fix once it is older than 30 s', async () => {
    await emitFix(await renderTool('Compass'));
    await advanceTimers(30_000);
    expect(screen.queryByText(/ago/)).toBeNull();

    await advanceTimers(1000);

    expect(screen.getByText('31 s ago · within 4 m')).toBeOnTheScreen();
  });

  it('shares the position with its accuracy and time', async () => {
    const device = await renderTool('Compass');
    await emitFix(device, {timestampMs: Date.parse('2026-06-01T12:34:56Z')});

    await pressButton('Share location');

    expect(device.share.sharedTexts).toEqual([
      'My location: 38.30000, -122.70000\nAccuracy: within 4 m\nAltitude: 30 m\nTime: 2026-06-01 12:34:56 UTC',
    ]);
  });

  it('says when sharing fails', async () => {
    const device = await renderTool('Compass');
    device.share.isFailing = true;
    await emitFix(device);

    await pressButton('Share location');

    expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
  });

  it('keeps the last fix when the location service is turned off', async () => {
    const device = await renderTool('Compass');
    await emitFix(device);

    await runAction(() => device.location.emitError('disabled'));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(screen.getByText(COORDINATES)).toBeOnTheScreen();
  });

  it('clears an error when fixes resume', async () => {
    const device = await renderTool('Compass');
    await runAction(() => device.location.emitError('disabled'));

    await emitFix(device);

    expect(screen.queryByText('Location is off')).toBeNull();
  });

  it('replaces a failed watch on Retry', async () => {
    const {location} = await renderTool('Compass');
    const [failedListener] = location.listeners;
    await runAction(() => location.emitError('failed'));

    await pressButton('Retry location');

    expect(location.listeners.size).toBe(1);
    expect(location.listeners.has(failedListener)).toBe(false);
  });
});

describe('altitude', () => {
  it('uses standard pressure until a good fix calibrates the barometer', async () => {
    const device = await renderTool('Compass');

    await emitSensorValues(device, {barometer: [995]});
    expectLabel('Barometer: 153 m. Standard pressure');

    await emitFix(device, {altitudeM: 30});
    // The altimeter follows one display update after the fix.
    await advanceTimers(100);
    expectLabel('Barometer: 30 m. Calibrated by GPS');

    await emitSensorValues(device, {barometer: [985]});
    expectLabel('Barometer: 115 m. Calibrated by GPS');
  });

  it('shows GPS altitude alone without a barometer', async () => {
    await emitFix(await renderTool('Compass', {missingSensors: ['barometer']}));

    expectLabel('GPS altitude: 30 m. Above sea level');
    expectLabel('Barometer: Not available on this device');
  });

  it('switches to feet', async () => {
    await emitFix(await renderTool('Compass'), {altitudeM: 1000});

    await pressButton('Show feet');

    expectLabel('GPS altitude: 3,281 ft. Above sea level');
  });
});

describe('permissions', () => {
  const FIRST_LAUNCH = {permissions: {location: 'denied', motion: 'denied'}};

  it('raises no dialog and starts neither source on opening', async () => {
    const {permissions, location, sensors} = await renderTool(
      'Compass',
      FIRST_LAUNCH,
    );

    expect(permissions.requests).toEqual([]);
    expect(location.listeners.size).toBe(0);
    expect(sensors.streams.has('barometer')).toBe(false);
  });

  it('watches the location once it is allowed', async () => {
    const {permissions, location} = await renderTool('Compass', FIRST_LAUNCH);

    await pressButton('Allow location');
    await runAction(() => permissions.answerDialog('granted'));

    expect(location.listeners.size).toBe(1);
  });

  it('starts the barometer once it is allowed', async () => {
    const {permissions, sensors} = await renderTool('Compass', FIRST_LAUNCH);

    await pressButton('Allow barometer');
    await runAction(() => permissions.answerDialog('granted'));

    expect(sensors.streams.has('barometer')).toBe(true);
  });

  it('offers the system settings after the permission is revoked during a watch', async () => {
    const {permissions, location} = await renderTool('Compass');
    permissions.statuses.setState({location: 'blocked'});
    await runAction(() => location.emitError('denied'));

    await pressButton('Settings for location');

    expect(permissions.openSettingsCount).toBe(1);
  });
});
