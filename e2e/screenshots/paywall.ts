import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import { openSettings } from '../support/settings';
import { createAccountWithLine, purchaseSelectedPlan } from '../support/setup';

const PURCHASE_SCENES = [
  { purchaseOutcome: 'success', expectedText: 'Premium annuale è attivo' },
  { purchaseOutcome: 'cancelled', expectedText: 'Acquisto annullato' },
  { purchaseOutcome: 'pending', expectedText: 'Il pagamento è in attesa' },
  { purchaseOutcome: 'refused', expectedText: 'Lo store ha rifiutato' },
  { purchaseOutcome: 'unreachable', expectedText: 'Non riesco a raggiungere lo store' },
  { purchaseOutcome: 'unresponsive', expectedText: 'Attendo lo store' },
] as const;

defineScene('paywall/plans', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server) });
  await expect(page.getByText('Con Premium')).toBeVisible();
});

defineScene('paywall/basic', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server) });
  await page.getByRole('radio', { name: 'Basic' }).click();
  await expect(page.getByText('Con Basic')).toBeVisible();
});

defineScene('paywall/loading', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server), storeState: 'unresponsive' });
  await expect(page.getByText('Scegli il tuo piano')).toBeVisible();
});

defineScene('paywall/load-error', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server), storeState: 'unreachable' });
  await expect(page.getByText('Non raggiungo lo store')).toBeVisible();
});

for (const { purchaseOutcome, expectedText } of PURCHASE_SCENES) {
  defineScene(`paywall/purchase-${purchaseOutcome}`, async ({ app, page, server }) => {
    await app.launch({ account: await createAccountWithLine(server), purchaseOutcome });
    await purchaseSelectedPlan(page);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

defineScene('paywall/purchase-timeout', async ({ app, page, server }) => {
  await page.clock.install();
  await app.launch({
    account: await createAccountWithLine(server),
    purchaseOutcome: 'unresponsive',
  });
  const availabilityResponse = page.waitForResponse('/subscription/availability');
  await purchaseSelectedPlan(page);
  await availabilityResponse;
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Lo store non ha ancora risposto')).toBeVisible();
});

defineScene('paywall/purchase-unregistered', async ({ app, page, server }) => {
  await page.route('/subscription/purchases', (route) => route.fulfill({ status: 500 }));
  await app.launch({ account: await createAccountWithLine(server) });
  await purchaseSelectedPlan(page);
  await expect(page.getByText('Il tuo acquisto è al sicuro')).toBeVisible();
});

defineScene('paywall/number-unavailable', async ({ app, page, server }) => {
  await page.route('/subscription/availability', (route) =>
    route.fulfill({ json: { service_number_available: false } }),
  );
  await app.launch({ account: await createAccountWithLine(server) });
  await expect(page.getByText('Ora non ho linee libere')).toBeVisible();
});

defineScene('paywall/restore-empty', async ({ app, page, server }) => {
  await app.launch({ account: await createAccountWithLine(server) });
  await page.getByRole('button', { name: 'Ripristina acquisti' }).click();
  await expect(page.getByText('Non ho trovato abbonamenti')).toBeVisible();
});

defineScene('paywall/upgrade', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'basic', withSampleData: false });
  await openSettings({ app, page }, 'Si rinnova', 'Passa a Premium');
  await expect(page.getByText('Con Premium')).toBeVisible();
});

defineScene('paywall/renewal-offline', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'expired', withSampleData: false });
  await page.getByRole('button', { name: 'Rinnova' }).click();
  await expect(page.getByText('Rinnova il tuo piano')).toBeVisible();
  await app.configure({ isConnected: false });
  await expect(page.getByText('Sei offline').last()).toBeVisible();
});
