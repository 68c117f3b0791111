import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { setThemePreference, usePreferencesStore } from '../../store/preferences';
import { endSession } from '../../store/session';
import { buildMe } from '../support/builders';
import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { getLatestSocket } from '../support/fakeSocket';
import { pressButton } from '../support/interactions';
import { waitUntilCached } from '../support/offlineCache';
import {
  emitChanged,
  getCurrentRoute,
  launchApp,
  renderApp,
  restartApp,
  setConnected,
  STORED_TOKEN,
} from '../support/renderApp';

async function launchWithoutAccountData() {
  server.fail('GET /me', 500, 'internal_error');
  const services = createFakeServices();
  await services.tokenStorage.saveToken(STORED_TOKEN);
  await launchApp(services);
}

test('a launch renews the stored token', async () => {
  const { tokenStorage } = await renderApp();

  expect(await tokenStorage.loadToken()).toBe('renewed-token');
});

test('a renewal that completes after sign-out does not sign in again', async () => {
  let completeRenewal = (_body: object) => {};
  server.handle('POST /auth/refresh', () => new Promise((resolve) => (completeRenewal = resolve)));
  const { tokenStorage } = await renderApp();
  act(endSession);

  await act(async () => completeRenewal({ access_token: 'renewed-token' }));

  expect(await tokenStorage.loadToken()).toBeNull();
});

test('a refused token returns to Welcome with an explanation', async () => {
  await renderApp();
  server.fail('GET /me', 401, 'unauthorized');

  await emitChanged('me');

  expect(await screen.findByText('La sessione è scaduta. Accedi di nuovo.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Welcome');
});

test('a keychain that is unreadable for one launch keeps its token', async () => {
  const services = await renderApp();
  jest.spyOn(services.tokenStorage, 'loadToken').mockRejectedValueOnce(new Error('locked'));
  await restartApp(services);

  await restartApp(services);

  expect(getCurrentRoute()?.name).toBe('Messages');
});

test('an account that failed to load can be retried', async () => {
  await launchWithoutAccountData();
  await screen.findByRole('button', { name: 'Riprova' });
  server.respond('GET /me', buildMe());

  await pressButton('Riprova');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Messages'));
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    await launchWithoutAccountData();

    await pressButton('Esci dall’account');

    expect(server.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  test('works while the server is unreachable', async () => {
    server.isReachable = false;
    await launchWithoutAccountData();

    await pressButton('Esci dall’account');

    expect(await screen.findByRole('button', { name: 'Inviami un codice' })).toBeOnTheScreen();
  });

  test('removes the cached lists, even with a write pending', async () => {
    const services = await renderApp();
    await waitUntilCached(services, 'giulia@example.com');
    await emitChanged('me');

    act(endSession);
    await advanceSeconds(5);

    expect(services.offlineCache.getItem(QUERY_CACHE_KEY)).toBeNull();
  });

  test('removes the cached audio', async () => {
    const { audioCache } = await renderApp();
    await audioCache.saveFile('message.m4a', new ArrayBuffer(8));

    act(endSession);

    expect(await audioCache.findFile('message.m4a')).toBeNull();
  });

  test('closes the socket', async () => {
    await renderApp();

    act(endSession);

    expect(getLatestSocket().active).toBe(false);
  });

  test('invalidates the push token as soon as the network returns', async () => {
    const services = await renderApp();
    await setConnected(services, false);
    jest.spyOn(services.push, 'unregister').mockRejectedValueOnce(new Error('offline'));
    act(endSession);
    expect(services.push.currentToken).not.toBeNull();

    await setConnected(services, true);

    expect(services.push.currentToken).toBeNull();
  });

  test('keeps the theme preference for the next launch', async () => {
    const services = await renderApp();
    act(() => setThemePreference('dark'));

    act(endSession);
    await restartApp(services);

    expect(usePreferencesStore.getState().themePreference).toBe('dark');
  });
});
