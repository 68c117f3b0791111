import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCall, WITHHELD_CALLER } from '../support/messages';
import { setConnected } from '../support/renderApp';
import { renderCallsTab } from './renderCallsTab';

const MESSAGE = { id: 'message-id', duration_s: 24, transcript: 'A domani.', read: true };

async function pressButtons(...names: string[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

test('a call without a message can be called back', async () => {
  const { links } = await renderCallsTab([buildCall()]);

  await pressButtons('Ha riattaccato', 'Richiama');

  await waitFor(() => expect(links.openedUrls).toEqual(['tel:+393335550123']));
});

test('a withheld call offers screening and no call back', async () => {
  await renderCallsTab([buildCall(WITHHELD_CALLER)]);

  await pressButtons('Ha riattaccato');

  expect(screen.getByRole('button', { name: 'Gestisci i numeri privati' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Richiama' })).not.toBeOnTheScreen();
});

test.each([
  ['online', true],
  ['offline', false],
])(
  'the history lists the calls and messages of one caller while %s',
  async (_description, isConnected) => {
    const services = await renderCallsTab([
      buildCall(),
      buildCall({ outcome: 'message', message: MESSAGE }),
      buildCall({ outcome: 'alert_only', caller_number: '+393475550111' }),
    ]);
    await pressButtons('Ha riattaccato');
    await setConnected(services, isConnected);

    await pressButtons('Cronologia');

    expect(await screen.findByText('A domani.')).toBeOnTheScreen();
    expect(screen.getByText('Ha riattaccato')).toBeOnTheScreen();
    expect(screen.queryByText(/Solo avviso/)).not.toBeOnTheScreen();
  },
);
