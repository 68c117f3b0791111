import { useTranslation } from 'react-i18next';

import type { GroupMember } from '../../api/groups';
import { useGroups } from '../../hooks/groups';
import { useRights } from '../../hooks/me';
import { useNumberCaller } from '../../hooks/useNumberCaller';
import { findPrevailingGreeting } from '../../utils/groupMembers';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { RemoveButton } from '../RemoveButton';
import { Avatar, ListItem } from '../ui';

/** Names the greeting that `member` hears, when that of its group is not the only candidate. */
function useGreetingNotice(member: GroupMember): string | undefined {
  const { t } = useTranslation('groups', { keyPrefix: 'member' });
  const { isPremium } = useRights();
  const { data: groups } = useGroups();
  const greeting = findPrevailingGreeting(member);

  if (!isPremium || greeting === undefined) {
    return undefined;
  }
  if (greeting.kind === 'caller') {
    return t('callerGreeting');
  }
  const group = groups?.find(({ id }) => id === greeting.target_group_id);
  return group && t('groupGreeting', { groupName: group.name });
}

interface MemberRowProps {
  member: GroupMember;
  onRemove: () => void;
}

export function MemberRow({ member, onRemove }: MemberRowProps) {
  const { t } = useTranslation('groups');
  const { name, displayName } = useNumberCaller(member.number_e164, member.label);
  const greetingNotice = useGreetingNotice(member);
  const subtitleLines = [name && formatPhoneNumber(member.number_e164), greetingNotice];

  return (
    <ListItem
      title={displayName}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      leading={<Avatar name={name} />}
      action={
        <RemoveButton label={t('removeMember.action', { name: displayName })} onPress={onRemove} />
      }
    />
  );
}
