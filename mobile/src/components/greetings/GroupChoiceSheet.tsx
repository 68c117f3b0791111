import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGroups } from '../../hooks/groups';
import { QueryFallback } from '../QueryView';
import { ActionSheet, BottomSheet, getNameTone, ListSkeleton, type SheetAction } from '../ui';
import { KIND_TILES } from './useTargetPresentation';

interface GroupChoiceSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Opens the editor for one of the groups that have no greeting yet. */
export function GroupChoiceSheet(sheetProps: GroupChoiceSheetProps) {
  const { t } = useTranslation('greetings');
  const navigation = useNavigation();
  const groupsQuery = useGroups();
  const title = t('add.group.title');

  if (groupsQuery.data === undefined) {
    return (
      <BottomSheet {...sheetProps} title={title}>
        <QueryFallback query={groupsQuery} skeleton={<ListSkeleton rowCount={2} />} />
      </BottomSheet>
    );
  }

  const groupActions = groupsQuery.data
    .filter((group) => group.greeting_id === null)
    .map<SheetAction>((group) => ({
      label: group.name,
      description: t('row.memberCount', { count: group.member_count }),
      icon: KIND_TILES.group.icon,
      tone: getNameTone(group.name),
      onPress: () =>
        navigation.navigate('GreetingEditor', { kind: 'group', targetGroupId: group.id }),
    }));
  const emptyReason = groupsQuery.data.length === 0 ? 'noGroups' : 'allAssigned';

  return (
    <ActionSheet
      {...sheetProps}
      title={title}
      description={groupActions.length === 0 ? t(`add.group.${emptyReason}`) : undefined}
      actions={[
        ...groupActions,
        {
          label: t('add.group.create'),
          icon: 'plus',
          onPress: () => navigation.navigate('Groups'),
        },
      ]}
    />
  );
}
