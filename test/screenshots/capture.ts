import path from 'node:path';
import {test, type AppDriver} from '../e2e/fixtures';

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

/** Writes screenshots/<theme>-<width>/<name>.png. */
export async function captureScreen({page}: AppDriver, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
}
