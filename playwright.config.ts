import {defineConfig} from '@playwright/test';
import which from 'which';

const port = process.env.PORT ?? 8081;
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `${__dirname}/test-results`,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    colorScheme: 'dark',
    viewport: {width: 390, height: 844},
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `${baseURL}/dev/index.bundle?platform=web&lazy=false`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
