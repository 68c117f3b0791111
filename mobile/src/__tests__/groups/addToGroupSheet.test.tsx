import { screen, userEvent } from '@testing-library/react-native';

import type { Group } from '../../api/groups';
import { buildBlockEntry } from '../support/blocks';
import { buildPage } from '../support/builders';
import { pressMessageAction } from '../support/callerActions';
import { server } from '../support/fakeServer';
import { buildGroup } from '../support/groups';
import { pressButton } from '../support/interactions';

const CALLER_NUMBER = '+393335550123';
const family = buildGroup({ name: 'Famiglia', greeting_id: 'greeting-1' });
const friends = buildGroup({ name: 'Amici', greeting_id: 'greeting-2' });

async function openSheet(groupsWithCaller: Group[] = []) {
  server.handle('GET /groups', ({ query }) =>
    buildPage(query.number === CALLER_NUMBER ? groupsWithCaller : [family, friends]),
  );
  server.respond('POST /groups/:id/members', { added_count: 1, duplicate_count: 0 });
  await pressMessageAction(CALLER_NUMBER, 'Aggiungi a un gruppo');
}

test('the caller is added with its contact name as the label', async () => {
  await openSheet();

  await pressButton(/Amici/);

  await screen.findByText('Ho aggiunto il numero a «Amici».');
  expect(server.getBodies(`POST /groups/${friends.id}/members`)).toEqual([
    { members: [{ number_e164: CALLER_NUMBER, label: 'Marco Bianchi' }] },
  ]);
});

test('a group that contains the caller cannot be selected', async () => {
  await openSheet([family]);

  expect(await screen.findByText('Già nel gruppo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Famiglia/ })).not.toBeOnTheScreen();
});

test('the caller is added to a group created from the sheet', async () => {
  const newGroup = buildGroup({ name: 'Officine' });
  server.respond('POST /groups', newGroup);
  await openSheet();

  await pressButton('Nuovo gruppo');
  await userEvent.paste(screen.getByLabelText('Nome del gruppo'), 'Officine');
  await pressButton('Crea il gruppo');

  await screen.findByText('Ho aggiunto il numero a «Officine».');
  expect(server.getRequests(`POST /groups/${newGroup.id}/members`)).toHaveLength(1);
});

test('a caller who already has a group greeting gets the priority notice', async () => {
  await openSheet([family]);

  expect(await screen.findByText(/sente il saluto creato per primo/)).toBeOnTheScreen();
});

test('the sheet says that a blocked caller stays blocked', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: CALLER_NUMBER })]));

  await openSheet();

  expect(await screen.findByText(/lo resta anche in un gruppo/)).toBeOnTheScreen();
});
