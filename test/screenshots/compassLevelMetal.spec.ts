import {test} from '../e2e/fixtures';
import {openTool, setEnvironment} from '../e2e/toolActions';
import {captureScreen, openWithInsets} from './capture';

test('tools hub', async ({app}) => {
  await openWithInsets(app);
  await app.openTab('Tools');
  await captureScreen(app, 'tools-hub');
});

test('compass', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {gpsState: 'no-signal'});
  await openTool(app, 'Compass');
  await captureScreen(app, 'compass-searching');
  await setEnvironment(app, {gpsState: 'tracking'});
  await app.phone.getByText('Calibrated by GPS').waitFor();
  await captureScreen(app, 'compass');
  await app.selectOption('True north');
  await setEnvironment(app, {headingDeg: 245, metalUT: 92});
  await captureScreen(app, 'compass-interference');
  await setEnvironment(app, {metalUT: 0, magnetometerAccuracy: 1});
  await captureScreen(app, 'compass-uncalibrated');
  await setEnvironment(app, {magnetometerAccuracy: 3, gpsState: 'disabled'});
  await app.pressButton('Show feet');
  await page.clock.setFixedTime(Date.now() + 200_000);
  await app.phone.getByText('3 min ago', {exact: true}).waitFor();
  await captureScreen(app, 'compass-stale-fix');
});

for (const scenario of ['first-launch', 'permissions-blocked', 'no-sensors']) {
  test(`compass with ${scenario}`, async ({app}) => {
    await openWithInsets(app, {scenario});
    await openTool(app, 'Compass');
    await captureScreen(app, `compass-${scenario}`);
    await app.getControl('button', 'Show feet').scrollIntoViewIfNeeded();
    await captureScreen(app, `compass-${scenario}-scrolled`);
  });
}

test('level', async ({app}) => {
  await openWithInsets(app);
  await openTool(app, 'Level');
  await captureScreen(app, 'level-tilted');
  await app.pressButton('Hold');
  await captureScreen(app, 'level-held');
  await app.pressButton('Resume');
  await setEnvironment(app, {pitchDeg: 0.1, rollDeg: 0.1});
  await app.phone.getByLabel(/^Tilt.*Level/).waitFor();
  await captureScreen(app, 'level-flat');
  await setEnvironment(app, {pitchDeg: -88, rollDeg: 90});
  await app.phone.getByLabel(/^Tilt 2\.0°/).waitFor();
  await captureScreen(app, 'level-bottom-edge');
  await setEnvironment(app, {pitchDeg: 1, rollDeg: -90});
  await app.phone.getByLabel(/^Tilt 1\.0°/).waitFor();
  await app.pressButton('Calibrate zero');
  await captureScreen(app, 'level-calibrating');
  await app.getControl('button', 'Reset zero').waitFor();
  await captureScreen(app, 'level-calibrated');
});

test('metal detector', async ({app}) => {
  await openWithInsets(app);
  await openTool(app, 'Metal Detector');
  await captureScreen(app, 'metal-no-baseline');
  await app.pressButton('Set baseline');
  await setEnvironment(app, {metalUT: 2});
  await captureScreen(app, 'metal-clear');
  await setEnvironment(app, {metalUT: 38});
  await captureScreen(app, 'metal-detected');
  await setEnvironment(app, {metalUT: 1200});
  await captureScreen(app, 'metal-magnet');
  await app.pressButton('Beep');
  await captureScreen(app, 'metal-alerts');
  await app.pressButton('Back');
  await setEnvironment(app, {metalUT: 60});
  await app.pressButton('Metal Detector');
  await captureScreen(app, 'metal-stale-baseline');
});

test('sensor waiting and failed', async ({app, page}) => {
  await openWithInsets(app);
  await setEnvironment(app, {areSensorsReporting: false});
  await openTool(app, 'Level');
  await page.waitForTimeout(500);
  await captureScreen(app, 'tool-sensor-waiting');
  await page.evaluate(() => window.device.sensors.emitError('accelerometer'));
  await captureScreen(app, 'tool-sensor-failed');
});

test('sensor missing', async ({app}) => {
  await openWithInsets(app, {scenario: 'no-sensors'});
  await openTool(app, 'Metal Detector');
  await captureScreen(app, 'tool-sensor-missing');
});
