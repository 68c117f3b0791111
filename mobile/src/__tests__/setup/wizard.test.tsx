import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { NEW_ACCOUNT, serveAccountUpdate, UNSUBSCRIBED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import {
  emitChanged,
  getCurrentRoute,
  launchApp,
  renderApp,
  restartApp,
  STORED_TOKEN,
} from '../support/renderApp';

const SUBSCRIBED_ACCOUNT = buildMe({ forwarding_verified: false });
const WAITING_ACCOUNT = { ...SUBSCRIBED_ACCOUNT, service_number: null };

async function openCodesStep() {
  serveAccountUpdate('POST /subscription/purchases', SUBSCRIBED_ACCOUNT);
  const services = await renderApp({ me: UNSUBSCRIBED_ACCOUNT });
  await pressButton(/^Abbonati/);
  await pressButton('Continua');
  return services;
}

async function openTestStep() {
  const services = await openCodesStep();
  await pressButton('L’ho già composto');
  await pressButton('L’ho già composto');
  await pressButton('L’ho già composto');
  await pressButton('Passa alla prova');
  return services;
}

test('a tablet shows the unsupported screen and no way into the setup', async () => {
  const services = createFakeServices();
  services.device.type = 'tablet';
  await services.tokenStorage.saveToken(STORED_TOKEN);
  server.respond('GET /me', NEW_ACCOUNT);

  await launchApp(services);

  expect(screen.getByRole('heading')).toHaveTextContent('Funziono solo sul telefono');
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test.each([
  ['Passo 1 di 4 · Numero', NEW_ACCOUNT],
  ['Passo 2 di 4 · Piano', UNSUBSCRIBED_ACCOUNT],
])('the wizard opens at the first incomplete step: %s', async (expectedStep, me) => {
  await renderApp({ me });

  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});

test('a restart resumes at the next forwarding code', async () => {
  const services = await openCodesStep();
  await pressButton('L’ho già composto');

  await restartApp(services);

  expect(await screen.findByText('**61*+390255500142**20#')).toBeOnTheScreen();
});

test('a test that passed while the app was closed is reported after the restart', async () => {
  const services = await openTestStep();
  const verifiedAccount = buildMe({ forwarding_verified: true });
  server.respond('GET /me', verifiedAccount);
  server.respond('POST /subscription/purchases', verifiedAccount);

  await restartApp(services);

  expect(await screen.findByRole('heading', { name: 'L’inoltro funziona' })).toBeOnTheScreen();
});

test('a resumed wizard can go back to the saved number', async () => {
  await renderApp({ me: UNSUBSCRIBED_ACCOUNT });

  await pressButton('Indietro');

  expect(screen.getByLabelText('Numero di cellulare')).toHaveDisplayValue('333 555 0100');
});

test('a paid account without a service number waits for one', async () => {
  await renderApp({ me: WAITING_ACCOUNT });

  expect(await screen.findByText('Preparo la tua linea')).toBeOnTheScreen();
});

test('the wait ends when the server assigns a service number', async () => {
  await renderApp({ me: WAITING_ACCOUNT });
  server.respond('GET /me', SUBSCRIBED_ACCOUNT);

  await emitChanged('me');
  await pressButton('Continua');

  expect(screen.getByText('+39 02 5550 0142')).toBeOnTheScreen();
});

test('postponing the test opens Messages with a banner that leads back to the codes', async () => {
  await openTestStep();

  await pressButton('Verifica più tardi');
  await pressButton('Attiva e verifica l’inoltro');

  expect(getCurrentRoute()?.name).toBe('ForwardingCodes');
});

test('the user can sign out from the wizard', async () => {
  await renderApp({ me: NEW_ACCOUNT });

  await pressButton('Il tuo account');
  await pressButton('Esci dall’account');
  await pressButton('Esci');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Welcome'));
});
