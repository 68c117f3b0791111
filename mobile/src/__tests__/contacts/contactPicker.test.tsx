import { screen, userEvent } from '@testing-library/react-native';

import type { GroupMember } from '../../api/groups';
import type { DeviceContact } from '../../services/types';
import { buildPage } from '../support/builders';
import { buildContact, buildContacts } from '../support/contacts';
import { server } from '../support/fakeServer';
import { buildGroup, buildMember } from '../support/groups';
import { pressButton } from '../support/interactions';
import { MAX_RENDERED_ROW_COUNT, scrollToRow } from '../support/lists';
import { getCurrentRoute, renderApp } from '../support/renderApp';

const LARGE_CONTACT_COUNT = 5000;
const group = buildGroup();
const anna = buildContact('Anna Neri', '333 555 0123');
const bruno = buildContact('Bruno Galli', '347 555 0111', '055 555 0119');

async function renderMemberPicker(contacts: DeviceContact[], members: GroupMember[] = []) {
  server.respond('GET /groups/:id/members', buildPage(members));
  server.respond('POST /groups/:id/members', { added_count: 1, duplicate_count: 0 });
  await renderApp({
    contacts,
    route: { name: 'ContactPicker', params: { purpose: 'group', groupId: group.id } },
  });
  await screen.findByRole('searchbox');
}

async function toggleNumber(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

async function submitSelection() {
  await pressButton(/^Aggiungi \d/);
  await screen.findByText(/^Ho aggiunto/);
  return server.getBodies(`POST /groups/${group.id}/members`);
}

test('the selection survives a search and is added in one request', async () => {
  await renderMemberPicker([anna, bruno]);

  await toggleNumber(/Anna Neri/);
  await userEvent.paste(screen.getByRole('searchbox'), 'bruno');
  await toggleNumber(/055 555 0119/);

  expect(await submitSelection()).toEqual([
    {
      members: [
        { number_e164: '+393335550123', label: 'Anna Neri' },
        { number_e164: '+390555550119', label: 'Bruno Galli' },
      ],
    },
  ]);
});

test('a second press deselects a number', async () => {
  await renderMemberPicker([anna]);

  await toggleNumber(/Anna Neri/);
  await toggleNumber(/Anna Neri/);

  expect(screen.getByRole('button', { name: 'Aggiungi' })).toBeDisabled();
});

test('a number stored in several forms is listed once', async () => {
  await renderMemberPicker([buildContact('Anna Neri', '333 555 0123', '+39 333-555-0123')]);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('an English label from Android is shown in Italian', async () => {
  await renderMemberPicker([anna]);

  expect(await screen.findByText('333 555 0123 · cellulare')).toBeOnTheScreen();
});

test.each(['190', '*123#', 'chiedere a Gino'])('"%s" cannot be selected', async (number) => {
  await renderMemberPicker([buildContact('Assistenza', number)]);

  expect(await screen.findByText(`${number} · Non utilizzabile`)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('a number that is already in the group cannot be selected', async () => {
  await renderMemberPicker([anna], [buildMember(group, { number_e164: '+393335550123' })]);

  expect(await screen.findByText('333 555 0123 · Già nel gruppo')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('the duplicates that the server skipped are reported', async () => {
  await renderMemberPicker([anna, bruno]);
  server.respond('POST /groups/:id/members', { added_count: 1, duplicate_count: 1 });
  await toggleNumber(/Anna Neri/);
  await toggleNumber(/347 555 0111/);

  await submitSelection();

  expect(screen.getByText('Ho aggiunto 1 numero. Un altro era già nel gruppo.')).toBeOnTheScreen();
});

test('a contact name over the label limit is truncated', async () => {
  await renderMemberPicker([buildContact('a'.repeat(250), '333 555 0123')]);

  await toggleNumber(/333 555 0123/);

  expect(await submitSelection()).toMatchObject([{ members: [{ label: 'a'.repeat(200) }] }]);
});

test('a failed request keeps the selection', async () => {
  await renderMemberPicker([anna]);
  server.fail('POST /groups/:id/members', 500, 'internal_error');
  await toggleNumber(/Anna Neri/);

  await pressButton('Aggiungi 1 numero');

  await screen.findByText(/Qualcosa è andato storto/);
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('leaving with a selection asks for confirmation', async () => {
  await renderMemberPicker([anna]);
  await toggleNumber(/Anna Neri/);

  await pressButton('Indietro');

  expect(await screen.findByText('Vuoi uscire senza salvare?')).toBeOnTheScreen();
});

test('a person chosen for a greeting opens the editor', async () => {
  await renderApp({
    contacts: [anna],
    route: { name: 'ContactPicker', params: { purpose: 'greeting' } },
  });

  await pressButton(/Anna Neri/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'GreetingEditor',
    params: { kind: 'caller', targetNumber: '+393335550123' },
  });
});

test('the rendered rows stay bounded with 5,000 contacts', async () => {
  await renderMemberPicker(buildContacts(LARGE_CONTACT_COUNT));
  await screen.findByText('Contatto 0000');

  scrollToRow('contact-list', 50, LARGE_CONTACT_COUNT);

  expect(await screen.findByText('Contatto 0050')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});
