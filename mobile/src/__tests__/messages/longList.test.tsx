import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { MAX_RENDERED_ROW_COUNT, scrollToRow } from '../support/lists';
import { buildMessage, serveMessages } from '../support/messages';
import { renderApp } from '../support/renderApp';

const MESSAGE_COUNT = 10_000;

test('the rendered rows stay bounded with 10,000 messages', async () => {
  serveMessages(
    Array.from({ length: MESSAGE_COUNT }, (_, index) =>
      buildMessage({ transcript: `Messaggio ${index}` }),
    ),
  );
  await renderApp();
  await screen.findByText('Messaggio 0');

  scrollToRow('day-list', 50, MESSAGE_COUNT);

  expect(await screen.findByText('Messaggio 50')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Messaggio \d+$/).length).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});

test('the next page loads at the end of the list', async () => {
  const firstPage = buildPage([buildMessage({ transcript: 'Prima pagina' })], 'next-cursor');
  const secondPage = buildPage([buildMessage({ transcript: 'Seconda pagina' })]);
  server.handle('GET /messages', ({ query }) =>
    query.cursor === 'next-cursor' ? secondPage : firstPage,
  );

  await renderApp();

  expect(await screen.findByText('Seconda pagina')).toBeOnTheScreen();
  expect(screen.getByText('Prima pagina')).toBeOnTheScreen();
});

test('pulling the list down refetches it', async () => {
  await renderApp();
  await screen.findByText('Ancora nessun messaggio');

  serveMessages([buildMessage()]);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});
