import path from 'node:path';
import {expect, test, type AppDriver} from '../e2e/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 500;

/** Opens the app with the safe-area insets of a phone of the viewport's size. */
export async function openWithInsets(
  app: AppDriver,
  options?: Parameters<AppDriver['open']>[0],
) {
  const hasNotch = app.page.viewportSize().height > 700;
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? {top: 47, bottom: 34} : {top: 20},
  });
  await app.open(options);
}

/** Returns the visible controls that have no label or are under 44 points. */
function listInaccessibleControls(page: AppDriver['page']) {
  return page
    .locator(
      '#phone :is([role=button], [role=radio], [role=switch], [role=tab], [role=slider], input):visible',
    )
    .evaluateAll(controls =>
      controls
        .filter(control => !control.closest('[aria-hidden=true]'))
        .map(({ariaLabel, offsetWidth, offsetHeight}) => ({
          label: ariaLabel,
          size: Math.min(offsetWidth, offsetHeight),
        }))
        .filter(({label, size}) => !label || size < 44),
    );
}

/** Writes screenshots/<theme>-<width>/<name>.png, and checks the state's controls. */
export async function captureScreen({page}: AppDriver, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
  expect.soft(await listInaccessibleControls(page), name).toEqual([]);
}
