import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { serveGreetings } from '../support/greetings';
import { buildGroup } from '../support/groups';
import { pressButton } from '../support/interactions';
import { renderGreetingsTab } from './renderGreetings';

const FRIENDS = buildGroup({ name: 'Amici' });
const FAMILY = buildGroup({ name: 'Famiglia', greeting_id: 'family-greeting' });

/** Saves a text in the open editor and returns the targets that were sent. */
async function saveGreetingText() {
  await userEvent.press(await screen.findByRole('radio', { name: 'Voce sintetica' }));
  await userEvent.paste(screen.getByLabelText('Testo del saluto'), 'Ciao!');
  await pressButton('Salva il saluto');
  await screen.findByText('Casi speciali');
  return server.getBodies('POST /greetings');
}

async function submitCallerNumber(text: string) {
  await pressButton(/Saluto per una persona/);
  await userEvent.paste(await screen.findByLabelText('Numero di telefono'), text);
  await pressButton('Continua');
}

beforeEach(async () => {
  serveGreetings();
  server.respond('GET /groups', buildPage([FRIENDS, FAMILY]));
  await renderGreetingsTab();
});

test('saves a greeting for a chosen group', async () => {
  await pressButton('Nuovo saluto');
  await pressButton(/Saluto per un gruppo/);

  await pressButton(/^Amici/);

  expect(await saveGreetingText()).toEqual([{ kind: 'group', target_group_id: FRIENDS.id }]);
});

test('does not offer a group that has a greeting', async () => {
  await pressButton(/Saluto per un gruppo/);

  await screen.findByText('Amici');
  expect(screen.queryByText('Famiglia')).toBeNull();
});

test('saves a greeting for a group created from the sheet', async () => {
  server.respond('POST /groups', buildGroup({ id: 'new-group', name: 'Clienti' }));
  await pressButton(/Saluto per un gruppo/);

  await pressButton(/Crea un gruppo/);
  await userEvent.type(await screen.findByLabelText('Nome del gruppo'), 'Clienti', {
    submitEditing: true,
  });

  expect(await saveGreetingText()).toEqual([{ kind: 'group', target_group_id: 'new-group' }]);
});

test('saves a greeting for a typed number, normalized to E.164', async () => {
  await submitCallerNumber('0039 333-555-0123');

  expect(await saveGreetingText()).toEqual([{ kind: 'caller', target_number: '+393335550123' }]);
});

test('refuses an invalid number', async () => {
  await submitCallerNumber('333');

  expect(await screen.findByText(/Questo numero non è valido/)).toBeOnTheScreen();
});

test('saves a greeting for a contact', async () => {
  await pressButton(/Saluto per una persona/);

  await pressButton('Scegli dai contatti');
  await pressButton(/Sara Conti/);

  expect(await saveGreetingText()).toEqual([{ kind: 'caller', target_number: '+393285550145' }]);
});
