import {expect, test} from './fixtures';
import {openTool, setEnvironment} from './toolActions';

test('a user goes from the dashboard to G-Force and records a peak', async ({
  app,
}) => {
  await app.open({scenario: 'first-launch'});
  await setEnvironment(app, {isProximityNear: true});
  await openTool(app, 'Sensor Dashboard');
  await expect(app.phone.getByLabel(/^Proximity: Near/)).toBeVisible();

  await app.pressButton(/^Accelerometer: 9\./);
  await setEnvironment(app, {vibrationMps2: 12});
  await expect(app.phone.getByLabel(/^Peak: 2\./)).toBeVisible();
  await setEnvironment(app, {vibrationMps2: 0});
  await expect(app.phone.getByLabel('G-force: 1.00 g')).toBeVisible();
  await app.pressButton('Reset');

  await expect(app.phone.getByLabel('Peak: 1.00 g')).toBeVisible();
});

test('a user measures the speed of a motor while offline', async ({
  app,
  context,
}) => {
  await app.open();
  await setEnvironment(app, {vibrationMps2: 1, vibrationHz: 25});
  // The preview serves the fonts that a phone has bundled.
  await app.page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  await context.setOffline(true);

  await openTool(app, 'Vibration');
  await expect(app.phone.getByText('1,500 rpm')).toBeVisible();
  await app.pressButton('Pause');
  await setEnvironment(app, {vibrationMps2: 1, vibrationHz: 50});
  await expect(app.phone.getByText('Paused')).toBeVisible();
  await app.pressButton('Resume');

  await expect(app.phone.getByText('3,000 rpm')).toBeVisible();
});
