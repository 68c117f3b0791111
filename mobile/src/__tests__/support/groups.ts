import type { Group, GroupMember } from '../../api/groups';

let lastIndex = 0;

/** Builds a group with a unique id and no greeting. */
export function buildGroup(overrides: Partial<Group> = {}): Group {
  lastIndex += 1;
  return {
    id: `group-${lastIndex}`,
    name: 'Famiglia',
    member_count: 2,
    greeting_id: null,
    created_at: '2026-12-01T09:00:00Z',
    ...overrides,
  };
}

/** Builds a member of `group` whose number is not in the fake address book. */
export function buildMember(group: Group, overrides: Partial<GroupMember> = {}): GroupMember {
  lastIndex += 1;
  return {
    id: `member-${lastIndex}`,
    group_id: group.id,
    number_e164: '+390655500177',
    label: null,
    greetings: [],
    ...overrides,
  };
}
