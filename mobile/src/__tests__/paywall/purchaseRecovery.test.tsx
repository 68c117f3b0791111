import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { buildTransaction } from '../../../dev/fakes/billing';
import { serveAccountUpdate, UNSUBSCRIBED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp, returnToForeground, setConnected } from '../support/renderApp';

const PURCHASES_ROUTE = 'POST /subscription/purchases';
const SUCCESS_TITLE = 'Premium annuale è attivo';

async function launchWithEntitlement() {
  const services = createFakeServices();
  services.billing.setEntitlement(buildTransaction('premium_year'));
  await renderApp({ services, me: UNSUBSCRIBED_ACCOUNT });
  await waitFor(() => expect(server.getRequests(PURCHASES_ROUTE)).toHaveLength(1));
  return services;
}

async function launchWithFailedRegistration() {
  server.fail(PURCHASES_ROUTE, 503, 'store_unavailable');
  const services = await launchWithEntitlement();
  serveAccountUpdate(PURCHASES_ROUTE, buildMe());
  return services;
}

beforeEach(() => serveAccountUpdate(PURCHASES_ROUTE, buildMe()));

test('a purchase paid before the app was killed is completed at launch', async () => {
  await launchWithEntitlement();

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a purchase made outside the app is completed on foreground', async () => {
  const { billing } = await renderApp({ me: UNSUBSCRIBED_ACCOUNT });
  billing.setEntitlement(buildTransaction('premium_year'));

  await returnToForeground();

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a pending purchase is completed when the store approves it', async () => {
  const { billing } = await renderApp({ me: UNSUBSCRIBED_ACCOUNT, purchaseOutcome: 'pending' });
  await pressButton(/^Abbonati/);
  await screen.findByText(/Il pagamento è in attesa/);

  await act(async () => billing.approvePendingPurchase());

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a failed registration is repeated on reconnection', async () => {
  const services = await launchWithFailedRegistration();

  await setConnected(services, false);
  await setConnected(services, true);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('a failed registration is repeated after 30 seconds', async () => {
  await launchWithFailedRegistration();

  await advanceSeconds(30);

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

test('the transaction of another account is not retried', async () => {
  server.fail(PURCHASES_ROUTE, 409, 'transaction_in_use');
  await launchWithEntitlement();

  await advanceSeconds(60);

  expect(server.getRequests(PURCHASES_ROUTE)).toHaveLength(1);
});

test('a registered transaction is not sent again on foreground', async () => {
  await launchWithEntitlement();
  await screen.findByText(SUCCESS_TITLE);

  await returnToForeground();

  expect(server.getRequests(PURCHASES_ROUTE)).toHaveLength(1);
});
