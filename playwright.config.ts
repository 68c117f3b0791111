import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { apiUrl, instanceIndex, previewUrl, serverEnvironment } from './e2e/support/environment';

export default defineConfig({
  outputDir: `test-results/${instanceIndex}`,
  forbidOnly: true,
  reporter: 'list',
  // The dev server's transcription switch applies to all accounts, so tests cannot overlap.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'it-IT',
    timezoneId: 'Europe/Rome',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'sip/**' },
    { name: 'sip', testDir: 'e2e/sip' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'poetry -C backend run python -m dev --reset',
      url: `${apiUrl}/health`,
      env: serverEnvironment,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      // A build loads faster than the dev server's modules and does not reload on a file change.
      name: 'preview',
      command:
        'npx vite build mobile/dev/preview --logLevel error && npx vite preview mobile/dev/preview --logLevel silent',
      url: `${previewUrl}/preview/`,
      env: serverEnvironment,
      timeout: 180_000,
    },
  ],
});
