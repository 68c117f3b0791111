import { screen, userEvent } from '@testing-library/react-native';

import { buildBlockEntry } from '../support/blocks';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp, setConnected } from '../support/renderApp';

async function openAddSheet() {
  const services = await renderApp({ route: { name: 'BlockList' } });
  await pressButton('Aggiungi un numero');
  return services;
}

async function submitNumber(text: string) {
  await userEvent.paste(screen.getByLabelText('Numero di telefono'), text);
  await pressButton('Blocca il numero');
}

beforeEach(() => server.respond('POST /blocks', buildBlockEntry()));

test.each([
  ['333 555 0123', '+393335550123'],
  ['0039 333-555-0123', '+393335550123'],
  ['+39 (333) 5550123', '+393335550123'],
  ['\u202a+39\u00a0333\u00a0555\u00a00123\u202c', '+393335550123'],
  ['02 5550 0911', '+390255500911'],
  ['3935550123', '+393935550123'],
  ['0844555012', '+390844555012'],
  ['+33 6 12 34 56 78', '+33612345678'],
])('"%s" is blocked as %s', async (text, expectedNumber) => {
  await openAddSheet();

  await submitNumber(text);

  await screen.findByText('Ho bloccato il numero.');
  expect(server.getBodies('POST /blocks')).toEqual([
    { number_e164: expectedNumber, reason: 'spam' },
  ]);
});

test('the selected reason is saved', async () => {
  await openAddSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Molestie' }));
  await submitNumber('333 555 0123');

  await screen.findByText('Ho bloccato il numero.');
  expect(server.getBodies('POST /blocks')).toMatchObject([{ reason: 'harassment' }]);
});

test.each([
  ['', /Scrivi un numero/],
  ['190', /non è valido/],
  ['sconosciuto', /non è valido/],
])('"%s" is refused without a request', async (text, expectedError) => {
  await openAddSheet();

  await submitNumber(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(server.getRequests('POST /blocks')).toHaveLength(0);
});

test('a duplicate is refused beside the field', async () => {
  server.fail('POST /blocks', 409, 'duplicate_number');
  await openAddSheet();

  await submitNumber('0039 333-555-0123');

  expect(await screen.findByRole('alert')).toHaveTextContent('Questo numero è già bloccato.');
});

test('offline, the block is refused and the typed number is kept', async () => {
  await setConnected(await openAddSheet(), false);

  await submitNumber('333 555 0123');

  expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Numero di telefono')).toHaveDisplayValue('333 555 0123');
});

test('blocking a contact returns to the block list', async () => {
  await openAddSheet();

  await pressButton('Scegli dai contatti');
  await pressButton(/Andrea Esposito/);
  await pressButton('Blocca il numero');

  await screen.findByText('Ho bloccato il numero.');
  expect(server.getBodies('POST /blocks')).toMatchObject([{ number_e164: '+393495550134' }]);
  expect(getCurrentRoute()?.name).toBe('BlockList');
});

test('a contact that is already blocked cannot be selected', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: '+393495550134' })]));
  await openAddSheet();

  await pressButton('Scegli dai contatti');

  expect(await screen.findByText('349 555 0134 · Già bloccato')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Andrea Esposito/ })).not.toBeOnTheScreen();
});
