import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Call } from '../../api/calls';
import { CallActionsSheet } from '../../components/calls/CallActionsSheet';
import { OUTCOME_ICONS } from '../../components/calls/callPresentation';
import { CallRow } from '../../components/calls/CallRow';
import { WeekChart, WeekChartSkeleton } from '../../components/calls/WeekChart';
import { DayList } from '../../components/DayList';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  EmptyState,
  FilterChipGroup,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useCallList, useCallStatistics } from '../../hooks/calls';

const FILTERS = ['all', 'message', 'blocked', 'hung_up', 'alert_only'] as const;

export function CallsScreen() {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  // The call outlives its action sheet, because an action may open another sheet about it.
  const [sheet, setSheet] = useState<{ call: Call; visible: boolean } | null>(null);
  const list = useCallList(filter === 'all' ? {} : { outcome: filter });
  const statistics = useCallStatistics();
  const hasNoCalls = filter === 'all' && list.isEmpty;

  const emptyState =
    filter === 'all' ? (
      <EmptyState
        icon="phone-outline"
        title={t('empty.title')}
        description={t('empty.description')}
        action={{ label: t('empty.action'), onPress: () => navigation.navigate('ForwardingCodes') }}
      />
    ) : (
      <EmptyState
        {...OUTCOME_ICONS[filter]}
        title={t('emptyFilter.title')}
        description={t('emptyFilter.description')}
        action={{ label: t('emptyFilter.action'), onPress: () => setFilter('all') }}
      />
    );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('title')}
          actions={
            <IconButton
              icon="shield-outline"
              label={t('blockList')}
              onPress={() => navigation.navigate('BlockList')}
            />
          }
        />
      }
    >
      <DayList
        list={list}
        layout="grouped"
        header={
          <>
            <OfflineBanner updatedAt={list.query.dataUpdatedAt} />
            {!hasNoCalls && (
              <>
                {statistics.isPending && <WeekChartSkeleton />}
                {statistics.data && <WeekChart days={statistics.data} />}
                <FilterChipGroup
                  label={t('filters.label')}
                  options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
          </>
        }
        renderRow={(call) => (
          <CallRow call={call} onShowActions={() => setSheet({ call, visible: true })} />
        )}
        skeleton={<ListSkeleton rowCount={6} />}
        emptyState={emptyState}
        onRefresh={() => Promise.all([list.query.refetch(), statistics.refetch()])}
      />
      {sheet && (
        <CallActionsSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />
      )}
    </Screen>
  );
}
