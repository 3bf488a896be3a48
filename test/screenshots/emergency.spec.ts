import {test} from '../e2e/fixtures';
import {captureScreen, openWithInsets} from './capture';

test('signalling', async ({app}) => {
  await openWithInsets(app, {stored: {settings: {morseWpm: 12}}});
  await app.openTab('Emergency');
  await captureScreen(app, 'emergency');
  const field = app.getControl('textbox', 'Morse message');
  await field.fill('2 injured, north ridge');
  await captureScreen(app, 'emergency-unsupported');
  await app.pressButton('Send SOS');
  await captureScreen(app, 'emergency-sos');
  await app.pressButton('Send message');
  await captureScreen(app, 'emergency-replace-sos');
  await app.pressButton('Stop SOS and continue');
  await app.getControl('switch', 'Repeat').scrollIntoViewIfNeeded();
  await captureScreen(app, 'emergency-message');
  await app.pressButton('Save message');
  await app.pressButton('Edit saved messages');
  await captureScreen(app, 'emergency-saved-messages');
});

test('dimmed screen', async ({app, page}) => {
  await page.clock.install();
  await openWithInsets(app);
  await app.openTab('Emergency');
  await app.pressButton('Send SOS');
  await page.clock.fastForward(31_000);
  await captureScreen(app, 'emergency-dimmed');
});
