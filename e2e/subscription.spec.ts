import type { Page } from '@playwright/test';

import { buildTransaction } from '../mobile/dev/fakes/billing';
import type { StoreTransaction } from '../mobile/src/services/types';
import type { DevServer } from './support/DevServer';
import { expect, test } from './support/fixtures';
import { createAccountWithLine, purchaseSelectedPlan } from './support/setup';

async function createPurchaser(server: DevServer, { store, transactionId }: StoreTransaction) {
  const account = await createAccountWithLine(server);
  await server.sendRequest('POST', '/subscription/purchases', {
    account,
    data: { store, transaction_id: transactionId },
  });
  return account;
}

async function restoreTransaction(page: Page, transaction: StoreTransaction) {
  const restoreButton = page.getByRole('button', { name: 'Ripristina acquisti' });
  await restoreButton.waitFor();
  await page.evaluate(
    (entitlement) => window.preview.fakes.billing.setEntitlement(entitlement),
    transaction,
  );
  await restoreButton.click();
}

test('a renewed account records messages again', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ template: 'expired', withSampleData: false });

  await page.getByRole('button', { name: 'Rinnova' }).click();
  await purchaseSelectedPlan(page);
  await page.getByRole('button', { name: 'Continua' }).click();
  await server.simulateCall(account.email, 'known');

  await expect(page.getByText('Marco Bianchi')).toBeVisible();
});

test('a purchase that the server missed is completed at the next launch', async ({
  app,
  page,
  server,
}) => {
  await page.route('/subscription/purchases', (route) => route.fulfill({ status: 500 }));
  await app.launch({ account: await createAccountWithLine(server) });
  await purchaseSelectedPlan(page);
  await expect(page.getByText('Il tuo acquisto è al sicuro')).toBeVisible();

  await page.unroute('/subscription/purchases');
  await app.restart();

  await expect(page.getByText('Premium annuale è attivo')).toBeVisible();
});

test('a forged transaction id is refused', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server) });

  await restoreTransaction(page, { store: 'apple', transactionId: '2000000123456789' });

  await expect(page.getByText('Lo store non riconosce questo acquisto')).toBeVisible();
});

test('the transaction of another account is refused', async ({ app, page, server }) => {
  const transaction = buildTransaction('premium_year');
  await createPurchaser(server, transaction);
  await app.launch({ account: await createAccountWithLine(server) });

  await restoreTransaction(page, transaction);

  await expect(page.getByText('Questo abbonamento è di un altro account')).toBeVisible();
});

test('Restore claims the subscription of a deleted account', async ({ app, page, server }) => {
  const transaction = buildTransaction('premium_month');
  const purchaser = await createPurchaser(server, transaction);
  await server.sendRequest('DELETE', '/me?forwarding_deactivated=true', { account: purchaser });
  await app.launch({ account: await createAccountWithLine(server) });

  await restoreTransaction(page, transaction);

  await expect(page.getByText('Premium mensile è attivo')).toBeVisible();
});
