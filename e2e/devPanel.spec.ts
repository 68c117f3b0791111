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
