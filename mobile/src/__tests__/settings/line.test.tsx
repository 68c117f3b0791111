import { screen } from '@testing-library/react-native';

import { EXPIRED_ACCOUNT, serveAccountUpdate } from '../support/accounts';
import { buildMe } from '../support/builders';
import { START_TIME } from '../support/clock';
import { pressButton } from '../support/interactions';
import { getCurrentRoute, setConnected } from '../support/renderApp';
import { renderSettingsTab } from './renderSettingsTab';

test.each([
  ['Attiva', buildMe()],
  ['Da verificare', buildMe({ forwarding_verified: false })],
  ['Sospesa', EXPIRED_ACCOUNT],
])('the line status is "%s"', async (expectedStatus, me) => {
  await renderSettingsTab({ me });

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('the line row shows the time of the last forwarded call', async () => {
  const me = buildMe({ last_forwarded_call_at: START_TIME.subtract(5, 'minute').toISOString() });

  await renderSettingsTab({ me });

  expect(screen.getByText('Ultima chiamata inoltrata: 5 min fa')).toBeOnTheScreen();
});

test.each([
  [/Chiamata di prova/, 'ForwardingTest'],
  [/Codici di inoltro/, 'ForwardingCodes'],
  [/Numero e operatore/, 'EditLine'],
])('the line’s row %s opens the route %s', async (rowName, expectedRouteName) => {
  await renderSettingsTab();

  await pressButton(/333 555 0100 · TIM/);
  await pressButton(rowName);

  expect(getCurrentRoute()?.name).toBe(expectedRouteName);
});

test('the roaming notice says that the service is not guaranteed', async () => {
  await renderSettingsTab();

  await pressButton('Quando sei all’estero');

  expect(screen.getByText('In roaming il servizio non è garantito')).toBeOnTheScreen();
});

describe('forwarding deactivation', () => {
  test('the screen advises doing it before removing the app', async () => {
    await renderSettingsTab();

    await pressButton('Disattiva inoltro');

    expect(screen.getByText('Disattivalo prima di rimuovere l’app')).toBeOnTheScreen();
  });

  test('the dialler opens with ##004#, even offline and with an expired plan', async () => {
    const services = await renderSettingsTab({ me: EXPIRED_ACCOUNT });
    await setConnected(services, false);

    await pressButton('Disattiva inoltro');
    await pressButton('Apri il tastierino');

    expect(services.links.openedUrls).toEqual(['tel:%23%23004%23']);
  });

  test('an offline confirmation says that the code still applies', async () => {
    await setConnected(await renderSettingsTab(), false);

    await pressButton('Disattiva inoltro');
    await pressButton('L’ho già composto');

    expect(await screen.findByText(/Il codice vale comunque/)).toBeOnTheScreen();
  });

  test('the line is unverified after the user confirms', async () => {
    serveAccountUpdate('DELETE /me/forwarding', buildMe({ forwarding_verified: false }));
    await renderSettingsTab();

    await pressButton('Disattiva inoltro');
    await pressButton('L’ho già composto');

    expect(await screen.findByText('Da verificare')).toBeOnTheScreen();
  });
});
