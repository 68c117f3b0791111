import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1360, height: 920 } });

test('a test login reaches a filled Messages tab', async ({ app, page }) => {
  await app.launch();
  const phone = page.frameLocator('iframe');
  await expect(phone.getByRole('heading', { name: 'Rispondo' })).toBeVisible();

  await page.getByRole('button', { name: 'premium@example.com' }).click();

  await expect(phone.getByRole('button', { name: 'Marco Bianchi' }).first()).toBeVisible();
});

test('the notification of a simulated call opens its message', async ({ app, page }) => {
  const pushRegistration = page.waitForResponse('/push-tokens');
  await app.launchWithAccount({ withSampleData: false });
  await pushRegistration;

  await page.getByRole('button', { name: 'Known caller' }).click();
  await page.getByRole('region', { name: 'Notifications' }).getByRole('button').click();

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Ascolta' })).toBeVisible();
});

test('a denied permission takes effect without a restart', async ({ app, page }) => {
  await app.launchWithAccount();
  const phone = page.frameLocator('iframe');
  await expect(phone.getByRole('tablist')).toBeVisible();

  await page.getByRole('combobox', { name: 'Notifications' }).selectOption('denied');

  await expect(phone.getByText('Le notifiche sono disattivate')).toBeVisible();
});

for (const [switchName, expectedText] of [
  ['Offline', 'Sei offline.'],
  ['Tablet', 'Funziono solo sul telefono'],
] as const) {
  test(`the ${switchName} switch changes the app`, async ({ app, page }) => {
    await app.launchWithAccount({ withSampleData: false });
    const phone = page.frameLocator('iframe');
    await expect(phone.getByText('Ancora nessun messaggio')).toBeVisible();

    await page.getByRole('checkbox', { name: switchName }).click();

    await expect(phone.getByText(expectedText)).toBeVisible();
  });
}
