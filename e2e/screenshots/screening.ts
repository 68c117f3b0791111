import { openScreeningRules } from '../support/blocks';
import { expect } from '../support/fixtures';
import { defineScene } from '../support/scenes';

defineScene('screening/defaults', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await expect(page.getByText('passa sempre i filtri')).toBeVisible();
});

defineScene('screening/prefixes', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await server.sendRequest('POST', '/blocked-prefixes', { account, data: { prefix: '+44' } });
  await server.simulateCall(account.email, 'abroad');
  await openScreeningRules({ app, page });
  await page.getByRole('switch', { name: 'Spam segnalato' }).click();
  await page.getByRole('switch', { name: 'Telemarketing' }).click();
  await expect(page.getByText('Prefisso 0844')).toBeVisible();
  await page.getByText('Regno Unito · 1 tentativo').scrollIntoViewIfNeeded();
});

defineScene('screening/expired', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'expired', withSampleData: false });
  await openScreeningRules({ app, page });
  await expect(page.getByRole('switch', { name: 'Telemarketing' })).toBeDisabled();
});

defineScene('screening/add-prefix', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await page.getByRole('button', { name: 'Blocca un prefisso' }).click();
  await page.getByRole('textbox', { name: 'Prefisso' }).fill('02 5550');
  await expect(page.getByRole('button', { name: 'Blocca il prefisso' })).toBeVisible();
});

defineScene('screening/unblock-prefix', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await server.sendRequest('POST', '/blocked-prefixes', { account, data: { prefix: '0844' } });
  await openScreeningRules({ app, page });
  await page.getByRole('button', { name: 'Sblocca il prefisso 0844' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScene('screening/countries', async ({ app, page, server }) => {
  const account = await app.launchWithAccount({ withSampleData: false });
  await server.sendRequest('POST', '/blocked-prefixes', { account, data: { prefix: '+376' } });
  await openScreeningRules({ app, page });
  await page.getByRole('button', { name: 'Blocca un Paese' }).click();
  await expect(page.getByText('Già bloccato')).toBeVisible();
});

defineScene('screening/shared-prefix', async ({ app, page }) => {
  await app.launchWithAccount({ withSampleData: false });
  await openScreeningRules({ app, page });
  await page.getByRole('button', { name: 'Blocca un Paese' }).click();
  await page.getByRole('searchbox').fill('regno');
  await page.getByRole('button', { name: 'Regno Unito' }).click();
  await expect(page.getByText('Il prefisso è condiviso')).toBeVisible();
});
