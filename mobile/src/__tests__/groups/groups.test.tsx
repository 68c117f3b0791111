import { screen, userEvent } from '@testing-library/react-native';

import type { Group } from '../../api/groups';
import { EXPIRED_ACCOUNT } from '../support/accounts';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildGroup, buildMember } from '../support/groups';
import { pressButton } from '../support/interactions';
import { emitChanged, getCurrentRoute, renderApp } from '../support/renderApp';
import { renderGroup } from './renderGroup';

const route = { name: 'Groups' } as const;

function storeGroup(group: Group): Group {
  server.respond('GET /groups', buildPage([group]));
  server.respond('GET /groups/:id/members', buildPage([]));
  return group;
}

async function createGroup(name: string) {
  await renderApp({ route });
  await pressButton('Crea un gruppo');
  await userEvent.paste(screen.getByLabelText('Nome del gruppo'), name);
  await pressButton('Crea il gruppo');
}

async function pressMenuAction(group: Group, actionName: string) {
  await renderGroup(group);
  await pressButton('Modifica il gruppo');
  await pressButton(actionName);
}

test('groups are listed by name, with their size and greeting', async () => {
  server.respond(
    'GET /groups',
    buildPage([
      buildGroup({ name: 'Lavoro', member_count: 1 }),
      buildGroup({ name: 'amici', member_count: 5, greeting_id: 'greeting-1' }),
    ]),
  );

  await renderApp({ route });

  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /\d numer/ });
  expect(firstRow).toHaveTextContent(/amici5 numeri · Saluto dedicato/);
  expect(secondRow).toHaveTextContent(/Lavoro1 numero/);
});

test('a new group opens, ready for its members', async () => {
  server.handle('POST /groups', () => storeGroup(buildGroup({ name: 'Palestra' })));

  await createGroup('  Palestra ');

  expect(await screen.findByText('Il gruppo è vuoto')).toBeOnTheScreen();
  expect(server.getBodies('POST /groups')).toEqual([{ name: 'Palestra' }]);
});

test.each([
  ['   ', 'Scrivi un nome per il gruppo.'],
  ['a'.repeat(41), 'Il nome può avere al massimo 40 caratteri.'],
])('the name "%s" is refused without a request', async (name, expectedError) => {
  await createGroup(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(server.getRequests('POST /groups')).toHaveLength(0);
});

test('a duplicate name is refused beside the field', async () => {
  server.fail('POST /groups', 409, 'duplicate_group_name');

  await createGroup('Famiglia');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Hai già un gruppo con questo nome/);
});

test('a renamed group shows its new name', async () => {
  const group = buildGroup();
  server.handle(`PATCH /groups/${group.id}`, ({ body }) =>
    storeGroup({ ...group, ...(body as object) }),
  );
  await pressMenuAction(group, 'Rinomina il gruppo');

  await userEvent.paste(screen.getByDisplayValue('Famiglia'), 'Parenti');
  await pressButton('Salva');

  expect(await screen.findByRole('heading', { name: 'Parenti' })).toBeOnTheScreen();
});

test('deleting a group with a greeting warns that the greeting is deleted too', async () => {
  await pressMenuAction(buildGroup({ greeting_id: 'greeting-1' }), 'Elimina il gruppo');

  expect(screen.getByText(/Elimino anche il saluto/)).toBeOnTheScreen();
});

test('deleting a group without a greeting has no greeting warning', async () => {
  await pressMenuAction(buildGroup(), 'Elimina il gruppo');

  expect(screen.getByText('Elimino «Famiglia»?')).toBeOnTheScreen();
  expect(screen.queryByText(/saluto/)).not.toBeOnTheScreen();
});

test('deleting a group returns to the list without it', async () => {
  const group = buildGroup();
  server.handle(`DELETE /groups/${group.id}`, () => server.respond('GET /groups', buildPage([])));
  await pressMenuAction(group, 'Elimina il gruppo');

  await pressButton('Elimina');

  expect(await screen.findByText('Ancora nessun gruppo')).toBeOnTheScreen();
});

test('a group deleted on another phone says so', async () => {
  await renderGroup(buildGroup());

  server.respond('GET /groups', buildPage([]));
  await emitChanged('groups');

  expect(await screen.findByText('Questo gruppo non c’è più')).toBeOnTheScreen();
});

test('the greeting row opens the editor for the group', async () => {
  const group = buildGroup();
  await renderGroup(group);

  await pressButton(/Saluto del gruppo/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'GreetingEditor',
    params: { kind: 'group', targetGroupId: group.id },
  });
});

test('an expired account cannot create a group', async () => {
  await renderApp({ route, me: EXPIRED_ACCOUNT });
  await screen.findByText('Ancora nessun gruppo');

  expect(screen.queryByRole('button', { name: /gruppo/ })).not.toBeOnTheScreen();
});

test('an expired account cannot edit a group or its members', async () => {
  const group = buildGroup();
  await renderGroup(group, { members: [buildMember(group)], me: EXPIRED_ACCOUNT });
  await screen.findByText('06 5550 0177');

  expect(screen.queryByRole('button', { name: /Modifica|Aggiungi|Togli/ })).not.toBeOnTheScreen();
});
