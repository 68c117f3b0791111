import { expect, test } from './support/fixtures';

test('a hung-up call appears in the list and the chart without a refresh', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await app.openTab('Chiamate');
  await expect(page.getByText('Ancora nessuna chiamata')).toBeVisible();

  await server.simulateCall(email, 'hang_up');

  await expect(page.getByRole('button', { name: 'Sara Conti Ha riattaccato' })).toBeVisible();
  await expect(page.getByRole('img', { name: '1 chiamata' })).toBeVisible();
});

test('the outcome filter lists only blocked calls', async ({ app, page }) => {
  await app.launchWithAccount();
  await app.openTab('Chiamate');

  await page.getByRole('radio', { name: 'Bloccate' }).click();

  await expect(page.getByText('Bloccata · 1° tentativo')).toBeVisible();
  await expect(page.getByText('Ha riattaccato')).toHaveCount(0);
});

test('the history of a caller has their calls and messages', async ({ app, page, server }) => {
  const { email } = await app.launchWithAccount();
  await server.simulateCall(email, 'hang_up');
  await app.openTab('Chiamate');

  await page.getByRole('button', { name: 'Sara Conti Ha riattaccato' }).click();
  await page.getByRole('button', { name: 'Cronologia' }).click();

  await expect(page.getByRole('button', { name: 'ci prendiamo un caffè' })).toBeVisible();
  await expect(page.getByText('Ha riattaccato').filter({ visible: true })).toHaveCount(1);
});
