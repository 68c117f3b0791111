import { useTranslation } from 'react-i18next';

import { CallerHeading } from '../../components/caller/CallerHeading';
import { HistoryRow } from '../../components/calls/HistoryRow';
import { DayList } from '../../components/DayList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Button, EmptyState, ListSkeleton, Screen, ScreenHeader } from '../../components/ui';
import { useCallList } from '../../hooks/calls';
import { useCaller } from '../../hooks/useCaller';
import { useDialler } from '../../hooks/useDialler';
import type { ScreenProps } from '../../navigation/types';
import { createCallerFields } from '../../utils/caller';

export function CallerHistoryScreen({ navigation, route }: ScreenProps<'CallerHistory'>) {
  const { number } = route.params;
  const { t } = useTranslation('calls');
  const { dial } = useDialler();
  const list = useCallList({ number });
  const caller = useCaller(list.items[0] ?? createCallerFields(number));

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('history.title')} onBack={navigation.goBack} />}
      footer={<Button label={t('actions.callBack')} icon="phone" onPress={() => dial(number)} />}
    >
      <DayList
        list={list}
        layout="grouped"
        header={
          <>
            <OfflineBanner updatedAt={list.query.dataUpdatedAt} />
            <CallerHeading caller={caller} />
          </>
        }
        renderRow={(call) => <HistoryRow call={call} />}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('history.emptyTitle')}
            description={t('history.emptyDescription')}
          />
        }
        onRefresh={list.query.refetch}
      />
    </Screen>
  );
}
