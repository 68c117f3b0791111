import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildGreeting, serveGreetings, SYSTEM_GREETING_TEXT } from '../support/greetings';
import { buildGroup } from '../support/groups';
import { pressButton } from '../support/interactions';
import { navigateTo, setConnected } from '../support/renderApp';
import { renderGreetingsTab } from './renderGreetings';

const PRIVATE_GREETING = buildGreeting({ kind: 'private', audio_key: 'private' });

async function playGreeting(title: string) {
  await pressButton(`Ascolta: ${title}`);
  await screen.findByRole('button', { name: `Ferma: ${title}` });
}

beforeEach(() => serveGreetings([PRIVATE_GREETING]));

test('quotes the system greeting while no default greeting is set', async () => {
  await renderGreetingsTab();

  expect(await screen.findByText(`«${SYSTEM_GREETING_TEXT}»`)).toBeVisible();
});

test('quotes the custom default greeting', async () => {
  serveGreetings([buildGreeting({ tts_text: 'Ciao, sono Giulia.' })]);

  await renderGreetingsTab();

  expect(await screen.findByText('«Ciao, sono Giulia.»')).toBeVisible();
});

test('an unset greeting says what its callers hear now', async () => {
  await renderGreetingsTab();

  expect(await screen.findByRole('button', { name: /Dall’estero/ })).toHaveTextContent(
    /Ora sentono il saluto predefinito/,
  );
});

test('lists group rules in order of precedence and explains that order', async () => {
  const [friends, family] = [buildGroup({ name: 'Amici' }), buildGroup({ name: 'Famiglia' })];
  server.respond('GET /groups', buildPage([friends, family]));
  serveGreetings([
    buildGreeting({
      kind: 'group',
      target_group_id: friends.id,
      created_at: '2027-01-02T09:00:00Z',
    }),
    buildGreeting({
      kind: 'group',
      target_group_id: family.id,
      created_at: '2027-01-01T09:00:00Z',
    }),
  ]);

  await renderGreetingsTab();

  const titles = await screen.findAllByText(/^(Amici|Famiglia)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Famiglia', 'Amici']);
  expect(screen.getByText('Chi è in più gruppi sente il saluto creato per primo.')).toBeVisible();
});

test.each([
  ['granted', 'Mamma'],
  ['denied', '347 555 0111'],
] as const)('with contacts %s, a caller rule is titled %s', async (contacts, expectedTitle) => {
  serveGreetings([buildGreeting({ kind: 'caller', target_number: '+393475550111' })]);

  await renderGreetingsTab({ permissions: { contacts } });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('plays a greeting in place', async () => {
  const { audioPlayer } = await renderGreetingsTab();

  await playGreeting('Numeri privati');

  expect(audioPlayer.playback?.uri).toBe('file:///cache/private.wav');
});

test('playing a second greeting stops the first', async () => {
  const { audioPlayer } = await renderGreetingsTab();
  await playGreeting('Numeri privati');

  await playGreeting('Saluto predefinito');

  expect(audioPlayer.playback?.uri).toBe('file:///cache/system.wav');
  expect(screen.getByRole('button', { name: 'Ascolta: Numeri privati' })).toBeVisible();
});

test('changing tab stops the greeting', async () => {
  const { audioPlayer } = await renderGreetingsTab();
  await playGreeting('Numeri privati');

  await navigateTo({ name: 'Tabs', params: { screen: 'Calls' } });

  expect(audioPlayer.playback).toBeNull();
});

test('a failed download shows a toast', async () => {
  server.fail('GET /greetings/:id/audio', 500, 'internal_error');
  await renderGreetingsTab();

  await pressButton('Ascolta: Numeri privati');

  expect(await screen.findByText('Non riesco a scaricare l’audio.')).toBeOnTheScreen();
});

test('deleting a greeting removes its row and its cached audio', async () => {
  const { audioCache } = await renderGreetingsTab();
  await playGreeting('Numeri privati');
  await pressButton(/^Numeri privati/);

  await pressButton('Elimina il saluto: Numeri privati');
  await pressButton('Elimina');

  await waitFor(() => expect(screen.getAllByText('Crea')).toHaveLength(2));
  expect(audioCache.files.has('private.wav')).toBe(false);
});

test('retries a list that failed to load', async () => {
  server.fail('GET /greetings', 500, 'internal_error');
  await renderGreetingsTab();
  await screen.findByRole('button', { name: 'Riprova' });
  serveGreetings();

  await pressButton('Riprova');

  expect(await screen.findByText('Casi speciali')).toBeVisible();
});

test('keeps the list offline, with the banner', async () => {
  const services = await renderGreetingsTab();
  await screen.findByText('Numeri privati');

  await setConnected(services, false);

  expect(screen.getByText(/Sei offline/)).toBeVisible();
  expect(screen.getByText('Voce sintetica · 0:07')).toBeVisible();
});
