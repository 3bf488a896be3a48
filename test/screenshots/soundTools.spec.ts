import {test, type AppDriver} from '../e2e/fixtures';
import {setSound} from '../e2e/sound';
import {captureScreen, openWithInsets} from './capture';

async function openSoundTool(app: AppDriver, title: string, scenario?: string) {
  await openWithInsets(app, {scenario});
  await app.openTab('Tools');
  await app.pressButton(title);
}

async function captureWithText(
  app: AppDriver,
  text: string | RegExp,
  name: string,
) {
  await app.phone.getByText(text).first().waitFor();
  await captureScreen(app, name);
}

/** Delivers a minute of noise that grows louder, to fill the history. */
function fillHistory({page}: AppDriver) {
  return page.evaluate(() => {
    for (let timeSec = 0; timeSec < 60; timeSec += 0.25) {
      const levelDb =
        72 +
        15 * Math.tanh((timeSec - 24) / 9) +
        4 * Math.sin(timeSec / 2) +
        3 * Math.random();
      const range = 8660 * 10 ** ((levelDb - 90) / 20);
      window.device.mic.emitSamples(
        new Int16Array(11_025).map(() => range * (Math.random() - 0.5)),
      );
    }
  });
}

test('Sound Meter', async ({app}) => {
  await openSoundTool(app, 'Sound Meter');
  await setSound(app, {source: 'noise', levelDb: 48});
  await captureWithText(app, 'Safe for your hearing', 'sound-meter-safe');
  await setSound(app, {levelDb: 77});
  await captureWithText(app, 'busy road', 'sound-meter-loud');
  await setSound(app, {source: 'tone', frequencyHz: 1000, levelDb: 91});
  await fillHistory(app);
  await captureWithText(app, 'harm hearing', 'sound-meter-harmful');
  await app.selectOption('A-weighted');
  await setSound(app, {levelDb: 104});
  await captureWithText(app, 'Dangerously loud', 'sound-meter-dangerous');
  await setSound(app, {levelDb: 120});
  await captureWithText(app, 'at least', 'sound-meter-clipping');
  await app.pressButton('Calibrate');
  await captureScreen(app, 'sound-meter-calibration');
});

test('Sound Meter without audio', async ({app, page}) => {
  await openSoundTool(app, 'Sound Meter');
  await page.evaluate(() => {
    window.device.mic.emitSamples = () => {};
  });
  await app.pressButton('Reset');
  await captureWithText(app, 'Listening', 'sound-meter-waiting');
  await setSound(app, {source: 'failing'});
  await captureWithText(
    app,
    'Microphone interrupted',
    'microphone-interrupted',
  );
});

test('Audio Analysis', async ({app}) => {
  await openSoundTool(app, 'Audio Analysis');
  await captureWithText(app, 'BPM', 'audio-analysis-music');
  await setSound(app, {frequencyHz: 185});
  await app.phone.getByText('F♯').waitFor();
  await app.pressButton('Pause');
  await captureScreen(app, 'audio-analysis-paused');
  await setSound(app, {source: 'noise'});
  await app.pressButton('Resume');
  await captureWithText(app, 'Play or sing', 'audio-analysis-noise');
  await setSound(app, {levelDb: 30});
  await captureWithText(app, 'Too quiet', 'audio-analysis-quiet');
});

for (const scenario of ['first-launch', 'permissions-blocked', 'no-sensors']) {
  test(`microphone with ${scenario}`, async ({app}) => {
    await openSoundTool(app, 'Audio Analysis', scenario);
    await captureScreen(app, `microphone-${scenario}`);
  });
}
