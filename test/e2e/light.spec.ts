import {expect, test} from './fixtures';

test('lights the LED after the first permission dialog', async ({
  app,
  page,
}) => {
  await app.open({scenario: 'first-launch'});

  await app.pressButton('Turn on');
  await app.pressButton('While using the app');

  await expect(page.getByTestId('led')).toHaveText('LED: level 5');
});

test('sets the brightness by drag', async ({app, page}) => {
  await app.open();
  await app.pressButton('Turn on');

  await app.dragAcross(app.getControl('slider', 'Brightness'), 0.9, 0.3);

  await expect(page.getByTestId('led')).toHaveText('LED: level 2');
});

test('sets the brightness by tap', async ({app, page}) => {
  await app.open();
  await app.pressButton('Turn on');

  await app.getControl('slider', 'Brightness').click();

  await expect(page.getByTestId('led')).toHaveText('LED: level 3');
});

test('keeps a dragged strobe rate after a reload', async ({app, page}) => {
  await app.open();
  await app.selectOption('Strobe');
  await app.dragAcross(app.getControl('slider', 'Strobe rate'), 0.1, 0.99);

  await page.reload();
  await app.selectOption('Strobe');

  await expect(app.getControl('textbox', 'Flashes a second')).toHaveValue('20');
});

test('fills the screen with a colour from the picker', async ({app, page}) => {
  await app.open();
  await app.pressButton('Screen light');
  await app.pressButton('Show controls');

  await app.dragAcross(page.getByLabel('Colour', {exact: true}), 0.1, 0.66);

  // Two thirds across is blue, and half way down is half saturation.
  await expect(page.getByTestId('light-fill')).toHaveCSS(
    'background-color',
    /^rgb\(1[234]\d, 1[234]\d, 255\)$/,
  );
});

test('draws only red during red light, including a notice', async ({
  app,
  page,
}) => {
  await app.open({scenario: 'low-battery'});
  await app.selectOption('Red');
  await app.pressButton('Show controls');

  const colors = await page.locator('#phone div').evaluateAll(elements =>
    elements
      .filter(element => element.checkVisibility())
      .map(element => getComputedStyle(element))
      .flatMap(style => [style.backgroundColor, style.borderTopColor]),
  );

  expect(colors).toContain('rgb(255, 0, 0)');
  expect(colors.filter(color => !/^rgba?\(\d+, 0, 0[,)]/.test(color))).toEqual(
    [],
  );
});

test('shows the device panel beside the phone in a desktop window', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await app.open();
  await app.pressButton('Turn on');

  await page.getByRole('button', {name: 'System stops LED'}).click();

  await expect(app.getControl('button', 'Turn on')).toBeVisible();
});
