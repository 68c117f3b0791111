import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PermissionStatus } from '../../services/types';
import { serveGreetings } from '../support/greetings';
import { pressButton } from '../support/interactions';
import { returnToForeground } from '../support/renderApp';
import { renderEditor } from './renderGreetings';

async function renderDeniedEditor() {
  const services = await renderEditor(
    { kind: 'default' },
    { permissions: { microphone: 'denied' } },
  );
  await screen.findByText(/Senza microfono non posso registrare/);
  return services;
}

beforeEach(() => serveGreetings());

test('with the microphone denied, recording is disabled and synthetic text previews', async () => {
  const { audioPlayer } = await renderDeniedEditor();

  await userEvent.paste(screen.getByLabelText('Testo del saluto'), 'Ciao, richiamami.');
  await pressButton('Ascolta l’anteprima');

  await waitFor(() => expect(audioPlayer.playback?.uri).toMatch(/greeting-preview/));
  expect(screen.getByRole('radio', { name: 'La tua voce' })).toBeDisabled();
});

test('a denied microphone links to the system settings', async () => {
  const { permissions } = await renderDeniedEditor();

  await pressButton('Apri impostazioni');

  expect(permissions.openSettingsCount).toBe(1);
});

test('recording is enabled on return from the system settings', async () => {
  const { permissions } = await renderDeniedEditor();
  permissions.statuses.microphone = 'granted';

  await returnToForeground();

  expect(await screen.findByRole('button', { name: 'Inizia a registrare' })).toBeEnabled();
});

test.each<[PermissionStatus, RegExp]>([
  ['granted', /Sto registrando/],
  ['denied', /Senza microfono non posso registrare/],
  ['requestable', /Per registrare mi serve il microfono/],
])('a permission prompt that ends as %s shows %s', async (promptResult, expectedText) => {
  await renderEditor(
    { kind: 'default' },
    { permissions: { microphone: 'requestable' }, promptResult },
  );

  await pressButton('Inizia a registrare');

  expect(await screen.findByText(expectedText)).toBeVisible();
});
