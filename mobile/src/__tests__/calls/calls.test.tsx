import { fireEvent, screen } from '@testing-library/react-native';

import type { Call } from '../../api/calls';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildCall } from '../support/messages';
import { renderApp, setConnected } from '../support/renderApp';
import { renderCallsTab } from './renderCallsTab';

const MESSAGE = { id: 'message-id', duration_s: 24, transcript: 'A domani.', read: true };

test.each<[string, Partial<Call>]>([
  ['Ha lasciato un messaggio · 0:24', { outcome: 'message', message: MESSAGE }],
  ['Messaggio eliminato', { outcome: 'message', message: null }],
  ['Solo avviso · limite raggiunto', { outcome: 'alert_only' }],
  ['Ha riattaccato', { outcome: 'hung_up' }],
  ['Bloccata · 12° tentativo', { outcome: 'blocked', block_rule: 'number', block_attempt: 12 }],
  ['Bloccata · numero privato', { outcome: 'blocked', block_rule: 'withheld' }],
  [
    'Bloccata · prefisso 0843',
    { outcome: 'blocked', block_rule: 'prefix', block_prefix: '+390843' },
  ],
  ['Bloccata · prefisso +44', { outcome: 'blocked', block_rule: 'prefix', block_prefix: '+44' }],
  ['Bloccata · spam segnalato', { outcome: 'blocked', block_rule: 'known_spam' }],
])('a row reads "%s"', async (expectedText, overrides) => {
  await renderCallsTab([buildCall(overrides)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('the chart', () => {
  beforeEach(() => {
    server.respond('GET /calls/statistics', {
      days: [
        { date: '2027-01-07', answered_count: 15, blocked_count: 5 },
        { date: '2027-01-08', answered_count: 2, blocked_count: 1 },
      ],
    });
  });

  test('totals the handled and blocked calls', async () => {
    await renderCallsTab([buildCall()]);

    expect(await screen.findByText('23')).toBeOnTheScreen();
    expect(screen.getByText('chiamate, 6 bloccate')).toBeOnTheScreen();
  });

  test('describes each day to screen readers', async () => {
    await renderCallsTab([buildCall()]);

    expect(await screen.findByLabelText('venerdì: 3 chiamate, 1 bloccata')).toBeOnTheScreen();
  });
});

test('the outcome filter lists the calls that the server returns for it', async () => {
  await renderCallsTab([buildCall()]);
  await screen.findByText('Ha riattaccato');
  server.handle('GET /calls', ({ query }) =>
    buildPage(query.outcome === 'alert_only' ? [buildCall({ outcome: 'alert_only' })] : []),
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Solo avviso' }));

  expect(await screen.findByText('Solo avviso · limite raggiunto')).toBeOnTheScreen();
  expect(screen.queryByText('Ha riattaccato')).not.toBeOnTheScreen();
});

test('a filter without calls leads back to all calls', async () => {
  await renderCallsTab([buildCall()]);
  fireEvent.press(screen.getByRole('radio', { name: 'Bloccate' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Mostra tutte' }));

  expect(await screen.findByText('Ha riattaccato')).toBeOnTheScreen();
});

test('an account without calls sees the empty state', async () => {
  await renderCallsTab([]);

  expect(await screen.findByText('Ancora nessuna chiamata')).toBeOnTheScreen();
});

test('the tab lists its calls when it is first opened offline', async () => {
  server.respond('GET /calls', buildPage([buildCall()]));
  const services = await renderApp();
  await screen.findByText('Ancora nessun messaggio');
  await setConnected(services, false);

  fireEvent.press(screen.getByRole('tab', { name: 'Chiamate' }));

  expect(await screen.findByText('Ha riattaccato')).toBeOnTheScreen();
});
