import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildGroup } from '../support/groups';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const TYPED_TEXT = '02 5550 0911';
const group = buildGroup();
const GROUP_ROUTE = { name: 'GroupDetail', params: { groupId: group.id } } as const;
const RULES_ROUTE = { name: 'BlockList', params: { section: 'rules' } } as const;

beforeEach(() => {
  server.respond('GET /groups', buildPage([group]));
  server.respond('GET /groups/:id/members', buildPage([]));
  server.respond('POST /groups', group);
  server.respond('POST /groups/:id/members', { added_count: 1, duplicate_count: 0 });
  server.respond('POST /blocks');
  server.respond('POST /blocked-prefixes');
});

async function pressButtons(names: readonly string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

describe.each([
  {
    field: 'a number to block',
    route: { name: 'BlockList' },
    label: 'Numero di telefono',
    openButton: 'Aggiungi un numero',
    submitButtons: ['Blocca il numero'],
  },
  {
    field: 'a prefix',
    route: RULES_ROUTE,
    label: 'Prefisso',
    openButton: 'Blocca un prefisso',
    submitButtons: ['Blocca il prefisso'],
  },
  {
    field: 'a group name',
    route: { name: 'Groups' },
    label: 'Nome del gruppo',
    openButton: 'Nuovo gruppo',
    submitButtons: ['Crea il gruppo', 'Indietro'],
  },
  {
    field: 'a member number',
    route: GROUP_ROUTE,
    label: 'Numero di telefono',
    openButton: 'Aggiungi numeri',
    submitButtons: ['Aggiungi al gruppo'],
  },
  {
    field: 'the number of a caller greeting',
    route: { name: 'Tabs', params: { screen: 'Greetings' } },
    label: 'Numero di telefono',
    openButton: 'Saluto per una persona',
    submitButtons: ['Continua', 'Indietro'],
  },
] as const)('the draft of $field', ({ route, label, openButton, submitButtons }) => {
  async function typeDraft() {
    await renderApp({ route });
    await pressButton(openButton);
    await userEvent.paste(screen.getByLabelText(label), TYPED_TEXT);
  }

  test('is restored when its sheet opens again', async () => {
    await typeDraft();

    await pressButtons(['Chiudi', openButton]);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(TYPED_TEXT);
  });

  test('is cleared once it is submitted', async () => {
    await typeDraft();

    await pressButtons([...submitButtons, openButton]);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  });
});
