import { screen } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT, serveAccountUpdate } from '../support/accounts';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildMessage, serveMessages } from '../support/messages';
import { emitChanged, renderApp } from '../support/renderApp';

const RELEASED_ACCOUNT = { ...EXPIRED_ACCOUNT, service_number: null, forwarding_verified: false };
const RENEWED_ACCOUNT = buildMe({ service_number: '+390255500199', forwarding_verified: false });

test('an expired account without a service number sees its messages and a renewal prompt', async () => {
  serveMessages([buildMessage({ transcript: 'La macchina è pronta.' })]);

  await renderApp({ me: RELEASED_ACCOUNT });

  expect(await screen.findByText('La macchina è pronta.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rinnova l’abbonamento' })).toBeOnTheScreen();
});

test('the forwarding codes screen offers the renewal instead of codes', async () => {
  await renderApp({ me: RELEASED_ACCOUNT, route: { name: 'ForwardingCodes' } });

  expect(screen.getByText('La tua linea è sospesa')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rinnova l’abbonamento' })).toBeOnTheScreen();
});

test('a renewal leads to the forwarding codes of the new number', async () => {
  serveAccountUpdate('POST /subscription/purchases', RENEWED_ACCOUNT);
  await renderApp({ me: RELEASED_ACCOUNT });

  await pressButton('Rinnova l’abbonamento');
  await pressButton(/^Abbonati/);

  expect(await screen.findByText('**67*+390255500199#')).toBeOnTheScreen();
});

test('a renewal that finds no free number waits for one', async () => {
  await renderApp({ me: RELEASED_ACCOUNT });
  server.respond('GET /me', { ...RENEWED_ACCOUNT, service_number: null });

  await emitChanged('me');

  expect(await screen.findByText('Preparo la tua linea')).toBeOnTheScreen();
});

test('account deletion still shows the deactivation code', async () => {
  await renderApp({ me: RELEASED_ACCOUNT, route: { name: 'DeleteAccount' } });

  expect(screen.getByText('##004#')).toBeOnTheScreen();
});
