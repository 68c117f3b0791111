import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { buildCall, WITHHELD_CALLER } from '../support/messages';
import { getCurrentRoute, setConnected } from '../support/renderApp';
import { renderCallsTab } from './renderCallsTab';

const MESSAGE = { id: 'message-id', duration_s: 24, transcript: 'A domani.', read: true };

test('a call without a message can be called back', async () => {
  const { links } = await renderCallsTab([buildCall()]);

  await pressButton('Ha riattaccato');
  await pressButton('Richiama');

  await waitFor(() => expect(links.openedUrls).toEqual(['tel:+393335550123']));
});

test('a withheld call offers screening and no call back', async () => {
  await renderCallsTab([buildCall(WITHHELD_CALLER)]);

  await pressButton('Ha riattaccato');

  expect(screen.getByRole('button', { name: 'Gestisci i numeri privati' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Richiama' })).not.toBeOnTheScreen();
});

test('the action of a withheld call opens the screening rules', async () => {
  await renderCallsTab([buildCall(WITHHELD_CALLER)]);
  await pressButton('Ha riattaccato');

  await pressButton('Gestisci i numeri privati');

  expect(await screen.findByRole('switch', { name: /privat/ })).toBeOnTheScreen();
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
    await pressButton('Ha riattaccato');
    await setConnected(services, isConnected);

    await pressButton('Cronologia');

    expect(await screen.findByText('A domani.')).toBeOnTheScreen();
    expect(screen.getByText('Ha riattaccato')).toBeOnTheScreen();
    expect(screen.queryByText(/Solo avviso/)).not.toBeOnTheScreen();
  },
);

test('a call with a message opens that message', async () => {
  await renderCallsTab([buildCall({ outcome: 'message', message: MESSAGE })]);

  await pressButton(/Ha lasciato/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'MessageDetail',
    params: { messageId: MESSAGE.id },
  });
});

test('a caller can be blocked from a call', async () => {
  server.respond('POST /blocks');
  await renderCallsTab([buildCall({ caller_number: '+390255500911' })]);
  await pressButton('Ha riattaccato');

  await pressButton('Blocca');
  await pressButton('Blocca il numero');

  await screen.findByText('Ho bloccato il numero.');
  expect(server.getBodies('POST /blocks')).toMatchObject([{ number_e164: '+390255500911' }]);
});

test('a call leads to the choice of a group', async () => {
  await renderCallsTab([buildCall()]);
  await pressButton('Ha riattaccato');

  await pressButton('Aggiungi a un gruppo');

  expect(await screen.findByRole('heading', { name: 'Aggiungi a un gruppo' })).toBeOnTheScreen();
});

test.each([
  ['a short caller id', buildCall({ caller_number: '190' }), buildMe()],
  ['an expired account', buildCall(), buildMe({ subscription: { status: 'expired' } })],
])('%s has call back but no block action', async (_description, call, me) => {
  await renderCallsTab([call], me);

  await pressButton('Ha riattaccato');

  expect(screen.getByRole('button', { name: 'Richiama' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Blocca' })).not.toBeOnTheScreen();
});
