import {test} from '../e2e/fixtures';
import {captureScreen, openWithInsets} from './capture';

test('settings', async ({app}) => {
  await openWithInsets(app, {
    stored: {settings: {strobeWarningAccepted: true, defaultTimerMin: 10}},
  });
  await app.openTab('Settings');
  await captureScreen(app, 'settings');
  await app.pressButton(/^Morse speed/);
  await captureScreen(app, 'settings-morse-speed');
  await app.pressButton('Done');
  await app.pressButton('Delete all data');
  await captureScreen(app, 'settings-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Licences');
  await captureScreen(app, 'settings-licences');
  await app.pressButton('Inter');
  await captureScreen(app, 'settings-licence-text');
});
