import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddressBook } from '../../hooks/contacts';
import { usePermission } from '../../hooks/usePermission';
import { HeaderWithControl } from '../HeaderWithControl';
import { EmptyState, ErrorState, ListSkeleton, Screen, ScreenHeader, SearchField } from '../ui';
import { ContactList } from './ContactList';
import type { ContactSelection } from './contactSelection';

/** The state of an address book without contacts to list. It does not depend on the network. */
function AddressBookFallback() {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation();
  const { status, openSettings } = usePermission('contacts');
  const query = useAddressBook();

  if (status !== undefined && status !== 'granted') {
    return (
      <EmptyState
        icon="account-off-outline"
        tone="warning"
        title={t('permission.title')}
        description={t('permission.manualOnly')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('error.title')}
        description={t('error.description')}
        onRetry={query.refetch}
      />
    );
  }
  if (query.isPending) {
    return <ListSkeleton rowCount={7} />;
  }
  return (
    <EmptyState
      icon="account-box-outline"
      title={t('empty.title')}
      description={t('empty.description')}
      action={{ label: t('empty.action'), onPress: navigation.goBack }}
    />
  );
}

interface ContactPickerProps {
  title: string;
  selection: ContactSelection;
  footer?: ReactNode;
}

/** A whole screen that lists and searches the address book. */
export function ContactPicker({ title, selection, footer }: ContactPickerProps) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const contacts = useAddressBook().data?.contacts;
  const [searchText, setSearchText] = useState('');

  if (!contacts?.length) {
    return (
      <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
        <AddressBookFallback />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      header={
        <HeaderWithControl title={title}>
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        </HeaderWithControl>
      }
      footer={footer}
    >
      <ContactList
        contacts={contacts}
        searchText={searchText}
        selection={selection}
        onClearSearch={() => setSearchText('')}
      />
    </Screen>
  );
}
