import {screen} from '@testing-library/react-native';
import {pressButton, runAction, setSlider} from '../helpers/actions';
import {restartApp} from '../helpers/renderApp';
import {expectLabel, renderTool} from '../helpers/renderTool';
import {emitSensorValues, openTool} from '../helpers/tools';

const emitField = (device, fieldUT: number) =>
  emitSensorValues(device, {magnetometer: [0, 0, fieldUT]});

const getAlertCounts = ({beep, haptics}) => ({
  beep: beep.playCount,
  vibration: haptics.alertCount,
});

/** Opens the detector in `fieldUT`, with a baseline of 300 µT and a threshold of 5. */
async function openDetector(fieldUT: number) {
  const device = await renderTool('Metal Detector', {
    calibration: {metalBaselineUT: 300},
    toolPreferences: {metalThresholdUT: 5, isMetalBeepEnabled: true},
  });
  await emitField(device, fieldUT);
  return device;
}

it('asks for a baseline on first use', async () => {
  await emitField(await renderTool('Metal Detector'), 48);

  expectLabel('No baseline yet: 48 µT');
});

it('states that it cannot show that drilling is safe', async () => {
  await emitField(await renderTool('Metal Detector'), 48);

  expect(
    screen.getByText(
      'Finds a stud by its screws. It cannot show that drilling is safe.',
    ),
  ).toBeOnTheScreen();
});

it('keeps the baseline after a restart', async () => {
  const device = await renderTool('Metal Detector');
  await emitField(device, 48.2);
  await pressButton('Set baseline');

  const restartedDevice = await restartApp(device);
  await openTool('Metal Detector');
  await emitField(restartedDevice, 51.2);

  expectLabel('Baseline: 48.2 µT');
  expectLabel('Field: 51.2 µT');
});

it('is silent at 302 µT', async () => {
  const device = await openDetector(302);

  expectLabel('Nothing detected: +2 µT');
  expect(getAlertCounts(device)).toEqual({beep: 0, vibration: 0});
});

it.each([
  [310, 'Metal nearby: +10 µT'],
  [290, 'Metal nearby: −10 µT'],
])('alerts at %i µT', async (fieldUT, expectedLabel) => {
  const device = await openDetector(300);

  await emitField(device, fieldUT);

  expectLabel(expectedLabel);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 67});
  expect(getAlertCounts(device)).toEqual({beep: 1, vibration: 1});
});

it.each([
  ['Beep', {beep: 0, vibration: 1}],
  ['Vibrate', {beep: 1, vibration: 0}],
])('omits %s once it is turned off', async (label, expectedCounts) => {
  const device = await openDetector(300);

  await pressButton(label);
  await emitField(device, 310);

  expect(getAlertCounts(device)).toEqual(expectedCounts);
});

it('applies a changed threshold', async () => {
  const device = await openDetector(300);

  await setSlider('Alert threshold', 20);
  await emitField(device, 310);

  expectLabel('Nothing detected: +10 µT');
});

it('prompts instead of sounding when it opens far from the baseline', async () => {
  const device = await openDetector(48);
  expectLabel('Set new baseline: 48 µT');

  await pressButton('Set baseline');
  await emitField(device, 48);

  expectLabel('Nothing detected: 0 µT');
  expect(getAlertCounts(device)).toEqual({beep: 0, vibration: 0});
});

it('prompts when the app returns in a different field', async () => {
  const device = await openDetector(300);

  await runAction(() => device.lifecycle.setState('background'));
  await runAction(() => device.lifecycle.setState('active'));
  await emitField(device, 48);

  expectLabel('Set new baseline: 48 µT');
});
