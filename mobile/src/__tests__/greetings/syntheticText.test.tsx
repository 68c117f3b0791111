import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { GreetingKind } from '../../api/greetings';
import { server } from '../support/fakeServer';
import { buildGreeting, serveGreetings } from '../support/greetings';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, setConnected } from '../support/renderApp';
import { getSaveButton, renderEditor } from './renderGreetings';

const UNSPEAKABLE_ERROR = 'Non riesco a leggere questo testo ad alta voce. Scrivilo a parole.';

function getTextField() {
  return screen.getByLabelText(/^Testo del saluto/);
}

async function renderTextEditor(text: string, kind: GreetingKind = 'default') {
  const services = await renderEditor({ kind });
  await userEvent.press(screen.getByRole('radio', { name: 'Voce sintetica' }));
  await userEvent.paste(getTextField(), text);
  return services;
}

beforeEach(() => serveGreetings());

test('saves the trimmed text and quotes it in the tab', async () => {
  await renderTextEditor('  Ciao, richiamami.\n');

  await pressButton('Salva il saluto');

  expect(await screen.findByText('«Ciao, richiamami.»')).toBeVisible();
});

test('previews the text without saving it', async () => {
  await renderTextEditor('Ciao, richiamami.');

  await pressButton('Ascolta l’anteprima');

  await screen.findByRole('button', { name: 'Ferma l’anteprima' });
  expect(server.getBodies('POST /greetings/preview')).toEqual([
    { tts_text: 'Ciao, richiamami.', language: 'it' },
  ]);
  expect(server.getRequests('POST /greetings')).toEqual([]);
});

test('editing the text stops its preview', async () => {
  const { audioPlayer } = await renderTextEditor('Ciao');
  await pressButton('Ascolta l’anteprima');
  await screen.findByRole('button', { name: 'Ferma l’anteprima' });

  await userEvent.type(getTextField(), '!');

  expect(audioPlayer.playback).toBeNull();
});

test('the foreign greeting suggests and saves English', async () => {
  await renderTextEditor('', 'foreign');

  await userEvent.press(screen.getByRole('radio', { name: /^Cordiale/ }));
  await pressButton('Salva il saluto');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Greetings'));
  expect(server.getBodies('PUT /greetings/:id/text')).toEqual([
    { tts_text: expect.stringContaining('Leave a message'), language: 'en' },
  ]);
});

test('hides the suggestions once they would replace typed text', async () => {
  await renderTextEditor('Il mio testo');

  expect(screen.queryByText('Testi suggeriti')).toBeNull();
});

test('accepts 500 characters, counting an emoji as one', async () => {
  await renderTextEditor(`${'a'.repeat(499)}🙂`);

  expect(screen.getByText('500/500')).toBeVisible();
  expect(getSaveButton()).toBeEnabled();
});

test('says how many characters exceed the limit', async () => {
  await renderTextEditor('a'.repeat(503));

  expect(screen.getByText('Il testo è troppo lungo: togli 3 caratteri.')).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

test('cannot save or preview whitespace', async () => {
  await renderTextEditor(' \n ');

  expect(getSaveButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Ascolta l’anteprima' })).toBeDisabled();
});

test.each([
  ['POST /greetings/preview', 'Ascolta l’anteprima'],
  ['PUT /greetings/:id/text', 'Salva il saluto'],
] as const)('explains unspeakable text refused by %s and keeps it', async (route, label) => {
  server.fail(route, 422, 'unspeakable_text');
  await renderTextEditor('🙂🙂');

  await pressButton(label);

  expect(await screen.findByText(UNSPEAKABLE_ERROR)).toBeVisible();
  expect(getTextField()).toHaveDisplayValue('🙂🙂');
});

test('clears a save error when the text changes', async () => {
  server.fail('PUT /greetings/:id/text', 422, 'unspeakable_text');
  await renderTextEditor('🙂');
  await pressButton('Salva il saluto');
  await screen.findByText(UNSPEAKABLE_ERROR);

  await userEvent.paste(getTextField(), 'Ciao');

  await waitFor(() => expect(screen.queryByText(UNSPEAKABLE_ERROR)).toBeNull());
});

test('refuses to save offline and keeps the text', async () => {
  const services = await renderTextEditor('Ciao');
  await setConnected(services, false);

  await pressButton('Salva il saluto');

  expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
  expect(getTextField()).toHaveDisplayValue('Ciao');
});

test('asks before discarding typed text', async () => {
  await renderTextEditor('Ciao');

  await pressButton('Indietro');

  expect(await screen.findByText('Vuoi uscire senza salvare?')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('GreetingEditor');
});

describe('with a saved synthetic greeting', () => {
  beforeEach(() => serveGreetings([buildGreeting({ tts_text: 'Sono Giulia.', audio_key: 'old' })]));

  test('opens on its text', async () => {
    await renderEditor({ kind: 'default' });

    expect(getTextField()).toHaveDisplayValue('Sono Giulia.');
  });

  test('goes back without a question while nothing has changed', async () => {
    await renderEditor({ kind: 'default' });

    await pressButton('Indietro');

    expect(getCurrentRoute()?.name).toBe('Greetings');
  });

  test('saving removes the replaced audio from the cache', async () => {
    const { audioCache } = await renderTextEditor('Sono in ferie.');
    await audioCache.saveFile('old.wav', new ArrayBuffer(8));

    await pressButton('Salva il saluto');

    await screen.findByText('«Sono in ferie.»');
    expect(audioCache.files.has('old.wav')).toBe(false);
  });
});
