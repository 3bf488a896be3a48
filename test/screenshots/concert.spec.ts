import templates from '../../src/assets/concertTemplates.json';
import {test, type AppDriver} from '../e2e/fixtures';
import {captureScreen, openWithInsets} from './capture';

async function openEditor(app: AppDriver, stored = {}, scenario = 'default') {
  await openWithInsets(app, {stored, scenario});
  await app.openTab('Concert');
}

/** Opens the display and turns the viewport, as the route's orientation does. */
async function openDisplay(app: AppDriver, buttonName = 'Play') {
  const {width, height} = app.page.viewportSize();
  await app.pressButton(buttonName);
  await app.page.setViewportSize({width: height, height: width});
}

test('editor', async ({app}) => {
  await openEditor(app, {}, 'permissions-blocked');
  await captureScreen(app, 'concert-editor');
  await app.pressButton('Add third colour');
  await app.selectOption('Third colour');
  await captureScreen(app, 'concert-colour-picker');
  await app.pressButton('Done');
  await app.getControl('radio', 'Up').scrollIntoViewIfNeeded();
  await captureScreen(app, 'concert-editor-motion');
  await app.getControl('switch', 'Beat sync').click();
  await app.getControl('button', 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(app, 'concert-editor-beat-sync');
  await app.pressButton('Clear text');
  await captureScreen(app, 'concert-editor-empty');
});

test('editor with a dark colour', async ({app}) => {
  await openEditor(app, {
    concertDraft: {colorMode: 'solid', colors: ['#2a1a90']},
  });
  await app.phone.getByText('Hard to read on black').scrollIntoViewIfNeeded();
  await captureScreen(app, 'concert-editor-dark-colour');
});

test('no favourites', async ({app}) => {
  await openEditor(app);
  await app.pressButton('Favourites');
  await captureScreen(app, 'favourites-empty');
});

test('favourites', async ({app, page}) => {
  await openEditor(app, {
    favourites: templates.map(template => ({...template, isTemplate: false})),
  });
  await app.pressButton('Favourites');
  await captureScreen(app, 'favourites');
  await app.pressButton('Rename Encore');
  await captureScreen(app, 'favourites-rename');
  await app.pressButton('Cancel');
  await app.dragAcross(app.getControl('button', 'Load Encore'), 0.8, 0.2);
  await page.getByRole('button', {name: 'Undo'}).waitFor();
  await captureScreen(app, 'favourites-undo');
});

const DISPLAYED_BANNERS = {
  sparkle: templates[0],
  wave: templates[1],
  pulse: templates[2],
  still: templates[7],
  up: templates[8],
  arabic: {...templates[1], text: 'مرحبا بكم', isStatic: true},
};

for (const [name, concertDraft] of Object.entries(DISPLAYED_BANNERS)) {
  test(`display: ${name}`, async ({app}) => {
    await app.open({stored: {concertDraft: {...concertDraft, speed: 1}}});
    await app.openTab('Concert');
    await openDisplay(app);
    await app.getControl('button', 'Pause').waitFor({state: 'hidden'});
    await captureScreen(app, `concert-display-${name}`);
  });
}

for (const scenario of ['no-torch', 'permissions-blocked']) {
  test(`beat sync with ${scenario}`, async ({app}) => {
    await app.open({
      scenario,
      stored: {
        concertDraft: {...templates[2], beatSync: true},
        settings: {strobeWarningAccepted: true},
      },
    });
    await app.openTab('Concert');
    await openDisplay(app);
    await captureScreen(app, `concert-beat-sync-${scenario}`);
  });
}

test('preview, then beat sync', async ({app, page}) => {
  // With a screen reader the controls do not fade between captures.
  await app.open({
    scenario: 'screen-reader',
    stored: {concertDraft: {...templates[8], beatSync: true}},
  });
  await page.evaluate(() => window.audio.setState({source: 'noise'}));
  await app.openTab('Concert');
  await openDisplay(app, 'Preview');
  await app.pressButton('Pause');
  await captureScreen(app, 'concert-preview-paused');
  await app.pressButton('Exit');
  await app.pressButton('Play');
  await captureScreen(app, 'concert-beat-sync-warning');
  await app.pressButton('I understand');
  await captureScreen(app, 'concert-beat-sync-listening');
  await page.evaluate(() => window.audio.setState({source: 'drums'}));
  await app.phone.getByText(/BPM$/).waitFor();
  await captureScreen(app, 'concert-beat-sync-locked');
});
