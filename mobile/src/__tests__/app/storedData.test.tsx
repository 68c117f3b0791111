import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { renderApp } from '../support/renderApp';
import formatVersion1 from './storedDataVersion1.json';

// The JSON file is what released apps have stored. Add a file for a new format; never edit one.
test.each([
  [{ name: 'Tabs', params: { screen: 'Messages' } }, 'La macchina è pronta.'],
  [{ name: 'MessageDetail', params: { messageId: 'message-1' } }, 'macchina'],
  [{ name: 'Tabs', params: { screen: 'Calls' } }, 'Ha riattaccato'],
  [{ name: 'Tabs', params: { screen: 'Greetings' } }, /Ciao, sono Giulia/],
  [{ name: 'GroupDetail', params: { groupId: 'group-1' } }, 'Zia Pina'],
  [{ name: 'BlockList' }, '02 5550 0911'],
  [{ name: 'BlockList', params: { section: 'rules' } }, /\+216/],
] as const)('data of format version 1 opens offline in %j', async (route, expectedText) => {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(formatVersion1)) {
    services.offlineCache.setItem(key, value);
  }

  await renderApp({ services, route, isConnected: false });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
