import { act, screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import { server } from '../support/fakeServer';
import { buildGreeting, serveGreetings } from '../support/greetings';
import { pressButton } from '../support/interactions';
import { navigateTo, returnToForeground } from '../support/renderApp';
import { getSaveButton, renderEditor } from './renderGreetings';

async function startRecording({ audioRecorder }: FakeServices, durationMs = 11_000) {
  await pressButton('Inizia a registrare');
  await screen.findByText('Sto registrando');
  await act(async () => audioRecorder.emitProgress({ durationMs, level: 0.6 }));
}

async function renderActiveRecording(durationMs?: number) {
  const services = await renderEditor({ kind: 'private' });
  await startRecording(services, durationMs);
  return services;
}

async function renderFinishedRecording() {
  const services = await renderActiveRecording();
  await pressButton('Ferma la registrazione');
  await screen.findByText('Registrazione pronta');
  return services;
}

beforeEach(() => serveGreetings());

test('shows the timer, and cannot save, while recording', async () => {
  await renderActiveRecording(11_400);

  expect(screen.getByRole('timer')).toHaveTextContent('0:11');
  expect(getSaveButton()).toBeDisabled();
});

test('counts down the last ten seconds', async () => {
  await renderActiveRecording(52_000);

  expect(screen.getByText('ancora 8 secondi')).toBeVisible();
});

test.each([
  [
    'at 60 seconds',
    async ({ audioRecorder }: FakeServices) =>
      act(async () => audioRecorder.emitProgress({ durationMs: 60_000, level: 0.6 })),
  ],
  [
    'on an interruption',
    async ({ audioRecorder }: FakeServices) => act(async () => audioRecorder.emitInterruption()),
  ],
  ['in the background', returnToForeground],
])('stops %s and keeps the recording', async (_description, triggerStop) => {
  const services = await renderActiveRecording();

  await triggerStop(services);

  expect(await screen.findByText('Registrazione pronta')).toBeVisible();
  expect(services.audioRecorder.isRecording()).toBe(false);
});

test('stops when another screen opens', async () => {
  const { audioRecorder } = await renderActiveRecording();

  await navigateTo({ name: 'MessageSearch' });

  expect(audioRecorder.isRecording()).toBe(false);
});

test('going back stops the recording and asks before discarding it', async () => {
  const { audioRecorder } = await renderActiveRecording();

  await pressButton('Indietro');

  expect(await screen.findByText('Vuoi uscire senza salvare?')).toBeOnTheScreen();
  expect(audioRecorder.isRecording()).toBe(false);
});

test('starting a recording stops the playback of the saved greeting', async () => {
  serveGreetings([buildGreeting({ kind: 'private', source: 'recorded', tts_text: null })]);
  const services = await renderEditor({ kind: 'private' });
  await pressButton('Ascolta: Saluto attuale');
  await screen.findByRole('button', { name: 'Ferma: Saluto attuale' });

  await startRecording(services);

  expect(services.audioPlayer.playback).toBeNull();
});

test('previews the recording before it is saved', async () => {
  const { audioPlayer } = await renderFinishedRecording();

  await pressButton('Riascolta');

  await screen.findByRole('button', { name: 'Ferma l’ascolto' });
  expect(audioPlayer.playback?.uri).toBe('file:///recording.m4a');
});

test('records again', async () => {
  await renderFinishedRecording();

  await pressButton('Registra di nuovo');

  expect(await screen.findByText('Sto registrando')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
});

test('keeps the recording across a switch to the text and back', async () => {
  await renderFinishedRecording();

  await userEvent.press(screen.getByRole('radio', { name: 'Voce sintetica' }));
  await userEvent.press(screen.getByRole('radio', { name: 'La tua voce' }));

  expect(screen.getByText('Registrazione pronta')).toBeVisible();
});

test('uploads the recording and shows it in the list', async () => {
  await renderFinishedRecording();

  await pressButton('Salva il saluto');

  expect(await screen.findByRole('button', { name: /^Numeri privati/ })).toHaveTextContent(
    /La tua voce/,
  );
  const [upload] = server.getRequests('PUT /greetings/:id/audio');
  expect(upload?.headers['Content-Type']).toBe('audio/mp4');
  expect(upload?.body).toHaveProperty('byteLength', 16);
});

test.each([
  ['invalid_audio', 'Non riesco a leggere la registrazione. Registrala di nuovo.'],
  ['audio_empty', 'Non ho sentito niente. Avvicinati al microfono e registra di nuovo.'],
  ['audio_too_long', 'Il saluto può durare al massimo un minuto.'],
  ['audio_too_large', 'La registrazione è troppo pesante. Registrane una più breve.'],
] as const)('explains %s and keeps the recording', async (code, expectedMessage) => {
  server.fail('PUT /greetings/:id/audio', 422, code);
  await renderFinishedRecording();

  await pressButton('Salva il saluto');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByText('Registrazione pronta')).toBeVisible();
});

test('refuses a recording under one second', async () => {
  await renderActiveRecording(400);

  await pressButton('Ferma la registrazione');

  expect(await screen.findByText('Troppo breve. Parla per almeno un secondo.')).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

test('explains a microphone that does not start', async () => {
  const { audioRecorder } = await renderEditor({ kind: 'private' });
  jest.spyOn(audioRecorder, 'start').mockRejectedValue(new Error('The audio session is in use'));

  await pressButton('Inizia a registrare');

  expect(await screen.findByText(/Non riesco a usare il microfono/)).toBeVisible();
});
