import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../support/builders';
import { START_TIME } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildMessage, serveMessages } from '../support/messages';
import { getCurrentRoute, renderApp, returnToForeground, setConnected } from '../support/renderApp';

function buildBasicMe(usedCount: number, resetsAt = START_TIME.add(1, 'day')) {
  return buildMe({
    subscription: { plan: 'basic_year' },
    usage: { full_messages: usedCount, message_limit: 3, resets_at: resetsAt.toISOString() },
  });
}

describe('the summary card', () => {
  test.each([
    [0, 'Oggi è tutto tranquillo'],
    [1, 'Oggi ho risposto a 1 chiamata per te'],
    [4, 'Oggi ho risposto a 4 chiamate per te'],
  ])('describes %i answered calls', async (callCount, expectedText) => {
    await renderApp({ me: buildMe({ usage: { answered_call_count: callCount } }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the daily counter on Basic', async () => {
    await renderApp({ me: buildBasicMe(2) });

    expect(screen.getByRole('progressbar', { name: 'Messaggi di oggi: 2 su 3' })).toHaveTextContent(
      /2\/3/,
    );
  });

  test('has no counter on Premium', async () => {
    await renderApp();

    expect(screen.queryByRole('progressbar', { name: /Messaggi di oggi/ })).not.toBeOnTheScreen();
  });

  test('resets the counter when the day ends', async () => {
    await renderApp({ me: buildBasicMe(3, START_TIME) });

    server.respond('GET /me', buildBasicMe(0));

    expect(await screen.findByText('0/3')).toBeOnTheScreen();
  });

  test('hides the figures of an earlier day while offline', async () => {
    const services = await renderApp({ me: buildBasicMe(3, START_TIME.subtract(1, 'hour')) });

    await setConnected(services, false);

    expect(screen.getByText('Ti aggiorno appena torni online')).toBeOnTheScreen();
    expect(screen.queryByText('3/3')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Passa a Premium' })).not.toBeOnTheScreen();
  });
});

test.each([
  ['Rinnova l’abbonamento', 'Paywall', buildMe({ subscription: { status: 'expired' } })],
  ['Attiva e verifica l’inoltro', 'ForwardingCodes', buildMe({ forwarding_verified: false })],
  ['Passa a Premium', 'Paywall', buildBasicMe(3)],
])('the prompt "%s" opens %s', async (buttonName, expectedRouteName, me) => {
  await renderApp({ me });

  await pressButton(buttonName);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('a grace period shows the payment banner', async () => {
  await renderApp({ me: buildMe({ subscription: { status: 'grace' } }) });

  expect(screen.getByRole('button', { name: 'Controlla il pagamento' })).toBeOnTheScreen();
});

describe('the notifications banner', () => {
  test('requests the permission when pressed', async () => {
    const { permissions } = await renderApp({ permissions: { notifications: 'requestable' } });

    await pressButton('Attiva le notifiche');

    await waitFor(() => expect(permissions.statuses.notifications).toBe('granted'));
  });

  test('opens the system settings after a denial', async () => {
    const { permissions } = await renderApp({ permissions: { notifications: 'denied' } });

    await pressButton('Apri impostazioni');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('clears on return from the system settings', async () => {
    const { permissions } = await renderApp({ permissions: { notifications: 'denied' } });
    const banner = await screen.findByText(/Le notifiche sono disattivate/);

    permissions.statuses.notifications = 'granted';
    await returnToForeground();

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

test('granting contacts from the banner names the callers', async () => {
  serveMessages([buildMessage()]);
  await renderApp({ permissions: { contacts: 'requestable' } });

  await pressButton('Usa la rubrica');

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});

test('the contacts banner does not return after a dismissed prompt', async () => {
  serveMessages([buildMessage()]);
  await renderApp({ permissions: { contacts: 'requestable' }, promptResult: 'requestable' });

  await pressButton('Usa la rubrica');

  await waitFor(() => expect(screen.queryByText('Usa la rubrica')).not.toBeOnTheScreen());
});
