import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { NEW_ACCOUNT, serveAccountUpdate, UNSUBSCRIBED_ACCOUNT } from '../support/accounts';
import { buildMe } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, renderApp, setConnected } from '../support/renderApp';

async function fillLine(numberText: string, networkName = 'TIM') {
  fireEvent.changeText(await screen.findByLabelText('Numero di cellulare'), numberText);
  await userEvent.press(screen.getByRole('radio', { name: networkName }));
}

describe('in the wizard', () => {
  beforeEach(() => serveAccountUpdate('PUT /me/line', UNSUBSCRIBED_ACCOUNT));

  test.each([
    ['333 555 0123', '+393335550123'],
    ['0039 333-555-0123', '+393335550123'],
    ['+39 (333) 5550123', '+393335550123'],
    ['333\u00a0555\u00a00123', '+393335550123'],
    ['\u202a+39 333 555 0123\u202c', '+393335550123'],
    ['3935550123', '+393935550123'],
  ])('the typed number %j is saved as %s', async (numberText, expectedNumber) => {
    await renderApp({ me: NEW_ACCOUNT });

    await fillLine(numberText);
    await pressButton('Continua');

    expect(server.getBodies('PUT /me/line')).toEqual([
      { phone_e164: expectedNumber, network: 'tim' },
    ]);
  });

  test('an empty form names both missing values', async () => {
    await renderApp({ me: NEW_ACCOUNT });

    await pressButton('Continua');

    expect(screen.getByText('Scrivi il tuo numero di cellulare.')).toBeOnTheScreen();
    expect(screen.getByText('Scegli il tuo operatore.')).toBeOnTheScreen();
  });

  test('an invalid number is refused without a request', async () => {
    await renderApp({ me: NEW_ACCOUNT });

    await fillLine('333 55');
    await pressButton('Continua');

    expect(screen.getByText(/Questo numero non è valido/)).toBeOnTheScreen();
    expect(server.getRequests('PUT /me/line')).toEqual([]);
  });

  test('a number that the server refuses is explained', async () => {
    server.fail('PUT /me/line', 422, 'not_a_mobile_number');
    await renderApp({ me: NEW_ACCOUNT });

    await fillLine('02 5550 0911');
    await pressButton('Continua');

    expect(await screen.findByText(/Mi serve un numero di cellulare/)).toBeOnTheScreen();
  });

  test('an offline save is refused and keeps the typed number', async () => {
    const services = await renderApp({ me: NEW_ACCOUNT });
    await fillLine('333 555 0123');
    await setConnected(services, false);

    await pressButton('Continua');

    expect(await screen.findByText(/Senza connessione/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Numero di cellulare')).toHaveDisplayValue('333 555 0123');
  });

  test.each([
    ['Iliad', 1],
    ['TIM', 0],
  ])('choosing %s shows %i delay notices', async (networkName, expectedCount) => {
    await renderApp({ me: { ...NEW_ACCOUNT, delayed_network: 'iliad' } });

    await fillLine('', networkName);

    expect(screen.queryAllByText(/10 o più secondi di ritardo/)).toHaveLength(expectedCount);
  });

  test('the step says that the carrier may charge for forwarding', async () => {
    await renderApp({ me: NEW_ACCOUNT });

    expect(await screen.findByText(/operatore potrebbe addebitarti/)).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  beforeEach(() => renderApp({ route: { name: 'EditLine' } }));

  test('a saved change leads to the forwarding codes', async () => {
    serveAccountUpdate(
      'PUT /me/line',
      buildMe({ network: 'vodafone', forwarding_verified: false }),
    );

    await fillLine('333 555 0100', 'Vodafone');
    await pressButton('Salva e continua');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ForwardingCodes'));
  });

  test('another spelling of the saved number is not a change', async () => {
    await fillLine('+39 3335550100');

    expect(screen.getByRole('button', { name: 'Salva e continua' })).toBeDisabled();
  });

  test('leaving with an unsaved change asks for confirmation', async () => {
    await fillLine('347 555 0111');

    await pressButton('Indietro');

    expect(screen.getByText('Vuoi uscire senza salvare?')).toBeOnTheScreen();
  });
});
