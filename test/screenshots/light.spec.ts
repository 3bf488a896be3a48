import {AppDriver, test} from '../e2e/fixtures';
import {captureScreen, openWithInsets} from './capture';

test('torch modes', async ({app, page}) => {
  await openWithInsets(app, {stored: {settings: {torchLevel: 4, strobeHz: 8}}});
  await captureScreen(app, 'light-off');
  await app.pressButton('Timer off');
  await captureScreen(app, 'light-timer');
  await app.selectOption('5 min');
  await app.pressButton('Turn on');
  await captureScreen(app, 'light-on');
  await app.selectOption('Strobe');
  await captureScreen(app, 'light-strobe-warning');
  await app.pressButton('I understand');
  await captureScreen(app, 'light-strobe');
  await app.selectOption('SOS');
  await captureScreen(app, 'light-sos');
  await page.evaluate(() => {
    window.device.lifecycle.setState('background');
    window.device.lifecycle.setState('active');
  });
  await captureScreen(app, 'light-signal-interrupted');
  await app.pressButton('Resume signal');
  await page.evaluate(() => window.device.battery.setState({levelPercent: 5}));
  await captureScreen(app, 'light-low-battery');
  await app.pressButton('Turn back on');
  await captureScreen(app, 'light-low-battery-notice');
});

test('screen and red light', async ({app}) => {
  await openWithInsets(app);
  await app.pressButton('Screen light');
  await captureScreen(app, 'screen-light-hint');
  await app.pressButton('Show controls');
  await app.selectOption('Blue');
  await captureScreen(app, 'screen-light');
  await app.pressButton('Turn off');
  await app.selectOption('Red');
  await app.pressButton('Show controls');
  await captureScreen(app, 'screen-red');
});

test('no torch', async ({app}) => {
  await openWithInsets(app, {scenario: 'no-torch'});
  await captureScreen(app, 'light-no-torch');
});

test('screen SOS', async ({app}) => {
  await openWithInsets(app, {scenario: 'torch-failing'});
  await app.selectOption('SOS');
  await app.pressButton('Turn on');
  await captureScreen(app, 'screen-sos');
});

for (const scenario of [
  'basic-torch',
  'permissions-blocked',
  'torch-failing',
  'torch-in-use',
]) {
  test(`torch with ${scenario}`, async ({app}) => {
    await openWithInsets(app, {scenario});
    await app.pressButton('Turn on');
    await captureScreen(app, `light-${scenario}`);
  });
}

test('render error', async ({page}) => {
  // Without the `app` fixture, which fails on the error that React logs.
  const app = new AppDriver(page);
  await openWithInsets(app);
  await page.evaluate(() =>
    window.device.battery.setState({
      levelPercent: {valueOf: () => 50, toString: Symbol},
    }),
  );
  await captureScreen(app, 'error');
});
