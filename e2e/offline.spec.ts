import { expect, test } from './support/fixtures';
import { openMessage } from './support/messageDetail';

const CACHED_TRANSCRIPT = 'La macchina è pronta';

test.beforeEach(async ({ app, page }) => {
  await app.launchWithAccount();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queries') ?? ''))
    .toContain(JSON.stringify(['messages', 'list', 'all']));
});

test('a restart in airplane mode shows the cached list and refuses a deletion', async ({
  app,
  page,
}) => {
  await app.configure({ isConnected: false });

  await app.restart();

  await expect(page.getByText('Sei offline.')).toBeVisible();
  await openMessage(page, 'Marco Bianchi');
  await page.getByRole('button', { name: 'Elimina' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Elimina' }).click();
  await expect(page.getByText('Senza connessione non posso farlo.')).toBeVisible();
});

test('a server outage shows the cached list with the banner until it ends', async ({
  app,
  page,
}) => {
  await page.route(
    (url) => !url.pathname.startsWith('/preview'),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await app.restart();
  await expect(page.getByText('Sei offline.')).toBeVisible();
  await expect(page.getByText(CACHED_TRANSCRIPT)).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Sei offline.')).toBeHidden();
});
