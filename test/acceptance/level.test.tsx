import {screen} from '@testing-library/react-native';
import {pressButton} from '../helpers/actions';
import {createPoseValues} from '../helpers/poses';
import {renderApp} from '../helpers/renderApp';
import {emitSensorValues, openTool} from '../helpers/tools';

it('Acceptance 10: the Level reads 0.0° on the flat surface where it was calibrated', async () => {
  const device = await renderApp();
  const surfaceValues = createPoseValues({pitchDeg: -1.2, rollDeg: 0.9});
  await openTool('Level');
  await emitSensorValues(device, surfaceValues);
  expect(screen.getByLabelText('Tilt 1.5°. Top is high')).toBeOnTheScreen();

  await pressButton('Calibrate zero');
  await emitSensorValues(device, surfaceValues);
  await emitSensorValues(device, surfaceValues);

  expect(screen.getByLabelText('Tilt 0.0°. Level')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pitch: 0.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Roll: 0.0°')).toBeOnTheScreen();
});
