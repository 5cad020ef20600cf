import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = '8281';
const DATA_HOST_PORT = '8987';
const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js' },
  ],
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // No host but loopback resolves, so neither the app nor the browser makes a request beyond it.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1', '--no-proxy-server'],
    },
  },
  webServer: {
    command: 'npm run dev',
    cwd: '../..',
    // CI turns off Metro's file watching, so that an edit cannot reload a page during a test.
    env: { PORT: PREVIEW_PORT, DATA_HOST_PORT, CI: 'true' },
    url: baseURL,
    timeout: 180_000,
  },
});
