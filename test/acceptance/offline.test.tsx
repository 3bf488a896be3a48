import {screen} from '@testing-library/react-native';
import {emitAllSensors} from '../helpers/allSensors';
import {expectLabel, renderTool} from '../helpers/renderTool';

const ERROR_TEXT =
  /error|fail|could not|couldn.t|not available|not responding|offline|retry|try again/i;

const accessNetwork = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeAll(() => {
  Object.assign(global, {
    fetch: accessNetwork,
    XMLHttpRequest: accessNetwork,
    WebSocket: accessNetwork,
  });
});

// No fix is delivered, since GPS can take minutes without assistance data.
it.each([
  ['Compass', /^Heading 90°/],
  ['Level', /^Tilt 0\.0°/],
  ['Metal Detector', /: 50 µT$/],
  ['G-Force', 'G-force: 1.00 g'],
  ['Gyroscope', 'Rotation speed: 0.0 °/s'],
  ['Vibration', 'RMS: 0.00 m/s²'],
  ['Sound Meter', 'Sound level: approximately 60.0 dB'],
  ['Audio Analysis', /^Note: A ?4/],
  ['Sensor Dashboard', 'Accelerometer: 9.81 m/s²'],
])(
  'Acceptance 11: %s works in airplane mode, with no error',
  async (title, expectedLabel) => {
    const device = await renderTool(title, {
      settings: {analyticsEnabled: true},
    });

    await emitAllSensors(device);

    expectLabel(expectedLabel);
    expect(screen.queryAllByText(ERROR_TEXT)).toHaveLength(0);
    expect(accessNetwork).not.toHaveBeenCalled();
  },
);
