import { act } from '@testing-library/react-native';

import { navigationRef } from '../../navigation/navigationRef';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildCall } from '../support/messages';
import { MESSAGE_ID, renderMessage, serveMessage } from './renderMessage';

async function openHistoryFromMessage() {
  const message = { id: MESSAGE_ID, duration_s: 24, transcript: 'A domani.', read: true };
  serveMessage();
  server.respond('GET /calls', buildPage([buildCall({ outcome: 'message', message })]));
  const services = await renderMessage();
  await pressButton('Tutte le chiamate di questo numero');
  return services;
}

function getRouteNames() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

describe('the stack returns to a message that is already open', () => {
  test('from its row in the history', async () => {
    await openHistoryFromMessage();

    await pressButton(/A domani/);

    expect(getRouteNames()).toEqual(['Tabs', 'MessageDetail']);
  });

  test('from its notification', async () => {
    const { push } = await openHistoryFromMessage();

    await act(async () => push.emit({ trigger: 'tapped', kind: 'message', messageId: MESSAGE_ID }));

    expect(getRouteNames()).toEqual(['Tabs', 'MessageDetail']);
  });
});
