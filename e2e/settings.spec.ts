import { expect, test } from './support/fixtures';
import { openSettings } from './support/settings';
import { enterCode, submitPassword } from './support/signIn';

test('a password set in Settings signs the user in', async ({ app, page, server }) => {
  const newPassword = 'caffè lungo al bar';
  const { email } = await app.launchWithAccount({ withSampleData: false });

  await openSettings({ app, page }, 'Cambia password');
  await page.getByLabel('Nuova password').fill(newPassword);
  await page.getByRole('button', { name: 'Inviami un codice' }).click();
  await enterCode(page, await server.getEmailedCode(email));
  await page.getByRole('button', { name: 'Salva la password' }).click();
  await page.getByRole('button', { name: 'Esci dall’account' }).click();
  await page.getByRole('button', { name: 'Esci', exact: true }).click();
  await submitPassword(page, email, newPassword);

  await expect(page.getByRole('heading', { name: 'Messaggi', exact: true })).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ app, page }) => {
  const { email, password } = await app.launchWithAccount();

  await openSettings(
    { app, page },
    'Elimina account',
    'Apri il tastierino',
    'L’ho composto',
    'Elimina il mio account',
    'Elimina definitivamente',
  );
  await expect(page.getByText('Ho eliminato il tuo account.')).toBeVisible();
  await submitPassword(page, email, password);

  await expect(page.getByText('E-mail o password non corrette')).toBeVisible();
});

test('a notification switch is saved on the server', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await openSettings({ app, page });

  await page.getByRole('switch', { name: 'Chiamate perse' }).click();

  await expect
    .poll(() => server.sendRequest('GET', '/me', { account }))
    .toMatchObject({ preferences: { notify_messages: true, notify_missed_calls: false } });
});

test('the line is no longer shown as active after forwarding is deactivated', async ({
  app,
  page,
}) => {
  await app.launchWithAccount({ withSampleData: false });

  await openSettings({ app, page }, 'Disattiva inoltro', 'Apri il tastierino', 'L’ho composto');

  await expect(page.getByRole('button', { name: 'Da verificare' })).toBeVisible();
});
