import { expect, test } from './support/fixtures';
import { searchMessages, swipeElement } from './support/messages';

const MIDNIGHT_TIMEOUT_MS = 150_000;

function getRomeTime(): string {
  return new Date().toLocaleTimeString('it-IT', { timeZone: 'Europe/Rome' });
}

/** The daily counter resets at midnight in Rome, so its test must not start just before then. */
async function waitForImminentMidnight(): Promise<void> {
  test.slow();
  await expect.poll(getRomeTime, { timeout: MIDNIGHT_TIMEOUT_MS }).not.toMatch(/^23:5[89]/);
}

test('a forwarded call and its transcript appear without a refresh', async ({
  app,
  page,
  server,
}) => {
  const { email } = await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByText('Ancora nessun messaggio')).toBeVisible();

  await server.simulateCall(email, 'known');

  await expect(
    page.getByRole('button', { name: /Marco Bianchi.*La macchina è pronta/ }),
  ).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messaggi, 1 non letto' })).toBeVisible();
});

test('the third Basic message fills the daily counter', async ({ app, page, server }) => {
  await waitForImminentMidnight();
  const { email } = await app.launchWithAccount({ template: 'basic' });
  await expect(page.getByText('2/3')).toBeVisible();

  await server.simulateCall(email, 'known');

  await expect(page.getByText('3/3')).toBeVisible();
});

test.describe('search', () => {
  for (const { description, query, expectedCaller } of [
    { description: 'a word without its accent', query: 'CAFFE', expectedCaller: 'Sara Conti' },
    { description: 'a contact name', query: 'clarke', expectedCaller: 'Emily Clarke' },
    { description: 'part of a number', query: '555 0198', expectedCaller: '347 555 0198' },
  ]) {
    test(`finds ${description}`, async ({ app, page }) => {
      await app.launchWithAccount();

      await searchMessages(page, query);

      await expect(page.getByRole('button', { name: /secondi/ })).toHaveText([
        new RegExp(expectedCaller),
      ]);
    });
  }
});

test.describe('gestures', () => {
  test.beforeEach(({ app }) => app.launchWithAccount());

  test('a swipe to the right marks a message as read', async ({ page }) => {
    const row = page.getByRole('button', { name: 'Marco Bianchi' });
    await expect(row).toHaveAccessibleName(/Non letto/);

    await swipeElement(row, { x: 120 });

    await expect(row).not.toHaveAccessibleName(/Non letto/);
  });

  test('a swipe to the left deletes a message after a confirmation', async ({ page }) => {
    await swipeElement(page.getByRole('button', { name: 'Marco Bianchi' }), { x: -120 });

    await page.getByRole('dialog').getByRole('button', { name: 'Elimina' }).click();

    await expect(page.getByText('Marco Bianchi')).toBeHidden();
  });

  test('dragging a sheet down dismisses it', async ({ page }) => {
    await swipeElement(page.getByRole('button', { name: 'Marco Bianchi' }), { x: -120 });

    await swipeElement(page.getByRole('heading', { name: 'Elimino il messaggio?' }), { y: 140 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a long press starts a selection that is marked as read together', async ({ page }) => {
    await page.getByRole('button', { name: 'Marco Bianchi' }).hover();
    await page.mouse.down();
    await expect(page.getByText('1 selezionato')).toBeVisible();
    await page.mouse.up();

    await page.getByRole('checkbox', { name: '347 555 0198' }).click();
    await page.getByRole('button', { name: 'Segna come letti' }).click();

    await expect(page.getByRole('tab', { name: 'Messaggi', exact: true })).toBeVisible();
  });
});
