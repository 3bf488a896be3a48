import {expect, test} from './fixtures';
import {setSound} from './sound';

test('grants the microphone, measures a loud sound and calibrates', async ({
  app,
  page,
}) => {
  await app.open({scenario: 'first-launch'});
  await setSound(app, {source: 'tone', frequencyHz: 1000, levelDb: 90});
  await app.openTab('Tools');
  await app.pressButton('Sound Meter');
  await app.pressButton('Grant');
  await page.evaluate(() => window.device.permissions.answerDialog('granted'));

  await expect(
    app.phone.getByLabel('Sound level: approximately 90.0 dB'),
  ).toBeVisible();
  await expect(
    app.phone.getByText('Loud enough to harm hearing'),
  ).toBeVisible();

  await app.pressButton('Calibrate');
  await app.dragAcross(app.getControl('slider', 'Adjustment'), 0.5, 1);
  await app.pressButton('Done');

  await expect(
    app.phone.getByLabel('Sound level: approximately 110.0 dB'),
  ).toBeVisible();
  await expect(app.phone.getByText('Dangerously loud')).toBeVisible();
});

test('finds a note, survives an interruption and finds a tempo', async ({
  app,
}) => {
  await app.open();
  await setSound(app, {source: 'tone', frequencyHz: 110});
  await app.openTab('Tools');
  await app.pressButton('Audio Analysis');
  await expect(app.phone.getByLabel('Note: A2, 0 cents')).toBeVisible();

  await setSound(app, {source: 'failing'});
  await expect(app.phone.getByText('Microphone interrupted')).toBeVisible();

  await setSound(app, {source: 'drums', tempoBpm: 120});
  await expect(app.phone.getByLabel('Beat: 120 BPM')).toBeVisible();
});
