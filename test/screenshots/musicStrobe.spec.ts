import {test, type AppDriver} from '../e2e/fixtures';
import {captureScreen, openWithInsets} from './capture';

async function openMusicStrobe(app: AppDriver, scenario?: string) {
  await openWithInsets(app, {
    scenario,
    stored: {settings: {strobeWarningAccepted: true}},
  });
  await app.selectOption('Strobe');
  await app.pressButton('Music');
}

test('music strobe', async ({app, page}) => {
  const playSource = (source: string) =>
    page.evaluate(state => window.audio.setState(state), {source});

  await openMusicStrobe(app);
  await captureScreen(app, 'strobe-music-off');
  await playSource('noise');
  await app.pressButton('Start strobe');
  await captureScreen(app, 'strobe-music-listening');
  await playSource('music');
  await app.phone.getByText('Locked').waitFor();
  await captureScreen(app, 'strobe-music-locked');
  await playSource('failing');
  await app.phone.getByText('Microphone interrupted').waitFor();
  await captureScreen(app, 'strobe-music-interrupted');
  await app.pressButton('Music');
  await captureScreen(app, 'strobe-music-deselected');
});

for (const scenario of ['first-launch', 'permissions-blocked']) {
  test(`music strobe with ${scenario}`, async ({app}) => {
    await openMusicStrobe(app, scenario);
    await captureScreen(app, `strobe-music-${scenario}`);
  });
}
