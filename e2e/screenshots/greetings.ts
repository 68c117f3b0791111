import type { Page } from '@playwright/test';

import type { Account, DevServer } from '../support/DevServer';
import { expect } from '../support/fixtures';
import { startNewRule } from '../support/greetings';
import { createGroupWithGreeting } from '../support/groups';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

const LONG_NAME_GROUP = {
  name: 'Genitori della scuola primaria Garibaldi',
  members: [{ number_e164: LONG_NAME_NUMBER, label: null }],
};

async function createGreeting(server: DevServer, account: Account, target: object): Promise<void> {
  const rule = await server.sendRequest('POST', '/greetings', { account, data: target });
  const data = {
    tts_text: 'Ciao, che bello sentirti! Ti richiamo appena mi libero.',
    language: 'it',
  };
  await server.sendRequest('PUT', `/greetings/${rule.id}/text`, { account, data });
}

/** Makes the app see a Premium account, with its greetings, as downgraded to Basic. */
async function simulateDowngrade(page: Page): Promise<void> {
  await page.route('/me', async (route) => {
    const me = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...me, subscription: { ...me.subscription, plan: 'basic_year' } },
    });
  });
}

defineScene('greetings/list', async ({ app, page, server }) => {
  const account = await server.createAccount();
  await createGreeting(server, account, { kind: 'private' });
  await createGroupWithGreeting(server, account, LONG_NAME_GROUP);
  await createGreeting(server, account, { kind: 'caller', target_number: '+393475550111' });
  await app.launch({ account });
  await app.openTab('Saluti');
  await page.getByRole('button', { name: 'Ascolta: Numeri privati' }).click();
  await expect(page.getByRole('button', { name: 'Ferma' })).toBeVisible();
});

for (const { state, template, expectedText } of [
  { state: 'empty', template: 'premium', expectedText: '«Ciao, sono' },
  { state: 'basic', template: 'basic', expectedText: '«Ciao, sono' },
  { state: 'expired', template: 'expired', expectedText: '«La persona' },
] as const) {
  defineScene(`greetings/${state}`, async ({ app, page }) => {
    await app.launchWithAccount({ template, withSampleData: false });
    await app.openTab('Saluti');
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

defineScene('greetings/downgraded', async ({ app, page }) => {
  await simulateDowngrade(page);
  await app.launchWithAccount();
  await app.openTab('Saluti');
  await page.getByText('Saluti in pausa').evaluate((title) => title.scrollIntoView());
});

defineScene('greetings/loading', async ({ app, page }) => {
  await page.route('/greetings', () => undefined);
  await app.launchWithAccount({ withSampleData: false });
  await app.openTab('Saluti');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('greetings/error', async ({ app, page }) => {
  await page.route('/greetings', (route) => route.fulfill({ status: 500 }));
  await app.launchWithAccount({ withSampleData: false });
  await app.openTab('Saluti');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
});

defineScene('greetings/offline', async ({ app, page }) => {
  await app.launchWithAccount();
  await app.openTab('Saluti');
  await expect(page.getByText('Famiglia', { exact: true })).toBeVisible();
  await app.configure({ isConnected: false });
  await page.getByRole('button', { name: 'Ascolta: Saluto predefinito' }).click();
  await expect(page.getByText('mi serve la connessione')).toBeVisible();
});

defineScene('greetings/add', async ({ app, page }) => {
  await app.launchWithAccount();
  await app.openTab('Saluti');
  await page.getByRole('button', { name: 'Nuovo saluto' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

for (const [state, name] of [
  ['add-group', 'un gruppo'],
  ['add-caller', 'una persona'],
] as const) {
  defineScene(`greetings/${state}`, async ({ app, page }) => {
    await app.launchWithAccount();
    await startNewRule(page, name);
    await expect(page.getByRole('heading', { name: 'Per quale' })).toBeVisible();
  });
}
