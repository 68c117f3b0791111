import type { Group, GroupMember } from '../../api/groups';
import { buildPage } from '../support/builders';
import { server } from '../support/fakeServer';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

type GroupOptions = Parameters<typeof renderApp>[0] & {
  members?: GroupMember[];
  otherGroups?: Group[];
};

/** Opens `group` from the group list. */
export async function renderGroup(
  group: Group,
  { members = [], otherGroups = [], ...renderOptions }: GroupOptions = {},
) {
  server.respond('GET /groups', buildPage([group, ...otherGroups]));
  server.respond(`GET /groups/${group.id}/members`, buildPage(members));
  const services = await renderApp({ ...renderOptions, route: { name: 'Groups' } });
  await pressButton(new RegExp(group.name));
  return services;
}
