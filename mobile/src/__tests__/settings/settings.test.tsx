import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT, serveAccountUpdate } from '../support/accounts';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, restartApp, setConnected } from '../support/renderApp';
import { renderSettingsTab } from './renderSettingsTab';

describe('notifications', () => {
  test.each([
    ['Nuovi messaggi', { notify_messages: false }],
    ['Chiamate perse', { notify_missed_calls: false }],
  ])('the switch %s saves only its own preference', async (name, preferences) => {
    serveAccountUpdate('PATCH /me/preferences', buildMe({ preferences }));
    await renderSettingsTab();

    await userEvent.press(screen.getByRole('switch', { name }));

    await screen.findByRole('switch', { name, checked: false });
    expect(server.getBodies('PATCH /me/preferences')).toEqual([preferences]);
  });

  test('an offline change is refused and the switch keeps its value', async () => {
    await setConnected(await renderSettingsTab(), false);

    await userEvent.press(screen.getByRole('switch', { name: 'Nuovi messaggi' }));

    expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Nuovi messaggi' })).toBeChecked();
  });

  test('an expired account cannot change the switches', async () => {
    await renderSettingsTab({ me: EXPIRED_ACCOUNT });

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(2);
  });

  test('a denied permission is pointed out', async () => {
    await renderSettingsTab({ permissions: { notifications: 'denied' } });

    expect(await screen.findByText(/notifiche sono disattivate/)).toBeOnTheScreen();
  });
});

test('the chosen theme survives a restart', async () => {
  const services = await renderSettingsTab();
  await userEvent.press(screen.getByRole('radio', { name: 'Scuro' }));

  await restartApp(services);
  await userEvent.press(screen.getByRole('tab', { name: 'Impostazioni' }));

  expect(screen.getByRole('radio', { name: 'Scuro' })).toBeChecked();
});

test.each([
  ['Contatti e gruppi', 'Groups'],
  ['Numeri bloccati', 'BlockList'],
])('the row %s opens the route %s', async (rowName, expectedRouteName) => {
  await renderSettingsTab();

  await pressButton(rowName);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('the legal rows open the server’s pages', async () => {
  const { apiUrl, links } = await renderSettingsTab();

  await userEvent.press(screen.getByRole('link', { name: 'Termini' }));
  await userEvent.press(screen.getByRole('link', { name: 'Informativa sulla privacy' }));

  expect(links.openedUrls).toEqual([`${apiUrl}/legal/terms`, `${apiUrl}/legal/privacy`]);
});

test('a confirmed sign-out revokes the session', async () => {
  await renderSettingsTab();

  await pressButton(/Esci dall’account/);
  await pressButton('Esci');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Welcome'));
  expect(server.getRequests('DELETE /auth/session')).toHaveLength(1);
});
