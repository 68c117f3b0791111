import { screen } from '@testing-library/react-native';

import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildMessage, serveMessages } from '../support/messages';
import { waitUntilCached } from '../support/offlineCache';
import {
  emitChanged,
  renderApp,
  restartApp,
  returnToForeground,
  setConnected,
} from '../support/renderApp';

const CACHED_TRANSCRIPT = 'La macchina è pronta.';
const NEW_TRANSCRIPT = 'Domenica vieni a pranzo?';

async function cacheMessageList() {
  const services = await renderApp();
  await waitUntilCached(services, CACHED_TRANSCRIPT);
  return services;
}

async function restartOffline() {
  const services = await cacheMessageList();
  await setConnected(services, false);
  await restartApp(services);
  return services;
}

async function deleteCachedMessage() {
  await pressButton(new RegExp(CACHED_TRANSCRIPT));
  await pressButton('Elimina');
  await screen.findByText('Elimino il messaggio?');
  await pressButton('Elimina');
}

beforeEach(() => serveMessages([buildMessage({ transcript: CACHED_TRANSCRIPT, read: true })]));

describe('after a restart in airplane mode', () => {
  test('the cached list is shown with the offline banner', async () => {
    await restartOffline();

    expect(await screen.findByText(CACHED_TRANSCRIPT)).toBeOnTheScreen();
    expect(screen.getByText(/^Sei offline\./)).toBeOnTheScreen();
  });

  test('a deletion is refused with a toast and is not sent on reconnection', async () => {
    const services = await restartOffline();

    await deleteCachedMessage();
    await screen.findByText(/Senza connessione/);
    await setConnected(services, true);

    expect(server.getRequests('DELETE /messages/:id')).toEqual([]);
  });

  test('reconnection refetches the list and removes the banner', async () => {
    const services = await restartOffline();
    serveMessages([buildMessage({ transcript: NEW_TRANSCRIPT })]);

    await setConnected(services, true);

    expect(await screen.findByText(NEW_TRANSCRIPT)).toBeOnTheScreen();
    expect(screen.queryByText(/^Sei offline\./)).toBeNull();
  });
});

test('the cached list survives an update of the app', async () => {
  const services = await cacheMessageList();
  await setConnected(services, false);
  services.device.getAppVersion = () => '2.0.0';

  await restartApp(services);

  expect(await screen.findByText(CACHED_TRANSCRIPT)).toBeOnTheScreen();
});

describe('with an unreachable server', () => {
  test('a restart stays signed in and shows the cached list with the banner', async () => {
    const services = await cacheMessageList();
    server.isReachable = false;

    await restartApp(services);

    expect(await screen.findByText(/^Sei offline\./)).toBeOnTheScreen();
    expect(screen.getByText(CACHED_TRANSCRIPT)).toBeOnTheScreen();
  });

  test('the list is refetched without user action once the server is back', async () => {
    await renderApp();
    server.isReachable = false;
    await returnToForeground();
    await screen.findByText(/^Sei offline\./);

    serveMessages([buildMessage({ transcript: NEW_TRANSCRIPT })]);
    server.isReachable = true;
    await advanceSeconds(5);

    expect(await screen.findByText(NEW_TRANSCRIPT)).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-08T18:00:00', 'Sei offline. Aggiornato alle 09:12.'],
  ['2027-01-09T08:00:00', 'Sei offline. Ultimo aggiornamento: ieri alle 09:12.'],
])('at %s the banner says "%s"', async (offlineTime, expectedText) => {
  jest.setSystemTime(new Date('2027-01-08T09:12:00'));
  const services = await cacheMessageList();

  jest.setSystemTime(new Date(offlineTime));
  await setConnected(services, false);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a return to the foreground', returnToForeground],
  ['a socket event', () => emitChanged('messages')],
])('%s refetches the list', async (_description, triggerRefetch) => {
  await renderApp();
  await screen.findByText(CACHED_TRANSCRIPT);
  serveMessages([buildMessage({ transcript: NEW_TRANSCRIPT })]);

  await triggerRefetch();

  expect(await screen.findByText(NEW_TRANSCRIPT)).toBeOnTheScreen();
});
