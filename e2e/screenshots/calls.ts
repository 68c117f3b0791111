import { expect } from '../support/fixtures';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

defineScene('calls/list', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'basic' });
  await app.openTab('Chiamate');
  await expect(page.getByText('Ultimi 7 giorni')).toBeVisible();
  await expect(page.getByRole('button', { name: '347 555 0198 Svelato' })).toBeVisible();
});

defineScene('calls/loading', async ({ app, page }) => {
  await page.route(/\/calls/, () => undefined);
  await app.launchWithAccount();
  await app.openTab('Chiamate');
  await expect(page.getByRole('radio', { name: 'Tutte' })).toBeVisible();
});

defineScene('calls/empty', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await app.openTab('Chiamate');
  await expect(page.getByText('Ancora nessuna chiamata')).toBeVisible();
});

defineScene('calls/offline', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount();
  await server.simulateCall(email, 'hang_up', LONG_NAME_NUMBER);
  await app.openTab('Chiamate');
  await expect(page.getByText('Maria Vittoria')).toBeVisible();
  await app.configure({ isConnected: false });
  await expect(page.getByText('Sei offline').last()).toBeVisible();
});

defineScene('calls/actions', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount();
  await server.simulateCall(email, 'hang_up', LONG_NAME_NUMBER);
  await app.openTab('Chiamate');
  await page.getByRole('button', { name: 'Maria Vittoria' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('calls/history', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ template: 'basic' });
  await server.simulateCall(email, 'hang_up');
  await app.openTab('Chiamate');
  await page.getByRole('button', { name: 'Sara Conti Ha riattaccato' }).click();
  await page.getByRole('button', { name: 'Cronologia' }).click();
  await expect(page.getByRole('button', { name: 'caffè' })).toBeVisible();
});
