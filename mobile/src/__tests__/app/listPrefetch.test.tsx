import { screen, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { buildBlockedPrefix, buildBlockEntry } from '../support/blocks';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { buildGreeting, serveGreetings } from '../support/greetings';
import { buildGroup, buildMember } from '../support/groups';
import { waitUntilCached } from '../support/offlineCache';
import { emitChanged, navigateTo, renderApp, restartApp, setConnected } from '../support/renderApp';

const group = buildGroup({ name: 'Famiglia', member_count: 1 });
const member = buildMember(group, { label: 'Zia Pina' });

async function renderWithCachedLists() {
  const services = await renderApp();
  await waitUntilCached(services, 'Zia Pina');
  return services;
}

beforeEach(() => {
  serveGreetings([buildGreeting({ tts_text: 'Ciao, sono Giulia.' })]);
  server.respond('GET /groups', buildPage([group]));
  server.respond('GET /groups/:id/members', buildPage([member]));
  server.respond('GET /blocks', buildPage([buildBlockEntry({ number_e164: '+390255500911' })]));
  server.respond('GET /blocked-prefixes', buildPage([buildBlockedPrefix('+216')]));
  server.respond('GET /countries', { countries: [{ region: 'PE', name: 'Perù', prefix: '+51' }] });
});

test.each([
  ['greetings', { name: 'Tabs', params: { screen: 'Greetings' } }, /Ciao, sono Giulia/],
  ['groups', { name: 'Groups' }, 'Famiglia'],
  ['members', { name: 'GroupDetail', params: { groupId: group.id } }, 'Zia Pina'],
  ['blocked numbers', { name: 'BlockList' }, '02 5550 0911'],
  ['prefixes', { name: 'BlockList', params: { section: 'rules' } }, /\+216/],
  ['countries', { name: 'CountryPicker' }, 'Perù'],
] as const)(
  '%s that were never opened are listed after an offline restart',
  async (_listName, route, expectedText) => {
    const services = await renderWithCachedLists();
    await setConnected(services, false);
    await restartApp(services);

    await navigateTo(route);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a member added on another phone is cached', async () => {
  const services = await renderWithCachedLists();
  server.respond('GET /groups', buildPage([{ ...group, member_count: 2 }]));
  server.respond(
    'GET /groups/:id/members',
    buildPage([buildMember(group, { label: 'Zio Gino' }), member]),
  );

  await emitChanged('groups');

  await waitFor(() => expect(services.offlineCache.getItem(QUERY_CACHE_KEY)).toContain('Zio Gino'));
});

test('cached members are not requested again while their count is unchanged', async () => {
  const services = await renderWithCachedLists();
  const requestCount = server.getRequests('GET /groups/:id/members').length;
  server.respond('GET /groups', buildPage([{ ...group, name: 'Parenti' }]));

  await emitChanged('groups');
  await waitUntilCached(services, 'Parenti');

  expect(server.getRequests('GET /groups/:id/members')).toHaveLength(requestCount);
});
