import { screen, userEvent } from '@testing-library/react-native';

import { buildTransaction } from '../../../dev/fakes/billing';
import type { FakeSettings } from '../../../dev/fakes/settings';
import { serveAccountUpdate, UNSUBSCRIBED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp, setConnected } from '../support/renderApp';

const PURCHASES_ROUTE = 'POST /subscription/purchases';
const SUCCESS_TITLE = 'Premium annuale è attivo';

async function openPaywall(settings?: FakeSettings) {
  const services = await renderApp({ me: UNSUBSCRIBED_ACCOUNT, ...settings });
  await screen.findByText('Con Premium');
  return services;
}

async function purchasePlan(settings?: FakeSettings) {
  const services = await openPaywall(settings);
  await pressButton(/^Abbonati/);
  return services;
}

beforeEach(() => serveAccountUpdate(PURCHASES_ROUTE, buildMe()));

describe('purchase', () => {
  test('a paid transaction is registered and then finished', async () => {
    const { billing } = await purchasePlan();

    await screen.findByText(SUCCESS_TITLE);

    const transaction = await billing.currentEntitlement();
    expect(server.getBodies(PURCHASES_ROUTE)).toEqual([
      { store: 'apple', transaction_id: transaction?.transactionId },
    ]);
    expect(billing.finishedTransactions).toEqual([transaction]);
  });

  test('the store receives the account id', async () => {
    const { billing } = await openPaywall();

    expect(billing.accountId).toBe(UNSUBSCRIBED_ACCOUNT.id);
  });

  test.each([
    ['cancelled', /Acquisto annullato/],
    ['pending', /Il pagamento è in attesa/],
    ['refused', /Lo store ha rifiutato l’acquisto/],
    ['unreachable', /Non riesco a raggiungere lo store/],
  ] as const)(
    'the outcome %s is explained and registers nothing',
    async (purchaseOutcome, expectedText) => {
      await purchasePlan({ purchaseOutcome });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(server.getRequests(PURCHASES_ROUTE)).toEqual([]);
    },
  );

  test.each([
    ['invalid_transaction', 422, /Lo store non riconosce questo acquisto/],
    ['transaction_in_use', 409, /è di un altro account/],
    ['transaction_pending', 409, /Il pagamento è in attesa/],
    ['store_unavailable', 503, /Il tuo acquisto è al sicuro/],
  ] as const)(
    'the error %s is explained and leaves the transaction unfinished',
    async (code, status, expectedText) => {
      server.fail(PURCHASES_ROUTE, status, code);

      const { billing } = await purchasePlan();

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(billing.finishedTransactions).toEqual([]);
    },
  );

  test('a paid but unregistered plan cannot be bought twice', async () => {
    server.fail(PURCHASES_ROUTE, 500, 'internal_error');

    await purchasePlan();
    await screen.findByText(/Il tuo acquisto è al sicuro/);

    expect(screen.getByRole('button', { name: /^Abbonati/ })).toBeDisabled();
  });

  test('the spinner of an unresponsive store ends with a timeout', async () => {
    await purchasePlan({ purchaseOutcome: 'unresponsive' });
    await screen.findByRole('button', { name: 'Attendo lo store…', busy: true });

    await advanceSeconds(60);

    expect(await screen.findByText(/Lo store non ha ancora risposto/)).toBeOnTheScreen();
  });

  test('a payment that ends after the timeout still activates the plan', async () => {
    const { billing } = await openPaywall();
    const { purchase } = billing;
    billing.purchase = (plan) =>
      new Promise((resolve) => setTimeout(() => resolve(purchase(plan)), 90_000));

    await pressButton(/^Abbonati/);
    await advanceSeconds(90);

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('no payment starts when the last service number was taken meanwhile', async () => {
    const { billing } = await openPaywall();
    server.respond('GET /subscription/availability', { service_number_available: false });

    await pressButton(/^Abbonati/);

    expect(await screen.findByText(/Ora non ho linee libere/)).toBeOnTheScreen();
    expect(await billing.currentEntitlement()).toBeNull();
  });

  test('no payment starts offline', async () => {
    const services = await openPaywall();
    await setConnected(services, false);

    await pressButton(/^Abbonati/);

    expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
    expect(await services.billing.currentEntitlement()).toBeNull();
  });
});

describe('plan change', () => {
  const route = { name: 'Paywall' } as const;

  test('an upgrade returns to the screen that opened the paywall', async () => {
    await renderApp({ route, me: buildMe({ subscription: { plan: 'basic_year' } }) });

    await pressButton(/^Abbonati/);
    await pressButton('Continua');

    expect(getCurrentRoute()?.name).toBe('Messages');
  });

  test('a downgrade that the store defers is announced for the next renewal', async () => {
    await renderApp({ route });
    await userEvent.press(await screen.findByRole('radio', { name: /Basic/ }));

    await pressButton(/^Abbonati/);

    expect(await screen.findByText(/parte dal prossimo rinnovo/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function restoreEntitlement() {
    const { billing } = await openPaywall();
    billing.setEntitlement(buildTransaction('premium_year'));
    await pressButton('Ripristina acquisti');
  }

  test('the store account’s subscription is activated', async () => {
    await restoreEntitlement();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  test('an expired subscription is not reported as restored', async () => {
    server.respond(PURCHASES_ROUTE, UNSUBSCRIBED_ACCOUNT);

    await restoreEntitlement();

    expect(await screen.findByText(/Non ho trovato abbonamenti attivi/)).toBeOnTheScreen();
  });

  test('a store account without purchases is explained', async () => {
    await openPaywall();

    await pressButton('Ripristina acquisti');

    expect(await screen.findByText(/Non ho trovato abbonamenti attivi/)).toBeOnTheScreen();
  });
});
