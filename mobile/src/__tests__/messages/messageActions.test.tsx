import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAudioFileName } from '../../api/messages';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildMessage, serveMessages } from '../support/messages';
import { renderApp, setConnected } from '../support/renderApp';

const unreadMessage = buildMessage({ transcript: 'Primo' });
const readMessage = buildMessage({ transcript: 'Secondo', read: true });

beforeEach(() => serveMessages([unreadMessage, readMessage]));

async function triggerRowAction(name: RegExp, actionName: string) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function deleteUnreadMessage() {
  await triggerRowAction(/Primo/, 'requestDeletion');
  await pressButton('Elimina');
}

describe('row actions', () => {
  test('mark an unread message as read', async () => {
    await renderApp();

    await triggerRowAction(/Primo/, 'toggleReadState');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Non letto/ })).not.toBeOnTheScreen(),
    );
  });

  test('mark a read message as unread', async () => {
    await renderApp();

    await triggerRowAction(/Secondo/, 'toggleReadState');

    expect(await screen.findByRole('button', { name: /Non letto.*Secondo/ })).toBeOnTheScreen();
  });

  test('are absent when the subscription has expired', async () => {
    await renderApp({ me: buildMe({ subscription: { status: 'expired' } }) });

    expect(await screen.findByRole('button', { name: /Primo/ })).not.toHaveProp(
      'accessibilityActions',
    );
    expect(screen.queryByRole('button', { name: 'Seleziona' })).not.toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('removes the row after a confirmation', async () => {
    await renderApp();

    await deleteUnreadMessage();

    expect(await screen.findByText('Ho eliminato il messaggio.')).toBeOnTheScreen();
    expect(screen.getByText('Secondo')).toBeOnTheScreen();
    expect(screen.queryByText('Primo')).not.toBeOnTheScreen();
  });

  test('removes the cached audio file', async () => {
    const { audioCache } = await renderApp();
    await audioCache.saveFile(getAudioFileName(unreadMessage.id), new ArrayBuffer(8));

    await deleteUnreadMessage();

    await waitFor(() => expect(audioCache.files.size).toBe(0));
  });

  test('sends nothing when cancelled', async () => {
    await renderApp();
    await triggerRowAction(/Primo/, 'requestDeletion');

    await pressButton('Annulla');

    expect(await screen.findByText('Primo')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /messages/:id')).toEqual([]);
  });

  test('is refused with a toast while offline', async () => {
    const services = await renderApp();
    await screen.findByText('Primo');
    await setConnected(services, false);

    await deleteUnreadMessage();

    expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
    expect(await screen.findByText('Primo')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  async function selectAllMessages() {
    await pressButton('Seleziona');
    await pressButton('Seleziona tutti');
  }

  test('starts with the long-pressed row', async () => {
    await renderApp();

    fireEvent(await screen.findByRole('button', { name: /Primo/ }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /Primo/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Secondo/ })).not.toBeChecked();
  });

  test('drops a row that is pressed again', async () => {
    await renderApp();
    await selectAllMessages();

    fireEvent.press(screen.getByRole('checkbox', { name: /Primo/ }));

    expect(screen.getByRole('heading', { name: '1 selezionato' })).toBeOnTheScreen();
  });

  test('marks its messages as read in one request', async () => {
    await renderApp();
    await selectAllMessages();

    await pressButton('Segna come letti');

    await screen.findByRole('heading', { name: 'Messaggi' });
    expect(server.getBodies('POST /messages/bulk-update')).toEqual([
      { ids: [unreadMessage.id, readMessage.id], read: true },
    ]);
  });

  test('deletes its messages after a confirmation', async () => {
    await renderApp();
    await selectAllMessages();

    await pressButton('Elimina');
    await screen.findByText('Elimino 2 messaggi?');
    await pressButton('Elimina');

    expect(await screen.findByText('Ancora nessun messaggio')).toBeOnTheScreen();
  });

  test('is kept when its action fails', async () => {
    server.fail('POST /messages/bulk-update', 500, 'internal_error');
    await renderApp();
    await selectAllMessages();

    await pressButton('Segna come letti');

    await screen.findByRole('alert');
    expect(screen.getByRole('heading', { name: '2 selezionati' })).toBeOnTheScreen();
  });
});
