import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchListRef } from '../../hooks/useSearchListRef';
import type { DeviceContact } from '../../services/types';
import { createThemedStyles } from '../../theme';
import {
  buildSearchableContacts,
  searchContacts,
  type SearchableContact,
} from '../../utils/contactSearch';
import { ScreenList } from '../ScreenList';
import { EmptyState, RowGroupCell, SectionTitle } from '../ui';
import { ContactRow } from './ContactRow';
import type { ContactSelection } from './contactSelection';

interface ContactListProps {
  contacts: DeviceContact[];
  searchText: string;
  selection: ContactSelection;
  onClearSearch: () => void;
}

/** The contacts that match `searchText`, in one card for each initial. */
export function ContactList({ contacts, searchText, selection, onClearSearch }: ContactListProps) {
  const { t } = useTranslation('contacts', { keyPrefix: 'noMatch' });
  const styles = useStyles();
  const listRef = useSearchListRef<SearchableContact>(searchText);
  const searchableContacts = useMemo(() => buildSearchableContacts(contacts), [contacts]);
  const matches = useMemo(
    () => searchContacts(searchableContacts, searchText),
    [searchableContacts, searchText],
  );

  function renderContact(contact: SearchableContact, index: number) {
    const isFirst = matches[index - 1]?.initial !== contact.initial;
    const isLast = matches[index + 1]?.initial !== contact.initial;
    return (
      <>
        {isFirst && <SectionTitle title={contact.initial} style={styles.initial} />}
        <RowGroupCell isFirst={isFirst} isLast={isLast}>
          <ContactRow contact={contact} selection={selection} />
        </RowGroupCell>
      </>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      testID="contact-list"
      data={matches}
      keyExtractor={(contact) => contact.id}
      renderItem={({ item, index }) => renderContact(item, index)}
      ListEmptyComponent={
        <EmptyState
          icon="account-search-outline"
          title={t('title')}
          description={t('description')}
          action={{ label: t('action'), onPress: onClearSearch }}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  initial: { marginTop: spacing.md, marginBottom: spacing.sm },
}));
