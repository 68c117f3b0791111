import { screen } from '@testing-library/react-native';

import { serveAccountUpdate } from '../support/accounts';
import { buildMe } from '../support/builders';
import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp, setConnected } from '../support/renderApp';

const route = { name: 'ForwardingTest' } as const;
const STARTED_CHECK = { state: 'pending', remaining_s: 120 };

async function startTestCall() {
  const services = await renderApp({ route });
  await pressButton('Chiama il mio numero');
  await screen.findByText('Aspetto la tua chiamata');
  return services;
}

async function failTestCall() {
  await startTestCall();
  server.respond('GET /me/forwarding-check', { state: 'failed', remaining_s: 0 });
  await screen.findByText('Prova non riuscita');
}

beforeEach(() => {
  server.handle('POST /me/forwarding-check', () => {
    server.respond('GET /me/forwarding-check', STARTED_CHECK);
    return STARTED_CHECK;
  });
});

test('the test dials the user’s own number', async () => {
  const { links } = await startTestCall();

  expect(links.openedUrls).toEqual(['tel:+393335550100']);
});

test('nothing is dialled when the check cannot start', async () => {
  server.fail('POST /me/forwarding-check', 500, 'internal_error');
  const { links } = await renderApp({ route });

  await pressButton('Chiama il mio numero');

  expect(await screen.findByText(/Qualcosa è andato storto/)).toBeOnTheScreen();
  expect(links.openedUrls).toEqual([]);
});

test('the countdown runs from two minutes', async () => {
  await startTestCall();

  await advanceSeconds(15);

  expect(screen.getByRole('progressbar', { name: 'Tempo rimasto: 1:45' })).toBeOnTheScreen();
});

test('a check that is already running continues with its remaining time', async () => {
  server.respond('GET /me/forwarding-check', { state: 'pending', remaining_s: 42 });

  await renderApp({ route });

  expect(await screen.findByRole('progressbar', { name: 'Tempo rimasto: 0:42' })).toBeOnTheScreen();
});

test('the result of an earlier check is not shown', async () => {
  server.respond('GET /me/forwarding-check', { state: 'passed', remaining_s: 0 });

  await renderApp({ route });
  await advanceSeconds(1);

  expect(screen.getByText('Facciamo una prova')).toBeOnTheScreen();
});

test('a forwarded call passes the test', async () => {
  await startTestCall();

  server.respond('GET /me/forwarding-check', { state: 'passed', remaining_s: 100 });

  expect(await screen.findByRole('heading', { name: 'L’inoltro funziona' })).toBeOnTheScreen();
});

test('a countdown that ends offline waits for the result', async () => {
  const services = await startTestCall();
  await setConnected(services, false);

  await advanceSeconds(121);

  expect(screen.getByText('Controllo com’è andata')).toBeOnTheScreen();
});

test('a failed test lists the likely causes', async () => {
  await failTestCall();

  expect(screen.getByText(/Segreteria in diretta/)).toBeOnTheScreen();
  expect(screen.getByText('Il credito è esaurito')).toBeOnTheScreen();
  expect(screen.getByText('La SIM o l’offerta è cambiata')).toBeOnTheScreen();
});

test('a failed test marks a verified line as unverified', async () => {
  serveAccountUpdate('DELETE /me/forwarding', buildMe({ forwarding_verified: false }));
  await failTestCall();

  await pressButton('Verifica più tardi');

  expect(await screen.findByText('Inoltro da verificare')).toBeOnTheScreen();
});

test('a postponed test leaves the line verified', async () => {
  await startTestCall();

  await pressButton('Verifica più tardi');
  server.respond('GET /me/forwarding-check', { state: 'failed', remaining_s: 0 });
  await advanceSeconds(121);

  expect(server.getRequests('DELETE /me/forwarding')).toEqual([]);
});

test('a retry restarts the countdown', async () => {
  await failTestCall();

  await pressButton('Riprova');

  expect(await screen.findByRole('progressbar', { name: 'Tempo rimasto: 2:00' })).toBeOnTheScreen();
});

test('a failed test leads back to the first code', async () => {
  await failTestCall();

  await pressButton('Ricomponi i codici');

  expect(screen.getByText('**67*+390255500142#')).toBeOnTheScreen();
});
