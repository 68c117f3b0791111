import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Call } from '../../api/calls';
import { useCaller } from '../../hooks/useCaller';
import { useDialler } from '../../hooks/useDialler';
import { formatDateTime } from '../../utils/date';
import { ActionSheet, type SheetAction } from '../ui';
import { describeOutcome } from './callPresentation';

interface CallActionsSheetProps {
  call: Call;
  visible: boolean;
  onClose: () => void;
}

export function CallActionsSheet({ call, visible, onClose }: CallActionsSheetProps) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { dial } = useDialler();
  const { number, displayName } = useCaller(call);

  function getActions(): SheetAction[] {
    if (number === null) {
      return [
        {
          label: t('actions.screenWithheld'),
          icon: 'incognito',
          tone: 'warning',
          onPress: () => navigation.navigate('BlockList'),
        },
      ];
    }
    return [
      { label: t('actions.callBack'), icon: 'phone', tone: 'success', onPress: () => dial(number) },
      {
        label: t('actions.history'),
        icon: 'history',
        tone: 'info',
        onPress: () => navigation.navigate('CallerHistory', { number }),
      },
    ];
  }

  return (
    <ActionSheet
      visible={visible}
      title={displayName}
      description={`${describeOutcome(call)} · ${formatDateTime(call.started_at)}`}
      actions={getActions()}
      onClose={onClose}
    />
  );
}
