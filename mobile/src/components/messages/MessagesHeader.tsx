import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MessageSelection } from '../../hooks/useMessageSelection';
import { IconButton, ScreenHeader } from '../ui';

export function MessagesHeader({ selection }: { selection: MessageSelection }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const { isActive, isAllSelected, selectedMessages } = selection;

  if (!isActive) {
    return (
      <ScreenHeader
        title={t('title')}
        actions={
          <IconButton
            icon="magnify"
            label={t('search.label')}
            onPress={() => navigation.navigate('MessageSearch')}
          />
        }
      />
    );
  }
  return (
    <ScreenHeader
      title={t('selection.title', { count: selectedMessages.length })}
      onClose={selection.endSelection}
      actions={
        <IconButton
          icon="check-all"
          variant={isAllSelected ? 'primary' : 'surface'}
          label={t(isAllSelected ? 'selection.deselectAll' : 'selection.selectAll')}
          onPress={isAllSelected ? selection.selectNone : selection.selectAll}
        />
      }
    />
  );
}
