import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../../hooks/me';
import type { MessageFilter } from '../../hooks/messageCache';
import { createThemedStyles } from '../../theme';
import { FilterChipGroup, TextLink } from '../ui';

interface MessageFiltersProps {
  filter: MessageFilter;
  onChange: (filter: MessageFilter) => void;
  onStartSelection?: () => void;
}

export function MessageFilters({ filter, onChange, onStartSelection }: MessageFiltersProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const unreadCount = useMe().unread_message_count;

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <FilterChipGroup
          label={t('filters.label')}
          options={[
            { value: 'all', label: t('filters.all') },
            { value: 'unread', label: t('filters.unread', { count: unreadCount }) },
          ]}
          value={filter}
          onChange={onChange}
        />
      </View>
      {onStartSelection && (
        <TextLink role="button" label={t('selection.start')} onPress={onStartSelection} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter + spacing.sm },
  chips: { flex: 1 },
}));
