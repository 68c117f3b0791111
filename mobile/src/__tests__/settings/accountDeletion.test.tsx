import { screen, waitFor } from '@testing-library/react-native';

import { NEW_ACCOUNT } from '../support/accounts';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';
import { renderSettingsTab } from './renderSettingsTab';

async function openSummary() {
  await renderApp({ route: { name: 'DeleteAccount' } });
  await pressButton('L’ho già composto');
}

async function confirmDeletion() {
  await pressButton('Elimina il mio account');
  await pressButton('Elimina definitivamente');
}

beforeEach(() => server.respond('DELETE /me'));

test('account deletion shows the deactivation code before the final confirmation', async () => {
  const { links } = await renderSettingsTab();

  await pressButton('Elimina account');
  await pressButton('Apri il tastierino');

  expect(screen.getByText('##004#')).toBeOnTheScreen();
  expect(links.openedUrls).toEqual(['tel:%23%23004%23']);
  expect(screen.queryByRole('button', { name: /Elimina/ })).not.toBeOnTheScreen();
});

test('the summary warns that store billing continues', async () => {
  await openSummary();

  expect(screen.getByText(/gli addebiti continuano/)).toBeOnTheScreen();
});

test('the request carries the user’s confirmation that forwarding is off', async () => {
  await openSummary();

  await confirmDeletion();

  expect(server.getRequests('DELETE /me')).toMatchObject([
    { query: { forwarding_deactivated: true } },
  ]);
});

test('a deleted account returns to Welcome', async () => {
  await openSummary();

  await confirmDeletion();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Welcome'));
});

test('a failed deletion is reported and keeps the session', async () => {
  server.fail('DELETE /me', 500, 'internal_error');
  await openSummary();

  await confirmDeletion();

  expect(await screen.findByText(/Qualcosa è andato storto/)).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('DeleteAccount');
});

test('an account without a service number is deleted from the wizard without a code', async () => {
  await renderApp({ me: NEW_ACCOUNT });

  await pressButton('Il tuo account');
  await pressButton('Elimina account');
  await confirmDeletion();

  expect(await screen.findByText('Ho eliminato il tuo account.')).toBeOnTheScreen();
});
