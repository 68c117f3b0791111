import { MAX_MEMBER_LABEL_LENGTH, type GroupMember, type NewGroupMember } from '../api/groups';
import type { Schemas } from '../api/types';

/** Truncates `contactName`, because one label over the limit would fail the whole request. */
export function createContactMember(number: string, contactName: string | null): NewGroupMember {
  const label = contactName && [...contactName].slice(0, MAX_MEMBER_LABEL_LENGTH).join('');
  return { number_e164: number, label };
}

export function hasSeveralGroupGreetings(member: GroupMember): boolean {
  return member.greetings.filter(({ kind }) => kind === 'group').length > 1;
}

/** Returns the greeting that plays for `member`, unless it only matches that of its own group. */
export function findPrevailingGreeting(member: GroupMember): Schemas['GreetingRule'] | undefined {
  const hasOtherGreeting = member.greetings.some(
    (greeting) => greeting.target_group_id !== member.group_id,
  );
  return hasOtherGreeting ? member.greetings[0] : undefined;
}
