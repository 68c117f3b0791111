import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallerHeading } from '../../components/caller/CallerHeading';
import { HistoryRow } from '../../components/calls/HistoryRow';
import { NumberActionsSheet } from '../../components/calls/NumberActionsSheet';
import { DayList } from '../../components/DayList';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useCallList } from '../../hooks/calls';
import { useRights } from '../../hooks/me';
import { useCaller } from '../../hooks/useCaller';
import { useDialler } from '../../hooks/useDialler';
import type { ScreenProps } from '../../navigation/types';
import { createCallerFields } from '../../utils/caller';
import { isDialableNumber, parsePhoneNumber } from '../../utils/phoneNumber';

export function CallerHistoryScreen({ navigation, route }: ScreenProps<'CallerHistory'>) {
  const { number } = route.params;
  const { t } = useTranslation('calls');
  const { dial } = useDialler();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const list = useCallList({ number });
  const caller = useCaller(list.items[0] ?? createCallerFields(number));
  const isEditable = useRights().isActive && parsePhoneNumber(number) !== null;

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('history.title')}
          onBack={navigation.goBack}
          actions={
            isEditable && (
              <IconButton
                icon="dots-horizontal"
                label={t('history.moreActions')}
                onPress={() => setIsSheetOpen(true)}
              />
            )
          }
        />
      }
      footer={
        isDialableNumber(number) && (
          <Button label={t('actions.callBack')} icon="phone" onPress={() => dial(number)} />
        )
      }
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
      {isEditable && (
        <NumberActionsSheet
          visible={isSheetOpen}
          title={caller.displayName}
          number={number}
          actions={[]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
