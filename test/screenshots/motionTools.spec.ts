import {test, type AppDriver} from '../e2e/fixtures';
import {openTool, setEnvironment} from '../e2e/toolActions';
import {captureScreen, openWithInsets} from './capture';

const PLOT_DURATION_MS = 5000;
const SPARKLINE_DURATION_MS = 20_000;

async function captureDashboard(app: AppDriver, name: string) {
  await captureScreen(app, name);
  await app.phone.getByLabel(/^Pitch:/).scrollIntoViewIfNeeded();
  await captureScreen(app, `${name}-scrolled`);
}

test('G-Force', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {handMovement: 1, pitchDeg: -25});
  await openTool(app, 'G-Force');
  await page.waitForTimeout(PLOT_DURATION_MS);
  await captureScreen(app, 'g-force');
  await setEnvironment(app, {vibrationMps2: 45, vibrationHz: 2});
  await page.waitForTimeout(1000);
  await app.pressButton('Pause');
  await app.pressButton(/^Scale/);
  await app.getControl('switch', 'Plot Z').click();
  await captureScreen(app, 'g-force-paused');
});

test('Gyroscope', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {});
  await openTool(app, 'Gyroscope');
  await captureScreen(app, 'gyroscope-at-rest');
  await setEnvironment(app, {handMovement: 8});
  await page.waitForTimeout(PLOT_DURATION_MS);
  await captureScreen(app, 'gyroscope');
});

test('Vibration', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {});
  await openTool(app, 'Vibration');
  await app.phone.getByText('No steady vibration').waitFor();
  await captureScreen(app, 'vibration-at-rest');
  await setEnvironment(app, {vibrationMps2: 0.7});
  await page.waitForTimeout(PLOT_DURATION_MS);
  await captureScreen(app, 'vibration');
  await app.phone.getByLabel(/^Spectrum/).scrollIntoViewIfNeeded();
  await app.pressButton('Pause');
  await captureScreen(app, 'vibration-paused');
  await app.pressButton('Reset');
  await captureScreen(app, 'vibration-reset');
});

for (const [title, name] of [
  ['G-Force', 'g-force'],
  ['Gyroscope', 'gyroscope'],
  ['Vibration', 'vibration'],
]) {
  test(`${title} without a reading`, async ({app, page}) => {
    await openWithInsets(app);
    await setEnvironment(app, {areSensorsReporting: false});
    await openTool(app, title);
    await page.waitForTimeout(500);
    await captureScreen(app, `${name}-waiting`);
    await page.evaluate(() =>
      window.device.sensors.streams.forEach(({listener}) => listener.onError()),
    );
    await captureScreen(app, `${name}-failed`);
    await app.open({scenario: 'no-sensors'});
    await openTool(app, title);
    await captureScreen(app, `${name}-missing`);
  });
}

test('Sensor Dashboard', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {handMovement: 1});
  await openTool(app, 'Sensor Dashboard');
  await page.waitForTimeout(2000);
  await captureScreen(app, 'dashboard-opened');
  await page.waitForTimeout(SPARKLINE_DURATION_MS);
  await captureDashboard(app, 'dashboard');
});

test('Sensor Dashboard without readings', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {
    areSensorsReporting: false,
    gpsState: 'no-signal',
  });
  await openTool(app, 'Sensor Dashboard');
  await captureScreen(app, 'dashboard-waiting');
  await page.evaluate(() => {
    window.device.sensors.streams.forEach(({listener}) => listener.onError());
    window.device.location.emitError('disabled');
  });
  await captureScreen(app, 'dashboard-failed');
});

test('Sensor Dashboard where proximity blanks the screen', async ({
  app,
  page,
}) => {
  await openWithInsets(app);
  await page.evaluate(() => {
    window.device.sensors.proximityBlanksScreen = true;
    window.device.sensors.missingKinds.add('light');
  });
  await openTool(app, 'Sensor Dashboard');
  await app.getControl('button', 'Start: Proximity').scrollIntoViewIfNeeded();
  await captureScreen(app, 'dashboard-proximity-stopped');
  await app.pressButton('Start: Proximity');
  await captureScreen(app, 'dashboard-proximity-started');
});

for (const scenario of ['first-launch', 'permissions-blocked', 'no-sensors']) {
  test(`Sensor Dashboard with ${scenario}`, async ({app}) => {
    await openWithInsets(app, {scenario});
    await openTool(app, 'Sensor Dashboard');
    await captureDashboard(app, `dashboard-${scenario}`);
  });
}
