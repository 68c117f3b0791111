import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT, serveAccountUpdate } from '../support/accounts';
import { buildBlockedPrefix } from '../support/blocks';
import { buildMe, buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp, setConnected } from '../support/renderApp';

const route = { name: 'BlockList', params: { section: 'rules' } } as const;

function servePrefixes(...prefixes: string[]) {
  server.respond(
    'GET /blocked-prefixes',
    buildPage(prefixes.map((prefix) => buildBlockedPrefix(prefix))),
  );
}

async function toggleSwitch(name: RegExp) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

async function submitPrefix(text: string) {
  await pressButton('Blocca un prefisso');
  await userEvent.paste(screen.getByLabelText('Prefisso'), text);
  await pressButton('Blocca il prefisso');
}

test('every rule is off by default', async () => {
  await renderApp({ route: { name: 'BlockList' } });

  await userEvent.press(screen.getByRole('radio', { name: 'Filtri' }));

  expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(3);
});

test('the rules say who always passes', async () => {
  await renderApp({ route });

  expect(await screen.findByText(/in un tuo gruppo o ha un saluto personale/)).toBeOnTheScreen();
});

test.each([
  [/Numeri privati/, { reject_withheld: true }],
  [/Spam segnalato/, { reject_known_spam: true }],
])('the switch %s saves %j', async (name, preferences) => {
  serveAccountUpdate('PATCH /me/preferences', buildMe({ preferences }));
  await renderApp({ route });

  await toggleSwitch(name);

  expect(await screen.findByRole('switch', { name, checked: true })).toBeOnTheScreen();
  expect(server.getBodies('PATCH /me/preferences')).toEqual([preferences]);
});

test.each([[/Numeri privati/], [/Telemarketing/]])(
  'offline, the switch %s stays off',
  async (name) => {
    const services = await renderApp({ route });
    await screen.findByRole('switch', { name });
    await setConnected(services, false);

    await toggleSwitch(name);

    await screen.findByText(/Senza connessione/);
    expect(await screen.findByRole('switch', { name, checked: false })).toBeOnTheScreen();
  },
);

test.each([
  [[], ['+390843', '+390844']],
  [['+390843'], ['+390844']],
])(
  'with %j blocked, the telemarketing preset adds %j',
  async (blockedPrefixes, expectedPrefixes) => {
    servePrefixes(...blockedPrefixes);
    server.handle('POST /blocked-prefixes', () => servePrefixes('+390843', '+390844'));
    await renderApp({ route });

    await toggleSwitch(/Telemarketing/);

    await screen.findByRole('switch', { name: /Telemarketing/, checked: true, disabled: false });
    expect(server.getBodies('POST /blocked-prefixes')).toEqual(
      expectedPrefixes.map((prefix) => ({ prefix })),
    );
  },
);

test('disabling the telemarketing preset removes only its prefixes', async () => {
  servePrefixes('+390843', '+390844', '+44');
  server.handle('DELETE /blocked-prefixes/:id', () => servePrefixes('+44'));
  await renderApp({ route });

  await toggleSwitch(/Telemarketing/);

  await screen.findByRole('switch', { name: /Telemarketing/, checked: false, disabled: false });
  expect(server.getRequests('DELETE /blocked-prefixes/:id').map(({ path }) => path)).toEqual([
    '/blocked-prefixes/prefix-390843',
    '/blocked-prefixes/prefix-390844',
  ]);
});

test('a typed prefix appears in the list', async () => {
  server.handle('POST /blocked-prefixes', () => servePrefixes('+39025550'));
  await renderApp({ route });

  await submitPrefix('02 5550');

  expect(await screen.findByText('Prefisso 025550')).toBeOnTheScreen();
  expect(server.getBodies('POST /blocked-prefixes')).toEqual([{ prefix: '02 5550' }]);
});

test.each([
  ['invalid_prefix', 422, /non è valido/],
  ['duplicate_prefix', 409, /Questo prefisso è già bloccato/],
] as const)('%s is shown beside the prefix field', async (code, status, expectedError) => {
  server.fail('POST /blocked-prefixes', status, code);
  await renderApp({ route });

  await submitPrefix('+39');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('a foreign prefix shows its country and its attempt count', async () => {
  server.respond(
    'GET /blocked-prefixes',
    buildPage([buildBlockedPrefix('+44', { country_name: 'Regno Unito', blocked_count: 2 })]),
  );

  await renderApp({ route });

  expect(await screen.findByText('Regno Unito · 2 tentativi')).toBeOnTheScreen();
});

test('an unblocked prefix leaves the list', async () => {
  servePrefixes('+44');
  server.handle('DELETE /blocked-prefixes/prefix-44', () => servePrefixes());
  await renderApp({ route });

  await pressButton('Sblocca il prefisso +44');
  await pressButton('Sblocca il prefisso');

  await screen.findByText('Ho sbloccato il prefisso.');
  await waitFor(() => expect(screen.queryByText('Prefisso +44')).not.toBeOnTheScreen());
});

test('an expired account cannot change the rules', async () => {
  await renderApp({ route, me: EXPIRED_ACCOUNT });

  expect(await screen.findAllByRole('switch', { disabled: true })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /Blocca un/ })).not.toBeOnTheScreen();
});
