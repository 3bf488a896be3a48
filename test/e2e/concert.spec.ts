import {expect, test, type AppDriver} from './fixtures';

const EMPTY_MESSAGE = 'No favourites yet — save one from the editor.';

async function openEditor(app: AppDriver, draft = {}, stored = {}) {
  await app.open({
    stored: {concertDraft: {effect: 'none', ...draft}, ...stored},
  });
  await app.openTab('Concert');
}

/** Returns the text, colour and centre of each glyph view that is on the display. */
function getVisibleGlyphs({phone}: AppDriver) {
  return phone.getByTestId('concert-display').evaluate(display => {
    const bounds = display.getBoundingClientRect();
    return [...display.querySelectorAll('[data-testid="banner-glyph"]')]
      .map(glyph => {
        const {x, y, width, height} = glyph.getBoundingClientRect();
        return {
          text: glyph.textContent,
          color: getComputedStyle(glyph).color,
          x: x + width / 2 - bounds.x,
          y: y + height / 2 - bounds.y,
        };
      })
      .filter(
        ({x, y}) => x > 0 && x < bounds.width && y > 0 && y < bounds.height,
      );
  });
}

test('Acceptance 6: a swipe deletes a saved favourite, and Undo restores it', async ({
  app,
}) => {
  await openEditor(app);
  await app.getControl('textbox', 'Banner text').fill('GO TEAM');
  await app.pressButton('Save favourite');
  await app.pressButton('View');
  const row = app.getControl('button', 'Load GO TEAM');
  // Waits for the row's layout, from which the swipe takes its distance.
  await row.hover();

  await app.dragAcross(row, 0.8, 0.2);
  await expect(app.phone.getByText(EMPTY_MESSAGE)).toBeVisible();

  await app.pressButton('Undo');
  await expect(row).toBeVisible();
});

test('a favourite can be renamed and loaded', async ({app}) => {
  await openEditor(
    app,
    {},
    {favourites: [{id: 'a', text: 'ROW 12', effect: 'none'}]},
  );
  await app.pressButton('Favourites');

  await app.pressButton('Rename ROW 12');
  await app.getControl('textbox', 'Name').fill('Our seats');
  await app.page.keyboard.press('Enter');
  await app.pressButton('Load Our seats');

  await expect(app.getControl('textbox', 'Banner text')).toHaveValue('ROW 12');
});

test.describe('in the desktop frame', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('Acceptance 7: rainbow text with emoji scrolls upwards in landscape', async ({
    app,
  }) => {
    await openEditor(app, {speed: 1});
    await app.getControl('textbox', 'Banner text').fill('HI 🎉');
    await app.selectOption('Rainbow');
    await app.selectOption('Up');
    await app.pressButton('Play');
    const display = app.phone.getByTestId('concert-display');
    const emoji = await display.getByText('🎉').last().elementHandle();
    const start = await emoji.boundingBox();
    const getColor = async () =>
      (await getVisibleGlyphs(app)).find(({text}) => text === 'H').color;
    const startColor = await getColor();

    await expect
      .poll(async () => (await emoji.boundingBox()).y)
      .toBeLessThan(start.y - 20);
    await expect.poll(getColor).not.toBe(startColor);
    expect(await display.boundingBox()).toMatchObject({
      width: 844,
      height: 390,
    });
  });

  test('120 × W at size 300 is visible in each direction', async ({app}) => {
    await openEditor(app, {text: 'W'.repeat(120), fontSize: 300});

    for (const direction of ['Left', 'Right', 'Up', 'Down']) {
      await app.selectOption(direction);
      await app.pressButton('Play');
      await expect
        .poll(async () => (await getVisibleGlyphs(app)).length)
        .toBeGreaterThan(1);
      // Retries if the controls fade between the two presses.
      await expect(async () => {
        await app.pressButton('Show controls');
        await app.getControl('button', 'Exit').click({timeout: 10_000});
      }).toPass();
    }
  });

  test('letters are spaced and kerned as in one line of text', async ({
    app,
    page,
  }) => {
    await openEditor(app, {
      text: 'AVIA',
      fontSize: 200,
      speed: 1,
      direction: 'up',
    });
    await app.pressButton('Play');
    const expectedSpan = await page.evaluate(() => {
      const context = document.createElement('canvas').getContext('2d');
      context.font = '900 200px Inter';
      return context.measureText('AVIA').width - context.measureText('A').width;
    });

    const centersX = (await getVisibleGlyphs(app)).map(({x}) => x);

    expect(Math.max(...centersX) - Math.min(...centersX)).toBeCloseTo(
      expectedSpan,
      -1,
    );
  });

  test('beat sync locks to a drum loop and flashes the LED', async ({
    app,
    page,
  }) => {
    await openEditor(app);
    await page.evaluate(() => window.audio.setState({source: 'drums'}));
    await app.getControl('switch', 'Beat sync').click();
    await app.pressButton('Play');
    await app.pressButton('I understand');

    await expect(app.phone.getByText(/^Beat sync · 12\d BPM$/)).toBeVisible();
    await page.waitForFunction(
      () => window.device.torch.transitionTimesMs.length >= 4,
    );
  });
});
