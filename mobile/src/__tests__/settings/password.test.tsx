import { fireEvent, screen } from '@testing-library/react-native';

import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PASSWORD = ' Caffè lungo ';

async function submitPassword(password = PASSWORD) {
  const services = await renderApp({ route: { name: 'Password' } });
  fireEvent.changeText(screen.getByLabelText('Nuova password'), password);
  await pressButton('Inviami un codice');
  return services;
}

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Codice di 6 cifre'), code);
  await pressButton('Salva la password');
}

beforeEach(() => {
  server.respond('POST /auth/code');
  server.respond('PUT /me/password', { access_token: 'new-token' });
});

test('the code is sent to the account’s address', async () => {
  await submitPassword();

  expect(server.getBodies('POST /auth/code')).toEqual([{ email: 'giulia@example.com' }]);
});

test('the unmodified password is saved with the code', async () => {
  await submitPassword();

  await submitCode('482913');

  expect(server.getBodies('PUT /me/password')).toEqual([{ code: '482913', password: PASSWORD }]);
});

test('the app continues with the session that the server issues', async () => {
  const { tokenStorage } = await submitPassword();

  await submitCode('482913');

  expect(await screen.findByText('Ho salvato la nuova password.')).toBeOnTheScreen();
  expect(await tokenStorage.loadToken()).toBe('new-token');
});

test.each([
  [7, /almeno 8 caratteri/],
  [129, /al massimo 128 caratteri/],
])('a password of %i characters is refused before a code is sent', async (length, expectedText) => {
  await submitPassword('x'.repeat(length));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('a wrong code is explained', async () => {
  server.fail('PUT /me/password', 400, 'invalid_code');
  await submitPassword();

  await submitCode('000000');

  expect(await screen.findByText(/Il codice non è corretto/)).toBeOnTheScreen();
});

test('leaving before the password is saved asks for confirmation', async () => {
  await submitPassword();

  await pressButton('Chiudi');

  expect(screen.getByText('Vuoi uscire senza salvare?')).toBeOnTheScreen();
});
