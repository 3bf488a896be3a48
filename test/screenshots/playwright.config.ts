import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  fullyParallel: true,
  projects: VIEWPORTS.flatMap(viewport =>
    (['dark', 'light'] as const).map(colorScheme => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {viewport, colorScheme, deviceScaleFactor: 2},
    })),
  ),
});
