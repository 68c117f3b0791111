import { expect } from '../support/fixtures';
import { createGroupWithGreeting, openGroups } from '../support/groups';
import { openMessage } from '../support/messageDetail';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

/** Shares Mamma with the sample group Famiglia, whose greeting is older. */
const LONG_NAME_GROUP = {
  name: 'Genitori della classe terza B di Tommaso',
  members: [
    { number_e164: '+393475550111', label: null },
    { number_e164: LONG_NAME_NUMBER, label: null },
    { number_e164: '+390655500177', label: null },
  ],
};

defineScene('groups/list', async ({ app, page, server }) => {
  const account = await app.launchWithAccount();
  await createGroupWithGreeting(server, account, LONG_NAME_GROUP);
  await openGroups({ app, page });
  await expect(page.getByText(LONG_NAME_GROUP.name)).toBeVisible();
});

defineScene('groups/loading', async ({ app, page }) => {
  await page.route('/groups*', () => undefined);
  await app.launchWithAccount({ withSampleData: false });
  await openGroups({ app, page });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('groups/empty', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false, permissions: { contacts: 'requestable' } });
  await openGroups({ app, page });
  await expect(page.getByText('Ancora nessun gruppo')).toBeVisible();
});

defineScene('groups/expired', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'expired', permissions: { contacts: 'denied' } });
  await openGroups({ app, page });
  await expect(page.getByText('I tuoi gruppi')).toBeVisible();
});

defineScene('groups/duplicate-name', async ({ app, page }) => {
  await app.launchWithAccount();
  await openGroups({ app, page }, 'Nuovo gruppo');
  await page.getByLabel('Nome del gruppo').fill('famiglia');
  await page.getByRole('button', { name: 'Crea il gruppo' }).click();
  await expect(page.getByText('Hai già un gruppo con questo nome')).toBeVisible();
});

defineScene('groups/detail', async ({ app, page, server }) => {
  const account = await app.launchWithAccount();
  await createGroupWithGreeting(server, account, LONG_NAME_GROUP);
  await openGroups({ app, page }, LONG_NAME_GROUP.name);
  await expect(page.getByText('Chi è in più gruppi')).toBeVisible();
});

defineScene('groups/detail-basic', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'basic' });
  await openGroups({ app, page }, 'Famiglia');
  await expect(page.getByText('Nel gruppo')).toBeVisible();
});

defineScene('groups/detail-empty', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await server.sendRequest('POST', '/groups', { account, data: { name: 'Clienti' } });
  await openGroups({ app, page }, 'Clienti');
  await expect(page.getByText('Il gruppo è vuoto')).toBeVisible();
});

defineScene('groups/detail-offline', async ({ app, page }) => {
  await app.launchWithAccount();
  await openGroups({ app, page }, 'Amici');
  await expect(page.getByText('Nel gruppo')).toBeVisible();
  await app.configure({ isConnected: false });
  await expect(page.getByText('Sei offline').last()).toBeVisible();
});

defineScene('groups/detail-missing', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  const groupId = await createGroupWithGreeting(server, account, LONG_NAME_GROUP);
  await openGroups({ app, page }, LONG_NAME_GROUP.name);
  await server.sendRequest('DELETE', `/groups/${groupId}`, { account });
  await expect(page.getByText('Questo gruppo non c’è più')).toBeVisible();
});

defineScene('groups/menu', async ({ app, page }) => {
  await app.launchWithAccount();
  await openGroups({ app, page }, 'Famiglia', 'Modifica il gruppo');
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('groups/delete', async ({ app, page }) => {
  await app.launchWithAccount();
  await openGroups({ app, page }, 'Famiglia', 'Modifica il gruppo', 'Elimina il gruppo');
  await expect(page.getByText('Elimino anche il saluto')).toBeVisible();
});

defineScene('groups/remove-member', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await createGroupWithGreeting(server, account, LONG_NAME_GROUP);
  await openGroups({ app, page }, LONG_NAME_GROUP.name, 'Togli Maria Vittoria');
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('groups/add-members', async ({ app, page }) => {
  await app.launchWithAccount({ permissions: { contacts: 'requestable' } });
  await openGroups({ app, page }, 'Famiglia', 'Aggiungi numeri');
  await expect(page.getByRole('button', { name: 'Scegli dai contatti' })).toBeVisible();
});

defineScene('groups/add-members-denied', async ({ app, page }) => {
  await app.launchWithAccount({ permissions: { contacts: 'denied' } });
  await openGroups({ app, page }, 'Famiglia', 'Aggiungi numeri');
  await expect(page.getByRole('button', { name: 'Apri impostazioni' })).toBeVisible();
});

defineScene('groups/add-from-message', async ({ app, page, server }) => {
  const account = await app.launchWithAccount();
  await createGroupWithGreeting(server, account, {
    ...LONG_NAME_GROUP,
    members: LONG_NAME_GROUP.members.slice(1),
  });
  await openMessage(page, 'Mamma');
  await page.getByRole('button', { name: 'Aggiungi a un gruppo' }).click();
  await expect(page.getByText('Già nel gruppo')).toBeVisible();
});
