import { buildContacts } from '../mobile/src/__tests__/support/contacts';
import { expect, test } from './support/fixtures';
import { createGroupWithGreeting, openGroups, openMemberPicker } from './support/groups';
import { openMessage } from './support/messageDetail';

const MOTHER_NUMBER = '+393475550111';

test('a new group is filled from the contacts', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false, permissions: { contacts: 'requestable' } });
  await openGroups({ app, page }, 'Crea un gruppo');
  await page.getByLabel('Nome del gruppo').fill('Palestra');
  await page.getByRole('button', { name: 'Crea il gruppo' }).click();

  await page.getByRole('button', { name: 'Aggiungi numeri' }).click();
  await page.getByRole('button', { name: 'Scegli dai contatti' }).click();
  await page.getByRole('checkbox', { name: 'Chiara Romano 06 5550 0188' }).click();
  await page.getByRole('searchbox').fill('niccolo');
  await page.getByRole('checkbox', { name: 'Niccolò Ricci' }).click();
  await page.getByRole('button', { name: 'Aggiungi 2 numeri' }).click();

  await expect(page.getByRole('button', { name: 'Togli Chiara Romano' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Togli Niccolò Ricci' })).toBeVisible();
});

test('the last of 5,000 contacts is found and added', async ({ app, page }) => {
  await app.launchWithAccount({ contacts: buildContacts(5000) });
  await openMemberPicker({ app, page }, 'Lavoro');

  await page.getByRole('searchbox').pressSequentially('contatto 4999');
  await page.getByRole('checkbox', { name: 'Contatto 4999' }).click();
  await page.getByRole('button', { name: 'Aggiungi 1 numero' }).click();

  await expect(page.getByRole('button', { name: 'Togli Contatto 4999' })).toBeVisible();
});

test('without contacts, the typed name of a member names its calls', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount({ permissions: { contacts: 'denied' } });
  await openGroups({ app, page }, 'Lavoro', 'Aggiungi numeri');
  await page.getByLabel('Numero di telefono').fill('06 5550 0177');
  await page.getByLabel('Nome (facoltativo)').fill('Studio Neri');
  await page.getByRole('button', { name: 'Aggiungi al gruppo' }).click();
  await expect(page.getByRole('button', { name: 'Togli Studio Neri' })).toBeVisible();

  await server.simulateCall(email, 'hang_up', '+390655500177');

  await page.getByRole('button', { name: 'Indietro' }).click();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await app.openTab('Chiamate');
  await expect(page.getByRole('button', { name: 'Studio Neri Ha riattaccato' })).toBeVisible();
});

test('a member of two groups hears the greeting that the app names', async ({
  app,
  page,
  server,
}) => {
  const account = await app.launchWithAccount();
  const {
    items: [family],
  } = await server.sendRequest('GET', `/groups?number=${encodeURIComponent(MOTHER_NUMBER)}`, {
    account,
  });
  await createGroupWithGreeting(server, account, {
    name: 'Coro',
    members: [{ number_e164: MOTHER_NUMBER, label: null }],
  });
  await openGroups({ app, page }, 'Coro');

  await server.simulateCall(account.email, 'hang_up', MOTHER_NUMBER);

  await expect(page.getByText('Sente il saluto di «Famiglia»')).toBeVisible();
  const { items: calls } = await server.sendRequest('GET', '/calls', { account });
  expect(calls[0].greeting_id).toBe(family.greeting_id);
});

test('deleting a group removes its greeting', async ({ app, page }) => {
  await app.launchWithAccount();
  await app.openTab('Saluti');
  await expect(page.getByText('Famiglia', { exact: true })).toBeVisible();

  await openGroups({ app, page }, 'Famiglia', 'Modifica il gruppo', 'Elimina il gruppo');
  await page.getByRole('button', { name: 'Elimina', exact: true }).click();

  await expect(page.getByText('I tuoi gruppi')).toBeVisible();
  await page.getByRole('button', { name: 'Indietro' }).click();
  await app.openTab('Saluti');
  await expect(page.getByText('Famiglia', { exact: true })).toHaveCount(0);
});

test('a caller is added to a group from a message', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');

  await page.getByRole('button', { name: 'Aggiungi a un gruppo' }).click();
  await page.getByRole('button', { name: 'Amici' }).click();

  await page.getByRole('button', { name: 'Indietro', exact: true }).click();
  await openGroups({ app, page }, 'Amici');
  await expect(page.getByRole('button', { name: 'Togli Marco Bianchi' })).toBeVisible();
});

test('a caller is added to a new group from a call', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await server.simulateCall(email, 'hang_up');
  await app.openTab('Chiamate');

  await page.getByRole('button', { name: 'Sara Conti Ha riattaccato' }).click();
  await page.getByRole('button', { name: 'Aggiungi a un gruppo' }).click();
  await page.getByRole('button', { name: 'Nuovo gruppo' }).click();
  await page.getByLabel('Nome del gruppo').fill('Palestra');
  await page.getByRole('button', { name: 'Crea il gruppo' }).click();

  await openGroups({ app, page }, 'Palestra');
  await expect(page.getByRole('button', { name: 'Togli Sara Conti' })).toBeVisible();
});
