import type { Page } from '@playwright/test';

import type { Schemas } from '../../mobile/src/api/types';
import type { Account, DevServer } from './DevServer';
import { expect } from './fixtures';

const FORWARDING_CODE_COUNT = 3;

/** Creates an account whose wizard opens at the paywall. */
export async function createAccountWithLine(
  server: DevServer,
  network: Schemas['Network'] = 'tim',
): Promise<Account> {
  const account = await server.createAccount({ template: 'new' });
  await server.sendRequest('PUT', '/me/line', {
    account,
    data: { phone_e164: '+393335550100', network },
  });
  return account;
}

export async function purchaseSelectedPlan(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Abbonati a' }).click();
}

export async function confirmForwardingCodes(page: Page): Promise<void> {
  for (let codeCount = 1; codeCount <= FORWARDING_CODE_COUNT; codeCount++) {
    await page.getByRole('button', { name: 'Apri il tastierino', exact: true }).click();
    await page.getByRole('button', { name: 'L’ho composto' }).click();
    await expect(page.getByText('Fatto', { exact: true })).toHaveCount(codeCount);
  }
}

/** Replaces the subscription in `GET /me`, for states that the dev server cannot produce. */
export async function overrideSubscription(
  { page, server }: { page: Page; server: DevServer },
  account: Account,
  changes: Partial<Schemas['Subscription']>,
): Promise<void> {
  const me = await server.sendRequest('GET', '/me', { account });
  const json = { ...me, subscription: { ...me.subscription, ...changes } };
  await page.route('/me', (route) => route.fulfill({ json }));
}
