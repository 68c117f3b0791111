import type { Page } from '@playwright/test';

import type { FakeSettings } from '../../mobile/dev/fakes/settings';
import { expect } from '../support/fixtures';
import { enterGreetingText, openGreetingEditor, startRecording } from '../support/greetings';
import { defineScene } from '../support/scenes';

function defineEditorScene(
  state: string,
  { rowName, ...settings }: FakeSettings & { rowName: string },
  arrangeEditor: (page: Page) => Promise<void>,
): void {
  defineScene(`greeting-editor/${state}`, async ({ app, page }) => {
    await app.launchWithAccount(settings);
    await openGreetingEditor(page, rowName);
    await arrangeEditor(page);
  });
}

defineEditorScene('ready', { rowName: 'Famiglia' }, async (page) => {
  await page.getByRole('radio', { name: 'La tua voce' }).click();
  await expect(page.getByText('Saluto attuale')).toBeVisible();
});

defineEditorScene('recording', { rowName: 'Numeri privati' }, (page) => startRecording(page, 3));

defineEditorScene('review', { rowName: 'Numeri privati' }, async (page) => {
  await startRecording(page, 4);
  await page.getByRole('button', { name: 'Ferma la registrazione' }).click();
  await expect(page.getByText('Registrazione pronta')).toBeVisible();
});

defineEditorScene('text-empty', { rowName: 'Numeri privati' }, (page) =>
  enterGreetingText(page, ''),
);

defineEditorScene('text-suggested', { rowName: 'Dall’estero' }, async (page) => {
  await page.getByRole('radio', { name: 'Voce sintetica' }).click();
  await page.getByRole('radio', { name: 'Cordiale' }).click();
  await expect(page.getByRole('textbox')).toHaveValue(/Leave a message/);
});

defineEditorScene('text-too-long', { rowName: 'Famiglia' }, async (page) => {
  await enterGreetingText(page, 'Ciao, ora non posso rispondere. '.repeat(17));
  await expect(page.getByText('Il testo è troppo lungo')).toBeVisible();
});

defineEditorScene('saving', { rowName: 'Famiglia' }, async (page) => {
  await page.route('/greetings/*/text', () => undefined);
  await enterGreetingText(page, 'Ciao! Sono in viaggio, vi richiamo stasera.');
  await page.getByRole('button', { name: 'Salva il saluto' }).click();
  await expect(page.getByRole('button', { name: 'Salva il saluto' })).toBeDisabled();
});

defineEditorScene('save-error', { rowName: 'Famiglia' }, async (page) => {
  await enterGreetingText(page, '... !!!');
  await page.getByRole('button', { name: 'Salva il saluto' }).click();
  await expect(page.getByText('Non riesco a leggere questo testo')).toBeVisible();
});

defineEditorScene(
  'microphone-denied',
  { rowName: 'Numeri privati', permissions: { microphone: 'denied' } },
  (page) => expect(page.getByText('Senza microfono')).toBeVisible(),
);

for (const [state, name] of [
  ['discard', 'Indietro'],
  ['delete', 'Elimina il saluto'],
] as const) {
  defineEditorScene(state, { rowName: 'Famiglia' }, async (page) => {
    await enterGreetingText(page, 'Ciao! Sono in viaggio.');
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}
