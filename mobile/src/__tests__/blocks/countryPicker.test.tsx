import { screen, userEvent } from '@testing-library/react-native';

import { buildBlockedPrefix } from '../support/blocks';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const COUNTRIES = [
  { region: 'CA', name: 'Canada', prefix: '+1' },
  { region: 'PE', name: 'Perù', prefix: '+51' },
  { region: 'US', name: 'Stati Uniti', prefix: '+1' },
];

async function renderCountryPicker() {
  server.respond('GET /countries', { countries: COUNTRIES });
  await renderApp({ route: { name: 'CountryPicker' } });
  await screen.findByText('Canada');
}

test.each(['peru', '51', '+51', '0051'])('searching "%s" finds only Perù', async (query) => {
  await renderCountryPicker();

  await userEvent.paste(screen.getByRole('searchbox'), query);

  expect(screen.getByText('Perù')).toBeOnTheScreen();
  expect(screen.queryByText('Canada')).not.toBeOnTheScreen();
});

test('a country is blocked by its prefix', async () => {
  server.respond('POST /blocked-prefixes', buildBlockedPrefix('+51'));
  await renderCountryPicker();

  await pressButton(/Perù/);
  await pressButton('Blocca il prefisso');

  await screen.findByText('Ho bloccato il prefisso.');
  expect(server.getBodies('POST /blocked-prefixes')).toEqual([{ prefix: '+51' }]);
});

test('the confirmation names the countries that share the prefix', async () => {
  await renderCountryPicker();

  await pressButton(/Stati Uniti/);

  expect(screen.getByText(/blocco anche: Canada\./)).toBeOnTheScreen();
});

test('a blocked country cannot be selected', async () => {
  server.respond('GET /blocked-prefixes', buildPage([buildBlockedPrefix('+51')]));

  await renderCountryPicker();

  expect(await screen.findByText('Prefisso già bloccato')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Perù/ })).not.toBeOnTheScreen();
});
