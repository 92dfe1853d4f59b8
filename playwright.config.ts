import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = 8091;

// PREVIEW_URL points the tests at a running `npm run dev`. Without it they build the preview.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    isMobile: true,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'light-english', testDir: 'test/screens', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark-german',
      testDir: 'test/screens',
      use: {
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 568 },
        colorScheme: 'dark',
        locale: 'de-DE',
      },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/dist --quiet --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
