import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';

const renderError = new Error('isTablet failed');

async function launchFailingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const isTablet = jest.spyOn(services.device, 'isTablet').mockImplementation(() => {
    throw renderError;
  });
  await launchApp(services);
  return { services, isTablet };
}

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
