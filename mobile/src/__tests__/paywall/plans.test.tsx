import { screen, userEvent } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT, UNSUBSCRIBED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const route = { name: 'Paywall' } as const;

test.each([
  ['Premium annuale', 'Abbonati a 29,99 € all’anno', 'Messaggi e trascrizioni illimitati'],
  ['Premium mensile', 'Abbonati a 3,99 € al mese', 'Messaggi e trascrizioni illimitati'],
  ['Basic', 'Abbonati a 9,99 € all’anno', '3 messaggi trascritti al giorno'],
])('selecting %s shows its store price and benefits', async (planName, buttonName, benefit) => {
  await renderApp({ me: UNSUBSCRIBED_ACCOUNT });

  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(planName) }));

  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
  expect(screen.getByText(benefit)).toBeOnTheScreen();
});

test('the yearly plan shows the saving at the store’s prices', async () => {
  await renderApp({ me: UNSUBSCRIBED_ACCOUNT });

  expect(await screen.findByText('−37%')).toBeOnTheScreen();
});

test.each([
  ['Termini', 'terms'],
  ['Privacy', 'privacy'],
])('the link %s opens its page', async (name, page) => {
  const { apiUrl, links } = await renderApp({ me: UNSUBSCRIBED_ACCOUNT });

  await userEvent.press(await screen.findByRole('link', { name }));

  expect(links.openedUrls).toEqual([`${apiUrl}/legal/${page}`]);
});

test('the prices load on a retry after the store was unreachable', async () => {
  const { billing } = await renderApp({ me: UNSUBSCRIBED_ACCOUNT, storeState: 'unreachable' });
  await screen.findByText('Non raggiungo lo store');
  billing.storeState = 'available';

  await pressButton('Riprova');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('loading the prices times out', async () => {
  await renderApp({ me: UNSUBSCRIBED_ACCOUNT, storeState: 'unresponsive' });

  await advanceSeconds(15);

  expect(await screen.findByText('Lo store non risponde')).toBeOnTheScreen();
});

test('no plan is sold while no service number is available', async () => {
  server.respond('GET /subscription/availability', { service_number_available: false });

  await renderApp({ me: UNSUBSCRIBED_ACCOUNT });

  expect(await screen.findByText(/Ora non ho linee libere/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Abbonati/ })).toBeDisabled();
});

test('the current plan cannot be bought again', async () => {
  await renderApp({ route });

  expect(await screen.findByRole('button', { name: 'Il tuo piano attuale' })).toBeDisabled();
});

test('a subscription that renews on the other store cannot be changed here', async () => {
  await renderApp({
    route,
    me: buildMe({ subscription: { plan: 'basic_year', store: 'google' } }),
  });

  expect(await screen.findByText(/è su un altro store/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Abbonati/ })).toBeDisabled();
});

test('a renewal starts from the plan that expired', async () => {
  await renderApp({ route, me: EXPIRED_ACCOUNT });

  expect(await screen.findByRole('radio', { name: /Premium mensile/ })).toBeChecked();
});
