import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import { openSettings } from '../support/settings';
import { overrideSubscription } from '../support/setup';
import { enterCode } from '../support/signIn';

const PLAN_ROW = 'Si rinnova';
const LINE_ROW = 'chiamata inoltrata';
const DELETION_PATH = ['Elimina account', 'L’ho già composto'];

/** Scene name, account template, buttons to press from the tab, and text that ends the wait. */
const SCENES = [
  ['tab-expired', 'expired', [], 'Sospesa'],
  ['subscription', 'premium', [PLAN_ROW], 'Cambia piano'],
  ['subscription-basic', 'basic', [PLAN_ROW], 'Con Basic'],
  ['subscription-expired', 'expired', ['Scaduto'], 'Rinnova il tuo piano'],
  ['line', 'premium', [LINE_ROW], 'Codici di inoltro'],
  ['line-expired', 'expired', [LINE_ROW], 'Codici di inoltro'],
  ['line-edit', 'premium', [LINE_ROW, 'Numero e operatore'], 'Salva e continua'],
  ['line-codes', 'premium', [LINE_ROW, 'Codici di inoltro'], 'Passami le chiamate'],
  ['deactivation', 'premium', ['Disattiva inoltro'], '##004#'],
  ['roaming', 'premium', ['Quando sei all’estero'], 'Prima di partire'],
  ['password', 'premium', ['Cambia password'], 'Almeno 8 caratteri'],
  ['sign-out', 'premium', ['Esci dall’account'], 'Vuoi uscire?'],
  ['deletion-forwarding', 'premium', ['Elimina account'], '##004#'],
  ['deletion-summary', 'premium', DELETION_PATH, 'Cosa elimino'],
  ['deletion-confirmation', 'premium', [...DELETION_PATH, 'Elimina il mio'], 'Annulla'],
] as const;

for (const [name, template, buttonNames, expectedText] of SCENES) {
  defineScene(`settings/${name}`, async ({ app, page }) => {
    await app.launchWithAccount({ template, withSampleData: false });
    await openSettings({ app, page }, ...buttonNames);
    await expect(page.getByText(expectedText).last()).toBeVisible();
  });
}

defineScene('settings/tab', async ({ app, page }) => {
  await app.launchWithAccount();
  await openSettings({ app, page });
  await expect(page.getByText('Ultima chiamata inoltrata')).toBeVisible();
});

defineScene('settings/tab-end', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false, permissions: { notifications: 'denied' } });
  await openSettings({ app, page });
  await page.getByText(/^Rispondo \d/).evaluate((element) => element.scrollIntoView());
});

defineScene('settings/tab-offline', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'basic', withSampleData: false });
  await openSettings({ app, page });
  await app.configure({ isConnected: false });
  await expect(page.getByText('Sei offline').last()).toBeVisible();
});

defineScene('settings/tab-grace-unverified', async ({ app, page, server }) => {
  const account = await server.createAccount({ withSampleData: false });
  await server.sendRequest('PUT', '/me/line', {
    account,
    data: { phone_e164: '+393335550100', network: 'vodafone' },
  });
  await overrideSubscription({ page, server }, account, { status: 'grace' });
  await app.launch({ account });
  await openSettings({ app, page });
  await expect(page.getByText('Rinnovo non riuscito')).toBeVisible();
});

defineScene('settings/line-released', async ({ app, page, server }) => {
  const account = await server.createAccount({ template: 'expired', withSampleData: false });
  const me = await server.sendRequest('GET', '/me', { account });
  await page.route('/me', (route) => route.fulfill({ json: { ...me, service_number: null } }));
  await app.launch({ account });
  await app.openTab('Chiamate');
  await page.getByRole('button', { name: 'Controlla l’inoltro' }).click();
  await expect(page.getByText('La tua linea è sospesa')).toBeVisible();
});

defineScene('settings/password-code-refused', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openSettings({ app, page }, 'Cambia password');
  await page.getByLabel('Nuova password').fill('caffè lungo al bar');
  await page.getByRole('button', { name: 'Inviami un codice' }).click();
  await enterCode(page, '000000');
  await page.getByRole('button', { name: 'Salva la password' }).click();
  await expect(page.getByText('Il codice non è corretto')).toBeVisible();
});
