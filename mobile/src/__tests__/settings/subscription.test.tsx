import { screen, userEvent } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderSettingsTab } from './renderSettingsTab';

const route = { name: 'Subscription' } as const;
const APPLE_URL = 'https://apps.apple.com/account/subscriptions';

test.each([
  ['Si rinnova il 12 marzo 2027', {}],
  ['Si rinnova l’8 marzo 2027', { period_end: '2027-03-08T11:00:00' }],
  ['Scade il 12 marzo 2027', { auto_renews: false }],
  ['Scaduto il 12 marzo 2027', { status: 'expired' }],
  ['Rinnovo non riuscito', { status: 'grace' }],
] as const)('the plan row says "%s"', async (expectedText, changes) => {
  const subscription = { period_end: '2027-03-12T11:00:00', ...changes };

  await renderSettingsTab({ me: buildMe({ subscription }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['apple', APPLE_URL],
  ['google', 'https://play.google.com/store/account/subscriptions'],
] as const)('a subscription from %s is managed at %s', async (store, expectedUrl) => {
  const { links } = await renderApp({ route, me: buildMe({ subscription: { store } }) });

  await userEvent.press(screen.getByRole('link', { name: /Gestisci su/ }));

  expect(links.openedUrls).toEqual([expectedUrl]);
});

test('a failed renewal leads to the store', async () => {
  const { links } = await renderSettingsTab({ me: buildMe({ subscription: { status: 'grace' } }) });

  await pressButton('Controlla il pagamento');

  expect(links.openedUrls).toEqual([APPLE_URL]);
});

test.each([
  ['Cambia piano', buildMe()],
  ['Passa a Premium', buildMe({ subscription: { plan: 'basic_year' } })],
  ['Rinnova il tuo piano', EXPIRED_ACCOUNT],
])('the row "%s" opens the paywall', async (name, me) => {
  await renderApp({ route, me });

  await pressButton(new RegExp(name));

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});
