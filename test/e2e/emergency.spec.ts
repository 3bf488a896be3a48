import {expect, test} from './fixtures';

test.beforeEach(async ({app}) => {
  await app.open({stored: {settings: {morseWpm: 20}}});
  await app.openTab('Emergency');
});

test('lights the LED only while the key is held', async ({app, page}) => {
  await app.getControl('button', 'Hold to flash').hover();

  await page.mouse.down();
  await expect(page.getByTestId('led')).toHaveText('LED: level 5');
  await page.mouse.up();
  await expect(page.getByTestId('led')).toHaveText('LED: off');
});

test('scrolls the letter being sent into view', async ({app}) => {
  await app.getControl('textbox', 'Morse message').fill('EEEEEEEEEEEE 0009');
  const lastLetter = app.getControl('img', /^9:/);
  await expect(lastLetter).not.toBeInViewport();

  await app.pressButton('Send message');

  await expect(lastLetter).toBeInViewport();
});
