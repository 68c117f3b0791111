import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { pressButton } from '../support/interactions';
import { waitUntilCached } from '../support/offlineCache';
import { launchApp, renderApp } from '../support/renderApp';

const renderError = new Error('isTablet failed');

async function launchFailingApp() {
  const services = createFakeServices();
  const isTablet = jest.spyOn(services.device, 'isTablet').mockImplementation(() => {
    throw renderError;
  });
  await launchApp(services);
  return { services, isTablet };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a rendering error is reported', async () => {
  const { services } = await launchFailingApp();

  expect(services.crashReporter.errors).toEqual([renderError]);
});

test('the error screen reloads the app', async () => {
  const { isTablet } = await launchFailingApp();
  isTablet.mockRestore();

  await pressButton('Ricarica l’app');

  expect(await screen.findByRole('button', { name: 'Inviami un codice' })).toBeOnTheScreen();
});

test('reloading recovers from cached data that cannot be rendered', async () => {
  const services = await renderApp();
  await waitUntilCached(services, '"subscription"');
  screen.unmount();
  const cachedQueries = services.offlineCache.getItem(QUERY_CACHE_KEY) ?? '';
  services.offlineCache.setItem(QUERY_CACHE_KEY, cachedQueries.replace('"subscription"', '"x"'));
  await launchApp(services);

  await pressButton('Ricarica l’app');

  expect(await screen.findByRole('heading', { name: 'Messaggi' })).toBeOnTheScreen();
});
