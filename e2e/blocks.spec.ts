import { openBlockList } from './support/blocks';
import { expect, test } from './support/fixtures';
import { openMessage } from './support/messageDetail';

test('a call from a blocked number is logged and counted, and sends no push', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page }, 'Blocca un numero');
  await page.getByLabel('Numero di telefono').fill('02 5550 0911');
  await page.getByRole('button', { name: 'Blocca il numero' }).click();
  await expect(page.getByText('Spam · Nessun tentativo')).toBeVisible();

  const blockedCall = await server.simulateCall(email, 'hang_up', '00390255500911');
  // The push of a later call proves that the worker is past the blocked one.
  const laterCall = await server.simulateCall(email, 'hang_up');

  await expect(page.getByText('Spam · 1 tentativo')).toBeVisible();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await app.openTab('Chiamate');
  await expect(
    page.getByRole('button', { name: '02 5550 0911 Bloccata · 1° tentativo' }),
  ).toBeVisible();
  const getPushedCallIds = async () =>
    (await server.getState()).pushes.map(({ data }) => data.notification_id);
  await expect.poll(getPushedCallIds).toContain(laterCall.call_id);
  expect(await getPushedCallIds()).not.toContain(blockedCall.call_id);
});

test('a second form of a blocked number is refused as a duplicate', async ({ app, page }) => {
  await app.launchWithAccount();
  await openBlockList({ app, page }, 'Aggiungi un numero');

  await page.getByLabel('Numero di telefono').fill('0039 02-5550-0911');
  await page.getByRole('button', { name: 'Blocca il numero' }).click();

  await expect(page.getByText('Questo numero è già bloccato.')).toBeVisible();
});

test('an unblocked number is answered again', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount();

  await openBlockList({ app, page }, 'Sblocca 02 5550 0911', 'Sblocca il numero');

  await expect(page.getByText('Nessun numero bloccato')).toBeVisible();
  expect(await server.simulateCall(email, 'hang_up', '+390255500911')).toMatchObject({
    action: 'record',
  });
});

test('a contact is blocked with a reason', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openBlockList({ app, page }, 'Blocca un numero', 'Scegli dai contatti', 'Andrea Esposito');

  await page.getByRole('radio', { name: 'Molestie' }).click();
  await page.getByRole('button', { name: 'Blocca il numero' }).click();

  await expect(page.getByText('349 555 0134 Molestie · Nessun tentativo')).toBeVisible();
});

test('a caller blocked from a message is rejected', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');

  await page.getByRole('button', { name: 'Blocca' }).click();
  await page.getByRole('button', { name: 'Blocca il numero' }).click();

  await expect(page.getByText('Ho bloccato il numero.')).toBeVisible();
  expect(await server.simulateCall(email, 'known')).toMatchObject({ action: 'reject' });
});

test('a caller blocked from a call is rejected', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await server.simulateCall(email, 'hang_up');
  await app.openTab('Chiamate');

  await page.getByRole('button', { name: 'Sara Conti Ha riattaccato' }).click();
  await page.getByRole('button', { name: 'Blocca', exact: true }).click();
  await page.getByRole('button', { name: 'Blocca il numero' }).click();

  await expect(page.getByText('Ho bloccato il numero.')).toBeVisible();
  expect(await server.simulateCall(email, 'hang_up')).toMatchObject({ action: 'reject' });
});
