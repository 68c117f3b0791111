import type { Page } from '@playwright/test';

import type { Schemas } from '../../mobile/src/api/types';
import type { Account } from '../support/DevServer';
import { expect, type Fixtures } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import {
  confirmForwardingCodes,
  createAccountWithLine,
  overrideSubscription,
  purchaseSelectedPlan,
} from '../support/setup';

type Scene = Fixtures & { page: Page };

async function openCodesStep(
  { app, page, server }: Scene,
  network?: Schemas['Network'],
): Promise<Account> {
  const account = await createAccountWithLine(server, network);
  await app.launch({ account, permissions: { notifications: 'requestable' } });
  await purchaseSelectedPlan(page);
  await page.getByRole('button', { name: 'Continua' }).click();
  await expect(page.getByText('Il tuo numero di servizio')).toBeVisible();
  return account;
}

async function openTestStep(scene: Scene): Promise<Account> {
  const account = await openCodesStep(scene);
  await confirmForwardingCodes(scene.page);
  await scene.page.getByRole('button', { name: 'Passa alla prova' }).click();
  await expect(scene.page.getByText('Facciamo una prova')).toBeVisible();
  return account;
}

async function startTestCall(scene: Scene): Promise<Account> {
  const account = await openTestStep(scene);
  await scene.page.getByRole('button', { name: 'Chiama il mio numero' }).click();
  await expect(scene.page.getByText('Aspetto la tua chiamata')).toBeVisible();
  return account;
}

defineScene('setup/tablet', async ({ app, page }) => {
  await app.launch({ deviceType: 'tablet' });
  await expect(page.getByText('Funziono solo sul telefono')).toBeVisible();
});

defineScene('setup/line', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'new' });
  await expect(page.getByText('Dimmi il tuo numero')).toBeVisible();
});

defineScene('setup/line-invalid', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'new' });
  await page.getByLabel('Numero di cellulare').fill('333 55');
  await page.getByRole('button', { name: 'Continua' }).click();
  await expect(page.getByText('Scegli il tuo operatore.')).toBeVisible();
});

defineScene('setup/line-delayed-network', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'new' });
  await page.getByLabel('Numero di cellulare').fill('333 555 0100');
  await page.getByRole('radio', { name: 'Iliad' }).click();
  await expect(page.getByText('secondi di ritardo')).toBeVisible();
});

defineScene('setup/account-menu', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'new' });
  await page.getByRole('button', { name: 'Il tuo account' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('setup/number-pending', async (scene) => {
  const account = await createAccountWithLine(scene.server);
  await overrideSubscription(scene, account, { plan: 'premium_year', status: 'active' });
  await scene.app.launch({ account });
  await expect(scene.page.getByText('Preparo la tua linea')).toBeVisible();
});

defineScene('setup/codes', async (scene) => {
  await openCodesStep(scene);
});

defineScene('setup/codes-no-answer', async (scene) => {
  await openCodesStep(scene);
  await scene.page.getByRole('button', { name: 'L’ho già composto' }).click();
  await expect(scene.page.getByRole('radio', { name: '20 s' })).toBeInViewport();
});

defineScene('setup/codes-delayed-network', async (scene) => {
  await openCodesStep(scene, 'iliad');
  await scene.page.getByRole('button', { name: 'L’ho già composto' }).click();
  await scene.page.getByRole('button', { name: 'Apri il tastierino' }).click();
  await expect(scene.page.getByText('ti consiglio l’attesa più lunga')).toBeInViewport();
});

defineScene('setup/codes-dialler-refused', async (scene) => {
  await openCodesStep(scene);
  await scene.app.configure({ refusesUrls: true });
  await scene.page.getByRole('button', { name: 'Apri il tastierino' }).click();
  await expect(scene.page.getByText('Componilo a mano')).toBeVisible();
});

defineScene('setup/codes-complete', async (scene) => {
  await openCodesStep(scene);
  await confirmForwardingCodes(scene.page);
});

defineScene('setup/test', async (scene) => {
  await openTestStep(scene);
});

defineScene('setup/test-pending', async (scene) => {
  await startTestCall(scene);
});

defineScene('setup/test-passed', async (scene) => {
  const account = await startTestCall(scene);
  await scene.server.simulateCall(account.email, 'setup_test');
  await expect(scene.page.getByRole('heading', { name: 'L’inoltro funziona' })).toBeVisible();
});

defineScene('setup/test-failed', async (scene) => {
  await startTestCall(scene);
  await scene.page.route('/me/forwarding-check', (route) =>
    route.fulfill({ json: { state: 'failed', remaining_s: 0 } }),
  );
  await expect(scene.page.getByText('Prova non riuscita')).toBeVisible();
});
