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

  const pngBytes = [...(await page.screenshot())];
  const maxima = await page.evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext(
      '2d',
    );
    context.drawImage(image, 0, 0);
    const {data} = context.getImageData(0, 0, image.width, image.height);
    const findMaximum = channel =>
      data.reduce(
        (max, value, index) =>
          index % 4 === channel ? Math.max(max, value) : max,
        0,
      );
    return {red: findMaximum(0), green: findMaximum(1), blue: findMaximum(2)};
  }, pngBytes);

  expect(maxima).toEqual({red: 255, green: 0, blue: 0});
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
