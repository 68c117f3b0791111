import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import type { PushEvent } from '../../services/types';
import { startSession } from '../../store/session';
import { closeWizard } from '../../store/setup';
import { NEW_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildMessage, serveMessages } from '../support/messages';
import { emitChanged, getCurrentRoute, renderApp, returnToForeground } from '../support/renderApp';

const message = buildMessage({ transcript: 'La macchina è pronta.' });
const messageTap: PushEvent = { trigger: 'tapped', kind: 'message', messageId: message.id };
const messageRoute = { name: 'MessageDetail', params: { messageId: message.id } } as const;

async function waitForRegistrations(expectedCount: number) {
  await waitFor(() => expect(server.getRequests('PUT /push-tokens')).toHaveLength(expectedCount));
  return server.getRequests('PUT /push-tokens');
}

beforeEach(() => serveMessages([message]));

describe('the push token', () => {
  test('is registered at launch', async () => {
    const { push } = await renderApp();

    const [request] = await waitForRegistrations(1);

    expect(request?.body).toEqual({
      token: push.currentToken,
      device: 'Fake phone',
      platform: 'ios',
    });
  });

  test('is registered again when it changes', async () => {
    const { push } = await renderApp();

    act(push.refreshToken);

    const [, request] = await waitForRegistrations(2);
    expect(request?.body).toMatchObject({ token: push.currentToken });
  });

  test('is registered again for a new session', async () => {
    await renderApp();

    act(() => startSession('second-token'));

    const [, request] = await waitForRegistrations(2);
    expect(request?.headers.Authorization).toBe('Bearer second-token');
  });

  test('is registered on return to the foreground after a failure', async () => {
    server.fail('PUT /push-tokens', 500, 'internal_error');
    await renderApp();

    await returnToForeground();

    expect(server.getRequests('PUT /push-tokens')).toHaveLength(2);
  });
});

describe('a tapped notification', () => {
  test('opens its message in the running app', async () => {
    const { push } = await renderApp();

    await act(async () => push.emit(messageTap));

    expect(getCurrentRoute()).toMatchObject(messageRoute);
  });

  test('opens its message after a cold start', async () => {
    const services = createFakeServices();
    services.push.emit(messageTap);

    await renderApp({ services });

    expect(getCurrentRoute()).toMatchObject(messageRoute);
  });

  test('opens its message when the wizard closes', async () => {
    const { push } = await renderApp({ me: NEW_ACCOUNT });
    push.emit(messageTap);
    server.respond('GET /me', buildMe());
    await emitChanged('me');

    act(closeWizard);

    await waitFor(() => expect(getCurrentRoute()).toMatchObject(messageRoute));
  });

  test('closes a sheet that would cover its message', async () => {
    const { push } = await renderApp({ route: messageRoute });
    await pressButton('Elimina');
    await screen.findByText('Elimino il messaggio?');

    await act(async () => push.emit(messageTap));

    expect(screen.queryByText('Elimino il messaggio?')).not.toBeOnTheScreen();
  });

  test.each([
    ['missed_call', 'Calls'],
    ['subscription_expired', 'Messages'],
  ] as const)('of kind %s returns to the %s tab', async (kind, expectedTab) => {
    const { push } = await renderApp({ route: messageRoute });

    await act(async () => push.emit({ trigger: 'tapped', kind }));

    expect(getCurrentRoute()?.name).toBe(expectedTab);
  });
});

test('a push received in the foreground updates the list without navigating', async () => {
  const { push } = await renderApp();
  await screen.findByText('La macchina è pronta.');
  serveMessages([buildMessage({ transcript: 'Richiamami.' })]);

  await act(async () => push.emit({ ...messageTap, trigger: 'received' }));

  expect(await screen.findByText('Richiamami.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Messages');
});

test('the badge follows the unread count', async () => {
  const { push } = await renderApp({ me: buildMe({ unread_message_count: 2 }) });
  server.respond('GET /me', buildMe({ unread_message_count: 3 }));

  await emitChanged('me');

  await waitFor(() => expect(push.badgeCount).toBe(3));
});

test('a badge set by a push is corrected when the message was read on another phone', async () => {
  const { push } = await renderApp();
  await push.setBadgeCount(1);

  await returnToForeground();

  await waitFor(() => expect(push.badgeCount).toBe(0));
});
