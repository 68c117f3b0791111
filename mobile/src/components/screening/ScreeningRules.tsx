import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockedPrefix } from '../../api/blockedPrefixes';
import { useBlockedPrefixes } from '../../hooks/blockedPrefixes';
import { useRights } from '../../hooks/me';
import { RingNotice } from '../blocks/RingNotice';
import { ExpiredBanner } from '../ExpiredBanner';
import { OfflineBanner } from '../OfflineBanner';
import { QueryFallback } from '../QueryView';
import { RowList } from '../RowList';
import { Banner, ListSkeleton, SectionTitle } from '../ui';
import { AddPrefixActions } from './AddPrefixActions';
import { PrefixRow } from './PrefixRow';
import { RuleSwitches } from './RuleSwitches';
import { UnblockPrefixSheet } from './UnblockPrefixSheet';

export function ScreeningRules() {
  const { t } = useTranslation(['screening', 'blocks']);
  const { isActive } = useRights();
  const prefixesQuery = useBlockedPrefixes();
  const [entryToUnblock, setEntryToUnblock] = useState<BlockedPrefix | null>(null);
  const blockedPrefixes = prefixesQuery.data;

  const header = (
    <>
      <OfflineBanner updatedAt={prefixesQuery.dataUpdatedAt} />
      <ExpiredBanner message={t('blocks:expired')} />
      {blockedPrefixes && (
        <>
          <SectionTitle title={t('rules.section')} />
          <RuleSwitches blockedPrefixes={blockedPrefixes} />
          <Banner icon="account-check-outline" tone="success" message={t('exceptions')} />
          {(isActive || blockedPrefixes.length > 0) && (
            <SectionTitle title={t('prefixes.section')} />
          )}
          {isActive && <AddPrefixActions />}
        </>
      )}
    </>
  );

  return (
    <>
      <RowList
        data={blockedPrefixes ?? []}
        keyExtractor={(entry) => entry.id}
        renderRow={(entry) => (
          <PrefixRow entry={entry} onUnblock={() => setEntryToUnblock(entry)} />
        )}
        header={header}
        ListEmptyComponent={
          blockedPrefixes ? null : (
            <QueryFallback query={prefixesQuery} skeleton={<ListSkeleton rowCount={3} />} />
          )
        }
        footer={blockedPrefixes && isActive && <RingNotice />}
        onRefresh={prefixesQuery.refetch}
      />
      {entryToUnblock && (
        <UnblockPrefixSheet entry={entryToUnblock} onClose={() => setEntryToUnblock(null)} />
      )}
    </>
  );
}
