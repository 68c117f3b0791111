import { expect } from '../support/fixtures';
import { searchMessages, startDrag, swipeElement } from '../support/messages';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

for (const template of ['basic', 'premium', 'expired'] as const) {
  defineScene(`messages/${template}`, async ({ app, page }) => {
    await app.launchWithAccount({ template });
    await expect(page.getByRole('button', { name: /secondi/ }).first()).toBeVisible();
  });
}

defineScene('messages/loading', async ({ app, page }) => {
  await page.route('/messages?*', () => undefined);
  await app.launchWithAccount();
  await expect(page.getByText('Segreteria attiva')).toBeVisible();
});

defineScene('messages/empty', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByText('Ancora nessun messaggio')).toBeVisible();
});

defineScene('messages/error', async ({ app, page }) => {
  await page.route('/messages?*', (route) => route.fulfill({ status: 500 }));
  await app.launchWithAccount();
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
});

defineScene('messages/offline', async ({ app, page }) => {
  await app.launchWithAccount();
  await swipeElement(page.getByRole('button', { name: 'Marco Bianchi' }), { x: -120 });
  await app.configure({ isConnected: false });
  await page.getByRole('button', { name: 'Elimina' }).click();
  await expect(page.getByText('Senza connessione')).toBeVisible();
});

defineScene('messages/offline-next-day', async ({ app, page }) => {
  await page.clock.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await app.launchWithAccount({ template: 'basic' });
  await expect(page.getByText('Marco Bianchi')).toBeVisible();
  await app.configure({ isConnected: false });
  await expect(page.getByText('Ti aggiorno appena torni online')).toBeVisible();
});

defineScene('messages/banners', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({
    template: 'basic',
    permissions: { notifications: 'denied' },
  });
  await server.setTranscriptionFails(true);
  await server.simulateCall(email, 'known', LONG_NAME_NUMBER);
  await expect(page.getByText('3/3')).toBeVisible();
  await expect(page.getByText('Maria Vittoria')).toBeVisible();
});

defineScene('messages/swipe', async ({ app, page }) => {
  await app.launchWithAccount({ permissions: { notifications: 'requestable' } });
  await startDrag(page.getByRole('button', { name: 'Marco Bianchi' }), { x: 120 });
});

defineScene('messages/selection', async ({ app, page }) => {
  await app.launchWithAccount();
  await page.getByRole('button', { name: 'Seleziona' }).click();
  await page.getByRole('checkbox', { name: 'Marco Bianchi' }).click();
  await expect(page.getByText('1 selezionato')).toBeVisible();
});

defineScene('messages/delete', async ({ app, page }) => {
  await app.launchWithAccount();
  await swipeElement(page.getByRole('button', { name: 'Marco Bianchi' }), { x: -120 });
  await expect(page.getByRole('dialog')).toBeVisible();
});

for (const { state, query, expectedText } of [
  { state: 'prompt', query: '', expectedText: 'Cosa cerchi?' },
  { state: 'results', query: 'domani', expectedText: 'Oggi' },
  { state: 'empty', query: 'ombrellone', expectedText: 'Nessun risultato' },
]) {
  defineScene(`messages/search-${state}`, async ({ app, page }) => {
    await app.launchWithAccount();
    await searchMessages(page, query);
    await expect(page.getByRole('heading', { name: expectedText })).toBeVisible();
  });
}

defineScene('messages/search-offline', async ({ app, page }) => {
  await app.launchWithAccount();
  await expect(page.getByText('Marco Bianchi')).toBeVisible();
  await app.configure({ isConnected: false });
  await searchMessages(page, 'giulia');
  await expect(page.getByRole('button', { name: 'Marco Bianchi' })).toBeVisible();
});
