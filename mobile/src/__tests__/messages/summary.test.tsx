import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildMessage, serveMessages } from '../support/messages';
import { renderApp, returnToForeground } from '../support/renderApp';

function buildBasicMe(usedCount: number, resetsAt = dayjs().add(1, 'day')) {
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
    await renderApp({ me: buildBasicMe(3, dayjs()) });

    server.respond('GET /me', buildBasicMe(0));

    expect(await screen.findByText('0/3')).toBeOnTheScreen();
  });
});

test.each([
  [
    'an expired subscription',
    buildMe({ subscription: { status: 'expired' } }),
    'Rinnova l’abbonamento',
  ],
  ['a grace period', buildMe({ subscription: { status: 'grace' } }), 'Controlla il pagamento'],
  ['unverified forwarding', buildMe({ forwarding_verified: false }), 'Attiva e verifica l’inoltro'],
  ['a used-up quota', buildBasicMe(3), 'Passa a Premium'],
])('%s offers its remedy', async (_description, me, buttonName) => {
  await renderApp({ me });

  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});

describe('the notifications banner', () => {
  test('requests the permission when pressed', async () => {
    const { permissions } = await renderApp({ permissions: { notifications: 'requestable' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Attiva le notifiche' }));

    await waitFor(() => expect(permissions.statuses.notifications).toBe('granted'));
  });

  test('opens the system settings after a denial', async () => {
    const { permissions } = await renderApp({ permissions: { notifications: 'denied' } });

    fireEvent.press(await screen.findByRole('button', { name: 'Apri impostazioni' }));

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

  fireEvent.press(await screen.findByRole('button', { name: 'Usa la rubrica' }));

  expect(await screen.findByText('Marco Bianchi')).toBeOnTheScreen();
});
