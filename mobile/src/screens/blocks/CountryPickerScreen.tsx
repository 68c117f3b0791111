import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Country } from '../../api/blockedPrefixes';
import { HeaderWithControl } from '../../components/HeaderWithControl';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback } from '../../components/QueryView';
import { RowList } from '../../components/RowList';
import { BlockCountrySheet } from '../../components/screening/BlockCountrySheet';
import {
  Badge,
  EmptyState,
  ListItem,
  ListSkeleton,
  Screen,
  SearchField,
} from '../../components/ui';
import { useBlockedPrefixes, useCountries } from '../../hooks/blockedPrefixes';
import { useSearchListRef } from '../../hooks/useSearchListRef';
import type { ScreenProps } from '../../navigation/types';
import { searchCountries } from '../../utils/phonePrefix';

export function CountryPickerScreen({ navigation }: ScreenProps<'CountryPicker'>) {
  const { t } = useTranslation('screening', { keyPrefix: 'countries' });
  const query = useCountries();
  const { data: blockedPrefixes = [] } = useBlockedPrefixes();
  const [searchText, setSearchText] = useState('');
  const [selectedCountry, setSelectedCountry] = useState<Country | null>(null);
  const listRef = useSearchListRef<Country>(searchText);

  function renderCountry(country: Country) {
    const isBlocked = blockedPrefixes.some(({ prefix }) => prefix === country.prefix);
    return (
      <ListItem
        title={country.name}
        subtitle={isBlocked ? t('alreadyBlocked') : undefined}
        trailing={<Badge label={country.prefix} tone={isBlocked ? 'danger' : 'primary'} />}
        onPress={isBlocked ? undefined : () => setSelectedCountry(country)}
      />
    );
  }

  const noMatchState = (
    <EmptyState
      icon="earth"
      tone="info"
      title={t('noMatchTitle')}
      description={t('noMatchDescription')}
      action={{ label: t('noMatchAction'), onPress: () => setSearchText('') }}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <HeaderWithControl title={t('title')}>
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        </HeaderWithControl>
      }
    >
      <RowList
        ref={listRef}
        data={searchCountries(query.data ?? [], searchText)}
        keyExtractor={(country) => country.region}
        renderRow={renderCountry}
        header={<OfflineBanner />}
        ListEmptyComponent={
          query.data ? (
            noMatchState
          ) : (
            <QueryFallback query={query} skeleton={<ListSkeleton rowCount={7} />} />
          )
        }
      />
      {selectedCountry && (
        <BlockCountrySheet
          country={selectedCountry}
          onBlocked={navigation.goBack}
          onClose={() => setSelectedCountry(null)}
        />
      )}
    </Screen>
  );
}
