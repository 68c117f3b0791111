import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { advanceSeconds } from '../support/clock';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

async function requestCode(emailText = 'giulia@example.com') {
  fireEvent.changeText(screen.getByLabelText('La tua e-mail'), emailText);
  await pressButton('Inviami un codice');
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Codice di 6 cifre'), text);
}

beforeEach(() => {
  server.respond('POST /auth/code');
  server.respond('POST /auth/verify', { access_token: 'new-token' });
});

test('the address is trimmed and lower-cased', async () => {
  await renderApp({ isSignedIn: false });

  await requestCode(' Giulia@Example.COM ');

  expect(server.getBodies('POST /auth/code')).toEqual([{ email: 'giulia@example.com' }]);
});

test.each([
  ['', /Scrivi la tua e-mail/],
  ['giulia@example', /Controlla l’e-mail: non è valida/],
  ['giulia rossi@example.com', /Controlla l’e-mail: non è valida/],
  ['giulia@example,com', /Controlla l’e-mail: non è valida/],
])('address %j is refused without a request', async (emailText, expectedError) => {
  await renderApp({ isSignedIn: false });

  await requestCode(emailText);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test.each([
  [429, 'rate_limited', /Troppi tentativi/],
  [503, 'mail_unavailable', /non riesco a inviare l’e-mail/],
  [422, 'validation_failed', /Controlla l’e-mail: non è valida/],
] as const)('status %d with %s is explained on Welcome', async (status, code, expectedError) => {
  server.fail('POST /auth/code', status, code);
  await renderApp({ isSignedIn: false });

  await requestCode();

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('La tua e-mail')).toHaveDisplayValue('giulia@example.com');
});

test.each(['482913', '482 913', 'Codice: 482913'])(
  'code %j signs in without a tap',
  async (text) => {
    await renderApp({ isSignedIn: false });
    await requestCode();

    await enterCode(text);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Messages'));
    expect(server.getBodies('POST /auth/verify')).toEqual([
      { email: 'giulia@example.com', code: '482913' },
    ]);
  },
);

test.each([
  ['invalid_code', /Il codice non è corretto/],
  ['code_expired', /Chiedine uno nuovo/],
] as const)('%s is explained and empties the field', async (code, expectedError) => {
  server.fail('POST /auth/verify', 400, code);
  await renderApp({ isSignedIn: false });
  await requestCode();

  await enterCode('000000');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText('Codice di 6 cifre')).toHaveDisplayValue('');
});

test('a refused code triggers the error haptic', async () => {
  server.fail('POST /auth/verify', 400, 'invalid_code');
  const { haptics } = await renderApp({ isSignedIn: false });
  await requestCode();

  await enterCode('000000');

  await waitFor(() => expect(haptics.triggeredKinds).toEqual(['error']));
});

test('a code can be submitted again after a network error', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  server.isReachable = false;
  await enterCode('482913');
  await screen.findByText(/Senza connessione/);

  server.isReachable = true;
  await pressButton('Accedi');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Messages'));
});

test('a new code cannot be requested during the countdown', async () => {
  await renderApp({ isSignedIn: false });

  await requestCode();

  expect(await screen.findByText(/Nuovo codice tra 0:/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invia un nuovo codice' })).toBeNull();
});

test('a new code can be requested after the countdown', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();
  await screen.findByLabelText('Codice di 6 cifre');

  await advanceSeconds(30);
  await pressButton('Invia un nuovo codice');

  expect(await screen.findByText('Ti ho inviato un nuovo codice.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test.each([
  ['Termini', '/legal/terms'],
  ['Informativa sulla privacy', '/legal/privacy'],
])('the link "%s" opens %s', async (name, path) => {
  const { apiUrl, links } = await renderApp({ isSignedIn: false });

  await userEvent.press(screen.getByRole('link', { name }));

  expect(links.openedUrls).toEqual([`${apiUrl}${path}`]);
});
