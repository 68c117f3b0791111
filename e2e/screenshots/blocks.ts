import { blockNumber, openBlockList } from '../support/blocks';
import { expect } from '../support/fixtures';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

defineScene('blocks/list', async ({ app, page, server }) => {
  const account = await app.launchWithAccount();
  await blockNumber(server, account, { number_e164: '+33612345678', reason: 'other' });
  await blockNumber(server, account, { number_e164: LONG_NAME_NUMBER, reason: 'harassment' });
  await server.simulateCall(account.email, 'known', LONG_NAME_NUMBER);
  await openBlockList({ app, page });
  await expect(page.getByText('Molestie · 1 tentativo')).toBeVisible();
});

defineScene('blocks/loading', async ({ app, page }) => {
  await page.route('/blocks*', () => undefined);
  await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('blocks/error', async ({ app, page }) => {
  await page.route('/blocks*', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page });
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
});

defineScene('blocks/empty-offline', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page });
  await expect(page.getByText('Nessun numero bloccato')).toBeVisible();
  await app.configure({ isConnected: false });
  await expect(page.getByText('Sei offline').last()).toBeVisible();
});

defineScene('blocks/expired', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'expired' });
  await openBlockList({ app, page });
  await expect(page.getByText('Bloccati da te')).toBeVisible();
});

defineScene('blocks/add-duplicate', async ({ app, page }) => {
  await app.launchWithAccount();
  await openBlockList({ app, page }, 'Aggiungi un numero');
  await page.getByLabel('Numero di telefono').fill('02 5550 0911');
  await page.getByRole('button', { name: 'Blocca il numero' }).click();
  await expect(page.getByText('Questo numero è già bloccato.')).toBeVisible();
});

defineScene('blocks/add-offline', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false, permissions: { contacts: 'requestable' } });
  await openBlockList({ app, page }, 'Blocca un numero');
  await app.configure({ isConnected: false });
  await page.getByLabel('Numero di telefono').fill('02 5550 0911');
  await page.getByRole('button', { name: 'Blocca il numero' }).click();
  await expect(page.getByText('Senza connessione')).toBeVisible();
});

defineScene('blocks/contacts', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await blockNumber(server, account, { number_e164: '+393495550134', reason: 'other' });
  await openBlockList({ app, page }, 'Aggiungi un numero', 'Scegli dai contatti');
  await expect(page.getByText('Già bloccato')).toBeVisible();
});

defineScene('blocks/confirm', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page }, 'Aggiungi un numero', 'Scegli dai contatti');
  await page.getByRole('searchbox').fill('vittoria');
  await page.getByRole('button', { name: 'Maria Vittoria' }).click();
  await expect(page.getByRole('button', { name: 'Blocca il numero' })).toBeEnabled();
});

defineScene('blocks/unblock', async ({ app, page }) => {
  await app.launchWithAccount();
  await openBlockList({ app, page }, 'Sblocca 02 5550 0911');
  await expect(page.getByRole('dialog')).toBeVisible();
});
