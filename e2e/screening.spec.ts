import type { Page } from '@playwright/test';

import { blockNumber, openScreeningRules } from './support/blocks';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/PreviewApp';

const KNOWN_SPAM_NUMBER = '+390655500999';
const KNOWN_SPAM_REPORT_COUNT = 5;

/** A switch shows its new value before it is saved, so this waits for the response. */
async function enablePreference(page: Page, name: string): Promise<void> {
  const response = page.waitForResponse('/me/preferences');
  await page.getByRole('switch', { name }).click();
  await response;
}

async function blockUnitedKingdom(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Blocca un Paese' }).click();
  await page.getByRole('searchbox').fill('regno');
  await page.getByRole('button', { name: 'Regno Unito' }).click();
  await page.getByRole('button', { name: 'Blocca il prefisso' }).click();
  await expect(page.getByText('Prefisso +44')).toBeVisible();
}

async function expectLoggedCall(
  { app, page }: { app: PreviewApp; page: Page },
  description: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Indietro' }).click();
  await app.openTab('Chiamate');
  await expect(page.getByText(description)).toBeVisible();
}

test('the withheld rule rejects a private call', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await enablePreference(page, 'Numeri privati');

  await server.simulateCall(email, 'withheld');

  await expectLoggedCall({ app, page }, 'Bloccata · numero privato');
});

test('the telemarketing preset rejects a 0844 number', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await page.getByRole('switch', { name: 'Telemarketing' }).click();
  await expect(page.getByText('Prefisso 0844')).toBeVisible();

  await server.simulateCall(email, 'hang_up', '0844555012');

  await expectLoggedCall({ app, page }, 'Bloccata · prefisso 0844');
});

test('a typed prefix rejects a number that starts with it', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await page.getByRole('button', { name: 'Blocca un prefisso' }).click();
  await page.getByRole('textbox', { name: 'Prefisso' }).fill('02 5550');
  await page.getByRole('button', { name: 'Blocca il prefisso' }).click();
  await expect(page.getByText('Prefisso 025550')).toBeVisible();

  await server.simulateCall(email, 'hang_up', '+390255500177');

  await expectLoggedCall({ app, page }, 'Bloccata · prefisso 025550');
});

test('a blocked country rejects a call from it', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await blockUnitedKingdom(page);

  await server.simulateCall(email, 'abroad');

  await expectLoggedCall({ app, page }, 'Bloccata · prefisso +44');
});

test('a group member calls from a blocked country and is answered', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount();
  await openScreeningRules({ app, page });
  await blockUnitedKingdom(page);

  const decision = await server.simulateCall(email, 'abroad');

  expect(decision.action).toBe('record');
});

test('the known spam rule rejects a number that five subscribers block', async ({
  app,
  page,
  server,
}) => {
  for (let index = 0; index < KNOWN_SPAM_REPORT_COUNT; index++) {
    const reporter = await server.createAccount({ withSampleData: false });
    await blockNumber(server, reporter, { number_e164: KNOWN_SPAM_NUMBER, reason: 'spam' });
  }
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await enablePreference(page, 'Spam segnalato');

  await server.simulateCall(email, 'hang_up', KNOWN_SPAM_NUMBER);

  await expectLoggedCall({ app, page }, 'Bloccata · spam segnalato');
});
