import type { Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** Opens the Settings tab and presses each of `buttonNames` in turn. */
export async function openSettings(
  { app, page }: { app: PreviewApp; page: Page },
  ...buttonNames: string[]
): Promise<void> {
  await app.openTab('Impostazioni');
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }
}
