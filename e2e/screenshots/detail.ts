import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import {
  buildLongTranscript,
  openMessage,
  overrideMessageDetail,
  tapWaveform,
} from '../support/messageDetail';
import type { PreviewApp } from '../support/PreviewApp';
import { defineScene, LONG_NAME_NUMBER } from '../support/scenes';

const UNKNOWN_MESSAGE_ID = '00000000-0000-4000-8000-000000000000';

async function openUncachedMessage(app: PreviewApp, page: Page): Promise<void> {
  await app.launchWithAccount({ withSampleData: false });
  await expect(page.getByText('Ancora nessun messaggio')).toBeVisible();
  await page.evaluate(
    (messageId) =>
      window.preview.fakes.push.emit({ trigger: 'tapped', kind: 'message', messageId }),
    UNKNOWN_MESSAGE_ID,
  );
}

defineScene('detail/following', async ({ app, page }) => {
  await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');
  await page.getByText('passare', { exact: true }).click();
});

for (const [state, callerName] of [
  ['revealed', '347 555 0198'],
  ['foreign', 'Emily Clarke'],
] as const) {
  defineScene(`detail/${state}`, async ({ app, page }) => {
    await app.launchWithAccount();
    await openMessage(page, callerName);
    await expect(page.getByRole('group')).toBeVisible();
  });
}

defineScene('detail/long', async ({ app, page }) => {
  await overrideMessageDetail(page, { ...buildLongTranscript(), caller_number: LONG_NAME_NUMBER });
  await app.launchWithAccount();
  await openMessage(page, 'Mamma');
  await expect(page.getByText('−2:00')).toBeVisible();
  await tapWaveform(page, 0.5);
});

for (const state of ['pending', 'failed', 'skipped'] as const) {
  defineScene(`detail/transcript-${state}`, async ({ app, page }) => {
    const caller_number = state === 'skipped' ? null : LONG_NAME_NUMBER;
    await overrideMessageDetail(page, {
      caller_number,
      caller_label: null,
      transcript: null,
      transcript_state: state,
    });
    await app.launchWithAccount();
    await openMessage(page, 'Mamma');
    await expect(page.getByText(/puoi (già )?ascoltar/)).toBeVisible();
  });
}

for (const [state, name] of [
  ['share', 'Condividi'],
  ['delete', 'Elimina'],
]) {
  defineScene(`detail/${state}`, async ({ app, page }) => {
    await app.launchWithAccount();
    await openMessage(page, 'Marco Bianchi');
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

defineScene('detail/download-error', async ({ app, page }) => {
  await page.route('/messages/*/audio', (route) => route.fulfill({ status: 500 }));
  await app.launchWithAccount();
  await openMessage(page, 'Marco Bianchi');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
});

defineScene('detail/offline', async ({ app, page }) => {
  await app.launchWithAccount();
  await expect(page.getByText('Marco Bianchi')).toBeVisible();
  await app.configure({ isConnected: false });
  await openMessage(page, 'Marco Bianchi');
  await expect(page.getByRole('button', { name: 'Riprova' })).toBeVisible();
});

defineScene('detail/expired', async ({ app, page }) => {
  await app.launchWithAccount({ template: 'expired' });
  await openMessage(page, 'Marco Bianchi');
  await expect(page.getByRole('group')).toBeVisible();
});

for (const { state, status, expectedText } of [
  { state: 'loading', status: null, expectedText: 'Caricamento in corso' },
  { state: 'error', status: 500, expectedText: 'Riprova' },
]) {
  defineScene(`detail/${state}`, async ({ app, page }) => {
    await page.route(
      `/messages/${UNKNOWN_MESSAGE_ID}`,
      (route) => status && route.fulfill({ status }),
    );
    await openUncachedMessage(app, page);
    await expect(page.getByLabel(expectedText)).toBeVisible();
  });
}

defineScene('detail/missing', async ({ app, page }) => {
  await openUncachedMessage(app, page);
  await expect(page.getByText('Questo messaggio non c’è più')).toBeVisible();
});
