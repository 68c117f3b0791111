import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildMessage, serveMessages } from '../support/messages';
import { renderApp, setConnected } from '../support/renderApp';

async function typeQueries(...queries: string[]) {
  fireEvent.press(screen.getByRole('button', { name: 'Cerca nei messaggi' }));
  const searchField = await screen.findByRole('searchbox');
  queries.forEach((query) => fireEvent.changeText(searchField, query));
}

function getSearchParameters() {
  return server
    .getRequests('GET /messages')
    .map(({ query }) => query)
    .filter(({ query }) => query);
}

test('a result highlights the match in its excerpt', async () => {
  await renderApp();
  const excerpt = [
    { text: 'La ', is_match: false },
    { text: 'macchina', is_match: true },
  ];
  server.respond('GET /messages', buildPage([buildMessage({ excerpt })]));

  await typeQueries('macchine');

  expect(await screen.findByText('macchina')).toHaveStyle({ fontWeight: '700' });
});

test('fast typing sends one request, with the trimmed query', async () => {
  await renderApp();

  await typeQueries('pra', 'pran', ' pranzo ');

  await screen.findByText(/Non ho trovato «pranzo»/);
  expect(getSearchParameters()).toEqual([{ query: 'pranzo', number: [] }]);
});

test('a contact name sends only the matching numbers that have called', async () => {
  server.respond('GET /callers', { numbers: ['+393475550111', '+393335550123'], labels: {} });
  await renderApp();

  await typeQueries('mamma');

  await screen.findByText('Nessun risultato');
  expect(getSearchParameters()).toEqual([{ query: 'mamma', number: ['+393475550111'] }]);
});

test('a member label finds a caller that has no cached message', async () => {
  server.respond('GET /callers', {
    numbers: ['+390655500177'],
    labels: { '+390655500177': 'Idraulico' },
  });
  await renderApp();

  await typeQueries('idra');

  await screen.findByText('Nessun risultato');
  expect(getSearchParameters()).toEqual([{ query: 'idra', number: ['+390655500177'] }]);
});

test.each([
  ['transcript', 'domenica'],
  ['contact name', 'papa'],
])('offline, a %s finds a cached message', async (_description, query) => {
  serveMessages([
    buildMessage(),
    buildMessage({ caller_number: '+393355550112', transcript: 'Domenica vieni?' }),
  ]);
  const services = await renderApp();
  await screen.findByText('Papà');
  await setConnected(services, false);

  await typeQueries(query);

  expect(await screen.findByText('Papà')).toBeOnTheScreen();
  expect(screen.getByText(/Cerco solo nei messaggi salvati/)).toBeOnTheScreen();
  expect(screen.queryByText('Marco Bianchi')).not.toBeOnTheScreen();
});
