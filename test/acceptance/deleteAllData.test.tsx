import {screen} from '@testing-library/react-native';
import {openTab, pressButton} from '../helpers/actions';
import {renderApp} from '../helpers/renderApp';
import {deleteAllData} from '../helpers/settings';
import {emitSensorValues, openTool} from '../helpers/tools';

it('Acceptance 12: deleting all data clears the favourites', async () => {
  await renderApp();
  await openTab('Concert');
  await pressButton('Save favourite');

  await deleteAllData();
  await openTab('Concert');
  await pressButton('Favourites');

  expect(
    screen.getByText('No favourites yet — save one from the editor.'),
  ).toBeOnTheScreen();
});

it('Acceptance 12: deleting all data clears the calibration', async () => {
  const device = await renderApp({calibration: {levelPitchOffset: 3}});

  await deleteAllData();
  await openTool('Level');
  await emitSensorValues(device, {accelerometer: [0, 0, 9.81]});

  expect(screen.getByLabelText('Pitch: 0.0°')).toBeOnTheScreen();
});

it('Acceptance 12: deleting all data returns the theme to system', async () => {
  await renderApp({settings: {theme: 'dark'}});

  await deleteAllData();

  expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
});
