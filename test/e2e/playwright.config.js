import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/browser/chromium';

const projectRoot = path.resolve(__dirname, '../..');
const port = Number(process.env.E2E_PORT ?? 4180);
const baseURL = `http://127.0.0.1:${port}`;

// Both output directories include the port, so concurrent runs do not collide.
// `outDir` is relative to dev/browser.
const viteArguments = `--config dev/browser/vite.config.mts --outDir ../../build/e2e-${port}`;

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: path.join(projectRoot, 'test-results', String(port)),
  // One page already occupies two cores: the app and the recognition worker.
  workers: 1,
  timeout: 90000,
  expect: { timeout: 15000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/New_York',
    viewport: { width: 1000, height: 900 },
  },
  webServer: {
    command: `npx vite build ${viteArguments} && npx vite preview ${viteArguments} --port ${port} --strictPort`,
    cwd: projectRoot,
    url: baseURL,
    timeout: 180000,
  },
});
