import { defineConfig } from '@playwright/test';
import which from 'which';

import { CAMERA_FEED_PATH } from './test/e2e/support/createCameraFeed';

const PREVIEW_PORT = 4180;
/** Names a preview that is already running, such as that of `npm run dev`, to skip the export. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = [
  { name: 'en-light', locale: 'en-GB', colorScheme: 'light', width: 390, height: 844, textScale: 1 },
  { name: 'de-light-320', locale: 'de-DE', colorScheme: 'light', width: 320, height: 568, textScale: 1 },
  { name: 'uk-dark-430', locale: 'uk-UA', colorScheme: 'dark', width: 430, height: 932, textScale: 1 },
  {
    name: 'en-dark-large-text',
    locale: 'en-US',
    colorScheme: 'dark',
    width: 375,
    height: 812,
    textScale: 1.3,
  },
] as const;

export default defineConfig({
  globalSetup: './test/e2e/support/createCameraFeed.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `tsx test/e2e/support/servePreview.ts ${PREVIEW_PORT}`,
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
  projects: [
    { name: 'acceptance', testDir: 'test/e2e/acceptance' },
    { name: 'flows', testDir: 'test/e2e/flows' },
    ...SCREENSHOT_VARIANTS.map(({ name, locale, colorScheme, width, height, textScale }) => ({
      name: `screenshots-${name}`,
      testDir: 'test/e2e/screenshots',
      metadata: { textScale },
      use: { locale, colorScheme, viewport: { width, height }, deviceScaleFactor: 2 },
    })),
  ],
});
