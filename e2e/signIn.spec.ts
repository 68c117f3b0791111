import { expect, test } from './support/fixtures';
import { expectMessageToPlay, openMessage } from './support/messageDetail';
import { openSettings } from './support/settings';
import { enterCode, requestCode, submitPassword } from './support/signIn';

test('an e-mailed code signs the subscriber in to Messages', async ({ app, page, server }) => {
  const { email } = await server.createAccount({ withSampleData: false });
  await app.launch();

  await requestCode(page, email.toUpperCase());
  await enterCode(page, await server.getEmailedCode(email));

  await expect(page.getByRole('heading', { name: 'Messaggi', exact: true })).toBeVisible();
});

test('a password signs the subscriber in to Messages', async ({ app, page, server }) => {
  const { email, password } = await server.createAccount();
  await app.launch();

  await submitPassword(page, email, password);

  await expect(page.getByRole('button', { name: 'Marco Bianchi' }).first()).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByRole('tablist')).toBeVisible();
  await app.configure({ isConnected: false });
  await server.sendRequest('DELETE', '/auth/session', { account });

  await app.configure({ isConnected: true });

  await expect(page.getByText('La sessione è scaduta. Accedi di nuovo.')).toBeVisible();
});

test('sign-out leaves no token, list or audio on the device', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');
  await expectMessageToPlay(page);
  await page.getByRole('button', { name: 'Indietro' }).click();

  await openSettings({ app, page }, 'Esci');
  await page.getByRole('dialog').getByRole('button', { name: 'Esci' }).click();

  await expect(page.getByRole('button', { name: 'Inviami un codice' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => caches.keys())).toEqual([]);
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.sort()).toEqual(['dev.fakeSettings', 'setup']);
});
