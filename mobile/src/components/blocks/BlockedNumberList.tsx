import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockEntry } from '../../api/blocks';
import { useBlockList } from '../../hooks/blocks';
import { useRights } from '../../hooks/me';
import { ExpiredBanner } from '../ExpiredBanner';
import { NoteCard } from '../NoteCard';
import { OfflineBanner } from '../OfflineBanner';
import { QueryFallback } from '../QueryView';
import { RowList } from '../RowList';
import { EmptyState, ListSkeleton, SectionTitle } from '../ui';
import { BlockEntryRow } from './BlockEntryRow';
import { UnblockNumberSheet } from './UnblockNumberSheet';

export function BlockedNumberList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('blocks');
  const navigation = useNavigation();
  const { isActive } = useRights();
  const { items: entries, query } = useBlockList();
  const [entryToUnblock, setEntryToUnblock] = useState<BlockEntry | null>(null);
  const hasEntries = entries.length > 0;
  const attemptCount = entries.reduce((sum, entry) => sum + entry.blocked_count, 0);

  const header = (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <ExpiredBanner message={t('expired')} />
      {hasEntries && isActive && (
        <NoteCard
          icon="shield-check-outline"
          // `attemptCount` is the total only once every page is loaded.
          title={
            query.hasNextPage
              ? t('list.partialSummary')
              : t('list.summary', { count: attemptCount })
          }
          description={t('ringNotice')}
        />
      )}
      {hasEntries && <SectionTitle title={t('list.section')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="shield-check-outline"
      tone="success"
      title={t('empty.title')}
      description={t('empty.description')}
      action={isActive ? { label: t('add.title'), onPress: onAdd } : undefined}
    />
  );

  return (
    <>
      <RowList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderRow={(entry) => (
          <BlockEntryRow
            entry={entry}
            onPress={() => navigation.navigate('CallerHistory', { number: entry.number_e164 })}
            onUnblock={() => setEntryToUnblock(entry)}
          />
        )}
        header={header}
        ListEmptyComponent={
          query.data ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<ListSkeleton withCard />} />
          )
        }
        pagination={query}
        onRefresh={query.refetch}
      />
      {entryToUnblock && (
        <UnblockNumberSheet entry={entryToUnblock} onClose={() => setEntryToUnblock(null)} />
      )}
    </>
  );
}
