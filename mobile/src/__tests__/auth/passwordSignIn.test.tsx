import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp, restartApp } from '../support/renderApp';

async function openPasswordScreen() {
  const services = await renderApp({ isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('La tua e-mail'), 'Giulia@example.com');
  await pressButton('Accedi con la password');
  return services;
}

async function submitPassword(password: string) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Accedi');
}

beforeEach(() => server.respond('POST /auth/password', { access_token: 'new-token' }));

test('the address from Welcome is sent with the unmodified password', async () => {
  await openPasswordScreen();

  await submitPassword(' Caffè lungo ');

  expect(server.getBodies('POST /auth/password')).toEqual([
    { email: 'giulia@example.com', password: ' Caffè lungo ' },
  ]);
});

test('the session survives a restart', async () => {
  const services = await openPasswordScreen();
  await submitPassword('correct-password');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Messages'));

  await restartApp(services);

  expect(getCurrentRoute()?.name).toBe('Messages');
});

test('refused credentials are explained and stay in the form', async () => {
  server.fail('POST /auth/password', 400, 'invalid_credentials');
  await openPasswordScreen();

  await submitPassword('wrong-password');

  expect(await screen.findByText(/E-mail o password non corrette/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
});

test('an empty password is refused without a request', async () => {
  await openPasswordScreen();

  await submitPassword('');

  expect(screen.getByText('Scrivi la tua password.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/password')).toEqual([]);
});

test('the password is hidden until the user reveals it', async () => {
  await openPasswordScreen();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Mostra la password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a forgotten password leads to sign-in by code', async () => {
  server.respond('POST /auth/code');
  await openPasswordScreen();

  await pressButton('Accedi con un codice');

  expect(await screen.findByLabelText('Codice di 6 cifre')).toBeOnTheScreen();
});
