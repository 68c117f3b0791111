import { screen } from '@testing-library/react-native';

import { buildBlockEntry } from '../support/blocks';
import { buildPage } from '../support/builders';
import { pressMessageAction } from '../support/callerActions';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';

const UNKNOWN_NUMBER = '+390255500911';
const CONTACT_NUMBER = '+393335550123';

test.each([
  ['an unknown number', 'spam', UNKNOWN_NUMBER],
  ['a contact', 'other', CONTACT_NUMBER],
])('the default reason for %s is %s', async (_caller, expectedReason, number) => {
  server.respond('POST /blocks', buildBlockEntry());
  await pressMessageAction(number, 'Blocca');

  await pressButton('Blocca il numero');

  await screen.findByText('Ho bloccato il numero.');
  expect(server.getBodies('POST /blocks')).toEqual([
    { number_e164: number, reason: expectedReason },
  ]);
});

test('the sheet says that the phone still rings', async () => {
  await pressMessageAction(UNKNOWN_NUMBER, 'Blocca');

  expect(screen.getByText(/Il tuo telefono squilla comunque/)).toBeOnTheScreen();
});

test('a failed block keeps the sheet open', async () => {
  server.fail('POST /blocks', 409, 'limit_exceeded');
  await pressMessageAction(UNKNOWN_NUMBER, 'Blocca');

  await pressButton('Blocca il numero');

  expect(await screen.findByText(/L’elenco è pieno/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Blocca il numero', disabled: false }),
  ).toBeOnTheScreen();
});

test('a number that is already blocked is unblocked instead', async () => {
  server.respond('GET /blocks', buildPage([buildBlockEntry()]));
  server.respond('DELETE /blocks/block-1');
  await pressMessageAction(UNKNOWN_NUMBER, 'Sblocca');

  await pressButton('Sblocca il numero');

  expect(await screen.findByText('Ho sbloccato il numero.')).toBeOnTheScreen();
});
