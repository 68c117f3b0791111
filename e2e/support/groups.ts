import { expect, type Page } from '@playwright/test';

import type { Schemas } from '../../mobile/src/api/types';
import type { Account, DevServer } from './DevServer';
import type { PreviewApp } from './PreviewApp';
import { openSettings } from './settings';

/** Opens the group list and presses each of `buttonNames` in turn. */
export async function openGroups(
  fixtures: { app: PreviewApp; page: Page },
  ...buttonNames: string[]
): Promise<void> {
  await openSettings(fixtures, 'Contatti e gruppi', ...buttonNames);
}

export async function openMemberPicker(
  fixtures: { app: PreviewApp; page: Page },
  groupName: string,
): Promise<void> {
  await openGroups(fixtures, groupName, 'Aggiungi numeri', 'Scegli dai contatti');
  await expect(fixtures.page.getByRole('heading', { name: 'Scegli i contatti' })).toBeVisible();
}

/** Returns the id of the new group. */
export async function createGroupWithGreeting(
  server: DevServer,
  account: Account,
  { name, members }: Schemas['GroupName'] & Schemas['NewGroupMembers'],
): Promise<string> {
  const group = await server.sendRequest('POST', '/groups', { account, data: { name } });
  await server.sendRequest('POST', `/groups/${group.id}/members`, { account, data: { members } });
  const greeting = await server.sendRequest('POST', '/greetings', {
    account,
    data: { kind: 'group', target_group_id: group.id },
  });
  await server.sendRequest('PUT', `/greetings/${greeting.id}/text`, {
    account,
    data: { tts_text: 'Ciao, ti richiamo presto.', language: 'it' },
  });
  return group.id;
}
