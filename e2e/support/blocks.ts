import type { Page } from '@playwright/test';

import type { Schemas } from '../../mobile/src/api/types';
import type { Account, DevServer } from './DevServer';
import type { PreviewApp } from './PreviewApp';
import { openSettings } from './settings';

/** Opens the block list and presses each of `buttonNames` in turn. */
export async function openBlockList(
  fixtures: { app: PreviewApp; page: Page },
  ...buttonNames: string[]
): Promise<void> {
  await openSettings(fixtures, 'Numeri bloccati', ...buttonNames);
}

export async function openScreeningRules(fixtures: { app: PreviewApp; page: Page }): Promise<void> {
  await openBlockList(fixtures);
  await fixtures.page.getByRole('radio', { name: 'Filtri' }).click();
}

export async function blockNumber(
  server: DevServer,
  account: Account,
  entry: Schemas['NewBlockEntry'],
): Promise<void> {
  await server.sendRequest('POST', '/blocks', { account, data: entry });
}
