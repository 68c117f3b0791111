import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import {
  confirmForwardingCodes,
  createAccountWithLine,
  purchaseSelectedPlan,
} from './support/setup';
import { enterCode, requestCode } from './support/signIn';

test('a new address completes the setup and receives its first message', async ({
  app,
  page,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  await app.launch();

  await test.step('sign-in code', async () => {
    await requestCode(page, email);
    await enterCode(page, await server.getEmailedCode(email));
  });
  await test.step('number and network', async () => {
    await page.getByLabel('Numero di cellulare').fill('0039 333-555-0199');
    await page.getByRole('radio', { name: 'Vodafone' }).click();
    await page.getByRole('button', { name: 'Continua' }).click();
  });
  await test.step('plan', async () => {
    await purchaseSelectedPlan(page);
    await page.getByRole('button', { name: 'Continua' }).click();
  });
  await test.step('forwarding codes', async () => {
    await confirmForwardingCodes(page);
    await page.getByRole('button', { name: 'Passa alla prova' }).click();
  });
  await test.step('test call', async () => {
    await page.getByRole('button', { name: 'Chiama il mio numero' }).click();
    await expect(page.getByText('Chiama il 333 555 0199')).toBeVisible();
    await server.simulateCall(email, 'setup_test');
    await page.getByRole('button', { name: 'Fine' }).click();
  });
  await server.simulateCall(email, 'known');

  await expect(page.getByText('Marco Bianchi')).toBeVisible();
});

test('the wizard resumes at the next forwarding code after a restart', async ({
  app,
  page,
  server,
}) => {
  await app.launch({ account: await createAccountWithLine(server) });
  await purchaseSelectedPlan(page);
  await page.getByRole('button', { name: 'Continua' }).click();
  await page.getByRole('button', { name: 'L’ho già composto' }).click();

  await app.restart();

  await expect(page.getByText(/^\*\*61\*\+39\d+\*\*20#$/)).toBeVisible();
});
