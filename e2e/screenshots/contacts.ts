import { expect } from '../support/fixtures';
import { openMemberPicker } from '../support/groups';
import { defineScene } from '../support/scenes';

defineScene('contacts/selection', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMemberPicker({ app, page }, 'Amici');
  await page.getByRole('checkbox', { name: 'Chiara Romano 320' }).click();
  await page.getByRole('checkbox', { name: 'Andrea Esposito' }).click();
  await expect(page.getByRole('button', { name: 'Aggiungi 2 numeri' })).toBeVisible();
});

defineScene('contacts/search', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMemberPicker({ app, page }, 'Famiglia');
  await page.getByRole('searchbox').fill('ma');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

defineScene('contacts/no-match', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMemberPicker({ app, page }, 'Famiglia');
  await page.getByRole('searchbox').fill('Zeno');
  await expect(page.getByText('Nessun contatto trovato')).toBeVisible();
});

defineScene('contacts/empty', async ({ app, page }) => {
  await app.launchWithAccount({ contacts: [] });
  await openMemberPicker({ app, page }, 'Famiglia');
  await expect(page.getByText('La rubrica è vuota')).toBeVisible();
});
