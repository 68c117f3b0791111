import { test as baseTest, expect } from '@playwright/test';

import { DevServer } from './DevServer';
import { PreviewApp } from './PreviewApp';

export { expect };

export interface Fixtures {
  app: PreviewApp;
  server: DevServer;
}

export const test = baseTest.extend<Fixtures>({
  server: async ({ request }, runTest) => {
    const server = new DevServer(request);
    await runTest(server);
    await server.setTranscriptionFails(false);
  },
  app: async ({ page, server }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(String(error.stack)));
    await runTest(new PreviewApp(page, server));
    // A route handler that is still fetching would fail the test when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors).toEqual([]);
  },
});
