import {pressButton, runAction} from '../helpers/actions';
import {emitAllSensors, listSubscriptions} from '../helpers/allSensors';
import {renderTool} from '../helpers/renderTool';

describe.each([
  [
    'Compass',
    ['accelerometer', 'barometer', 'gyroscope', 'location', 'magnetometer'],
  ],
  ['Level', ['accelerometer']],
  ['Metal Detector', ['magnetometer']],
  ['G-Force', ['accelerometer']],
  ['Gyroscope', ['gyroscope']],
  ['Vibration', ['accelerometer']],
  ['Sound Meter', ['microphone']],
  ['Audio Analysis', ['microphone']],
  [
    'Sensor Dashboard',
    [
      'accelerometer',
      'barometer',
      'gyroscope',
      'light',
      'location',
      'magnetometer',
      'microphone',
      'proximity',
    ],
  ],
])('%s', (title, expectedSubscriptions) => {
  async function startMeasuring() {
    const device = await renderTool(title);
    await emitAllSensors(device);
    expect(listSubscriptions(device)).toEqual(expectedSubscriptions);
    expect(device.screenControl.getState().isKeptAwake).toBe(true);
    return device;
  }

  it('releases its hardware and the screen on leaving the screen', async () => {
    const device = await startMeasuring();

    await pressButton('Back');

    expect(listSubscriptions(device)).toEqual([]);
    expect(device.screenControl.getState().isKeptAwake).toBe(false);
  });

  it('releases its hardware and the screen for as long as the app is in the background', async () => {
    const device = await startMeasuring();

    await runAction(() => device.lifecycle.setState('background'));
    expect(listSubscriptions(device)).toEqual([]);
    expect(device.screenControl.getState().isKeptAwake).toBe(false);
    await runAction(() => device.lifecycle.setState('active'));

    expect(listSubscriptions(device)).toEqual(expectedSubscriptions);
  });
});
