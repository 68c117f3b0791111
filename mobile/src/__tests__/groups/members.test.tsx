import { screen, userEvent } from '@testing-library/react-native';

import type { Group } from '../../api/groups';
import type { Schemas } from '../../api/types';
import { buildMe, buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildGroup, buildMember } from '../support/groups';
import { pressButton } from '../support/interactions';
import { renderGroup } from './renderGroup';

const family = buildGroup({ name: 'Famiglia' });
const friends = buildGroup({ name: 'Amici' });
const CALLER_RULE = {
  id: 'caller-greeting',
  kind: 'caller',
  target_group_id: null,
  target_number: '+390655500177',
} as const;

function buildGroupRule(group: Group): Schemas['GreetingRule'] {
  return {
    id: `greeting-${group.id}`,
    kind: 'group',
    target_group_id: group.id,
    target_number: null,
  };
}

async function renderMemberWithGreetings(greetings: Schemas['GreetingRule'][], me = buildMe()) {
  await renderGroup(family, {
    members: [buildMember(family, { greetings })],
    otherGroups: [friends],
    me,
  });
  await screen.findByText('06 5550 0177');
}

async function submitMember(number: string, label = '') {
  await renderGroup(family);
  await pressButton('Aggiungi numeri');
  await userEvent.paste(screen.getByLabelText('Numero di telefono'), number);
  await userEvent.paste(screen.getByLabelText('Nome (facoltativo)'), label);
  await pressButton('Aggiungi al gruppo');
}

test.each([
  ['its contact', { number_e164: '+393475550111', label: 'Anna' }, 'Mamma'],
  ['its label without a contact', { label: 'Studio Neri' }, 'Studio Neri'],
  ['its number without either', {}, '06 5550 0177'],
])('a member is named by %s', async (_source, fields, expectedName) => {
  await renderGroup(family, { members: [buildMember(family, fields)] });

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});

test('a typed member is saved with its normalized number and label', async () => {
  server.respond('POST /groups/:id/members', { added_count: 1, duplicate_count: 0 });

  await submitMember('0039 333-555-0123', ' Officina ');

  await screen.findByText('Ho aggiunto 1 numero.');
  expect(server.getBodies(`POST /groups/${family.id}/members`)).toEqual([
    { members: [{ number_e164: '+393335550123', label: 'Officina' }] },
  ]);
});

test('a duplicate member is refused beside the field', async () => {
  server.fail('POST /groups/:id/members', 409, 'duplicate_number');

  await submitMember('+39 (333) 5550123');

  expect(await screen.findByRole('alert')).toHaveTextContent('Questo numero è già nel gruppo.');
});

test.each([
  ['an invalid number', '333', '', /non è valido/],
  ['a label over the limit', '333 555 0123', 'a'.repeat(201), /al massimo 200 caratteri/],
])('%s is refused without a request', async (_input, number, label, expectedError) => {
  await submitMember(number, label);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(server.getRequests('POST /groups/:id/members')).toHaveLength(0);
});

test('a removed member leaves the group', async () => {
  const member = buildMember(family, { label: 'Studio Neri' });
  server.handle(`DELETE /groups/${family.id}/members/${member.id}`, () =>
    server.respond('GET /groups/:id/members', buildPage([])),
  );
  await renderGroup(family, { members: [member] });

  await pressButton('Togli Studio Neri dal gruppo');
  await pressButton('Togli dal gruppo');

  expect(await screen.findByText('Il gruppo è vuoto')).toBeOnTheScreen();
});

test.each([
  ['Sente il saluto di «Amici»', [buildGroupRule(friends), buildGroupRule(family)]],
  ['Sente il saluto di «Famiglia»', [buildGroupRule(family), buildGroupRule(friends)]],
  ['Sente il suo saluto personale', [CALLER_RULE, buildGroupRule(family)]],
])('a member with two greetings shows "%s"', async (expectedNotice, greetings) => {
  await renderMemberWithGreetings(greetings);

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});

test('the group explains that the older of two group greetings plays', async () => {
  await renderMemberWithGreetings([buildGroupRule(friends), buildGroupRule(family)]);

  expect(screen.getByText(/sente il saluto creato per primo/)).toBeOnTheScreen();
});

test('a member with only the greeting of its group has no notice', async () => {
  await renderMemberWithGreetings([buildGroupRule(family)]);

  expect(screen.queryByText(/sente/i)).not.toBeOnTheScreen();
});

test('Basic has no notice, because its greetings do not play', async () => {
  await renderMemberWithGreetings(
    [buildGroupRule(friends), buildGroupRule(family)],
    buildMe({ subscription: { plan: 'basic_year' } }),
  );

  expect(screen.queryByText(/sente/i)).not.toBeOnTheScreen();
});
