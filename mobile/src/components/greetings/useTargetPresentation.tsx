import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GreetingTarget } from '../../api/greetings';
import { useContactNameLookup } from '../../hooks/contacts';
import { useGroups } from '../../hooks/groups';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { GroupTile } from '../groups/GroupTile';
import { Avatar, IconTile } from '../ui';

export const KIND_TILES = {
  default: { icon: 'account-voice', tone: 'primary' },
  private: { icon: 'incognito', tone: 'warning' },
  foreign: { icon: 'earth', tone: 'info' },
  group: { icon: 'account-multiple-outline', tone: 'success' },
  caller: { icon: 'account-outline', tone: 'info' },
} as const;

interface TargetPresentation {
  title: string;
  editorTitle: string;
  tile: ReactElement;
  /** A group's size, or which of a contact's numbers the greeting is for. */
  detail?: string;
}

export function useTargetPresentation(target: GreetingTarget): TargetPresentation {
  const { t } = useTranslation(['greetings', 'groups']);
  const findContactName = useContactNameLookup();
  const group = useGroups().data?.find(({ id }) => id === target.targetGroupId);

  if (group) {
    return {
      title: group.name,
      editorTitle: t('editor.title', { name: group.name }),
      tile: <GroupTile group={group} />,
      detail: t('groups:memberCount', { count: group.member_count }),
    };
  }
  if (target.targetNumber) {
    const contactName = findContactName(target.targetNumber);
    const number = formatPhoneNumber(target.targetNumber);
    const name = contactName ?? number;
    return {
      title: name,
      editorTitle: t('editor.title', { name }),
      tile: <Avatar name={contactName} />,
      detail: contactName && number,
    };
  }
  return {
    title: t(`kinds.${target.kind}.title`),
    editorTitle: t(`kinds.${target.kind}.editorTitle`),
    tile: <IconTile {...KIND_TILES[target.kind]} />,
  };
}
