import type { Call } from '../../api/calls';
import type { Me } from '../../api/me';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

export function renderCallsTab(calls: Call[], me?: Me) {
  server.handle('GET /calls', ({ query }) =>
    buildPage(
      calls
        .filter((call) => !query.outcome || call.outcome === query.outcome)
        .filter((call) => !query.number || call.caller_number === query.number),
    ),
  );
  return renderApp({ me, route: { name: 'Tabs', params: { screen: 'Calls' } } });
}
