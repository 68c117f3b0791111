import { randomInt } from 'node:crypto';

import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';
import { enterCode, requestCode, submitPassword } from '../support/signIn';

// The server limits the codes sent to one address.
function generateEmail(): string {
  return `giulia.rossi${randomInt(1000)}@example.com`;
}

defineScene('auth/welcome', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole('heading', { name: 'Rispondo' })).toBeVisible();
});

defineScene('auth/welcome-invalid-email', async ({ app, page }) => {
  await app.launch();
  await requestCode(page, 'giulia@example');
  await expect(page.getByText('Controlla l’e-mail: non è valida.')).toBeVisible();
});

defineScene('auth/welcome-session-expired', async ({ app, page, server }) => {
  const account = await server.createAccount({ withSampleData: false });
  await server.sendRequest('DELETE', '/auth/session', { account });
  await app.launch({ account });
  await expect(page.getByText('La sessione è scaduta.')).toBeVisible();
});

defineScene('auth/code', async ({ app, page }) => {
  await app.launch();
  await requestCode(page, generateEmail());
  await enterCode(page, '482');
});

defineScene('auth/code-refused', async ({ app, page }) => {
  await app.launch();
  await requestCode(page, generateEmail());
  await enterCode(page, '000000');
  await expect(page.getByText('Il codice non è corretto.')).toBeVisible();
});

defineScene('auth/password', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Accedi con la password' }).click();
  await expect(page.getByRole('heading', { name: 'Che bello rivederti' })).toBeVisible();
});

defineScene('auth/password-refused', async ({ app, page }) => {
  await app.launch();
  await submitPassword(page, generateEmail(), 'wrong-password');
  await expect(page.getByText('E-mail o password non corrette.')).toBeVisible();
});

defineScene('auth/account-loading', async ({ app, page }) => {
  await page.route('/me', () => undefined);
  await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('auth/account-offline', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false, isConnected: false });
  await expect(page.getByRole('button', { name: 'Esci dall’account' })).toBeVisible();
});

defineScene('auth/rendering-error', async ({ app, page }) => {
  await page.route('/me', (route) => route.fulfill({ json: {} }));
  await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByRole('button', { name: 'Ricarica l’app' })).toBeVisible();
});
