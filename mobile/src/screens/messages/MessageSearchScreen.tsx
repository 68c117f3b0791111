import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_QUERY_LENGTH } from '../../api/messages';
import { SearchResults } from '../../components/messages/SearchResults';
import { EmptyState, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

const SEARCH_DELAY_MS = 250;

export function MessageSearchScreen({ navigation }: ScreenProps<'MessageSearch'>) {
  const { t } = useTranslation('messages');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const hasQuery = query !== '';

  return (
    <Screen
      scrollable={!hasQuery}
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SearchField
            label={t('search.label')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            autoFocus
          />
        </ScreenHeader>
      }
    >
      {hasQuery ? (
        <SearchResults query={query} />
      ) : (
        <EmptyState
          icon="text-search"
          title={t('search.promptTitle')}
          description={t('search.promptDescription')}
        />
      )}
    </Screen>
  );
}
