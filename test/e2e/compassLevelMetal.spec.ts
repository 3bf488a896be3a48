import {expect, test} from './fixtures';
import {openTool, setEnvironment} from './toolActions';

test('a hiker allows location, reads true north and shares the position', async ({
  app,
  page,
}) => {
  await app.open({scenario: 'first-launch'});
  await setEnvironment(app, {headingDeg: 120, pitchDeg: -30, rollDeg: 15});
  await openTool(app, 'Compass');
  await expect(
    app.getControl('img', 'Heading 120° magnetic, south-east'),
  ).toBeVisible();

  await app.selectOption('True north');
  await page.evaluate(() => window.device.permissions.answerDialog('granted'));
  await expect(app.getControl('img', /^Heading 12[345]° true/)).toBeVisible();

  await app.pressButton('Share location');
  expect(await page.evaluate(() => window.device.share.sharedTexts[0])).toMatch(
    /46\.558\d\d, 7\.835\d\d/,
  );
});

test('the level keeps its zero after a reload', async ({app, page}) => {
  const surface = {pitchDeg: 0, rollDeg: 3};
  await app.open();
  await setEnvironment(app, surface);
  await openTool(app, 'Level');
  await expect(app.phone.getByLabel('Tilt 3.0°. Left is high')).toBeVisible();
  await app.pressButton('Calibrate zero');
  await expect(app.getControl('button', 'Reset zero')).toBeVisible();

  await page.reload();
  await openTool(app, 'Level');
  await setEnvironment(app, surface);

  await expect(app.phone.getByLabel(/^Tilt 0\.[01]°\. Level/)).toBeVisible();
});

test('the metal detector beeps at a screw until the threshold is raised', async ({
  app,
  page,
}) => {
  await app.open();
  await openTool(app, 'Metal Detector');
  await app.pressButton('Set baseline');
  await app.pressButton('Beep');
  await expect(app.phone.getByText('Nothing detected')).toBeVisible();

  await setEnvironment(app, {metalUT: 25});
  await expect(app.phone.getByText('Metal nearby')).toBeVisible();
  expect(
    await page.evaluate(() => window.device.beep.playCount),
  ).toBeGreaterThan(0);

  await app.dragAcross(app.getControl('slider', 'Alert threshold'), 0.15, 0.9);
  await expect(app.phone.getByText('Nothing detected')).toBeVisible();
});
