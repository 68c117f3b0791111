import { screen } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT } from '../support/accounts';
import { buildBlockEntry } from '../support/blocks';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { emitChanged, getCurrentRoute, renderApp, setConnected } from '../support/renderApp';

const route = { name: 'BlockList' } as const;

beforeEach(() => server.respond('GET /blocks', buildPage([buildBlockEntry()])));

test.each([
  [0, 'Spam · Nessun tentativo'],
  [1, 'Spam · 1 tentativo'],
  [4, 'Spam · 4 tentativi'],
])('blocked_count=%i is shown as "%s"', async (blockedCount, expectedText) => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ blocked_count: blockedCount })]));

  await renderApp({ route });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the summary adds up the attempts of all numbers', async () => {
  server.respond(
    'GET /blocks',
    buildPage([
      buildBlockEntry({ blocked_count: 2 }),
      buildBlockEntry({ id: 'block-2', blocked_count: 3 }),
    ]),
  );

  await renderApp({ route });

  expect(await screen.findByText('Ho respinto 5 chiamate')).toBeOnTheScreen();
});

test('the list says that the phone still rings', async () => {
  await renderApp({ route });

  expect(await screen.findByText(/Il tuo telefono squilla comunque/)).toBeOnTheScreen();
});

test('a blocked contact is shown by name', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: '+393335550123' })]));

  await renderApp({ route });

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});

test('a blocked number opens the history of its attempts', async () => {
  await renderApp({ route });

  await pressButton(/Spam · Nessun tentativo/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'CallerHistory',
    params: { number: '+390255500911' },
  });
});

test('a rejected call updates the attempt count without a refresh', async () => {
  await renderApp({ route });
  await screen.findByText('Spam · Nessun tentativo');

  server.respond('GET /blocks', buildPage([buildBlockEntry({ blocked_count: 1 })]));
  await emitChanged('blocks');

  expect(await screen.findByText('Spam · 1 tentativo')).toBeOnTheScreen();
});

test('the next page loads at the end of the list', async () => {
  const secondPage = buildPage([buildBlockEntry({ id: 'block-2', number_e164: '+390655500177' })]);
  server.handle('GET /blocks', ({ query }) =>
    query.cursor ? secondPage : buildPage([buildBlockEntry()], 'next-cursor'),
  );

  await renderApp({ route });

  expect(await screen.findByText('06 5550 0177')).toBeOnTheScreen();
});

test('an unblocked number leaves the list', async () => {
  server.handle('DELETE /blocks/block-1', () => server.respond('GET /blocks', buildPage([])));
  await renderApp({ route });

  await pressButton('Sblocca 02 5550 0911');
  await pressButton('Sblocca il numero');

  expect(await screen.findByText('Nessun numero bloccato')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  server.fail('GET /blocks', 500, 'internal_error');
  await renderApp({ route });
  await screen.findByText('Non riesco a caricare i dati');

  server.respond('GET /blocks', buildPage([buildBlockEntry()]));
  await pressButton('Riprova');

  expect(await screen.findByText('02 5550 0911')).toBeOnTheScreen();
});

test('offline, the list stays under a banner', async () => {
  const services = await renderApp({ route });
  await screen.findByText('02 5550 0911');

  await setConnected(services, false);

  expect(screen.getByText(/Sei offline/)).toBeOnTheScreen();
  expect(screen.getByText('02 5550 0911')).toBeOnTheScreen();
});

test('an expired account cannot add or unblock a number', async () => {
  await renderApp({ route, me: EXPIRED_ACCOUNT });
  await screen.findByText('02 5550 0911');

  expect(screen.queryByRole('button', { name: /Aggiungi|Sblocca/ })).not.toBeOnTheScreen();
});

test('an expired account is led to the paywall', async () => {
  await renderApp({ route, me: EXPIRED_ACCOUNT });

  await pressButton('Rinnova l’abbonamento');

  expect(getCurrentRoute()?.name).toBe('Paywall');
});
