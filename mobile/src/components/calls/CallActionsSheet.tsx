import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Call } from '../../api/calls';
import { useRights } from '../../hooks/me';
import { useCaller } from '../../hooks/useCaller';
import { useDialler } from '../../hooks/useDialler';
import { formatDateTime } from '../../utils/date';
import { isDialableNumber, parsePhoneNumber } from '../../utils/phoneNumber';
import { ActionSheet, type SheetAction } from '../ui';
import { describeOutcome } from './callPresentation';
import { NumberActionsSheet } from './NumberActionsSheet';

interface CallActionsSheetProps {
  call: Call;
  visible: boolean;
  onClose: () => void;
}

export function CallActionsSheet({ call, visible, onClose }: CallActionsSheetProps) {
  const { t } = useTranslation('calls', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const { dial } = useDialler();
  const { isActive } = useRights();
  const { number, displayName } = useCaller(call);

  function getActions(): SheetAction[] {
    if (number === null) {
      return [
        {
          label: t('screenWithheld'),
          icon: 'incognito',
          tone: 'warning',
          onPress: () => navigation.navigate('BlockList', { section: 'rules' }),
        },
      ];
    }
    const callBackAction: SheetAction = {
      label: t('callBack'),
      icon: 'phone',
      tone: 'success',
      onPress: () => dial(number),
    };
    const historyAction: SheetAction = {
      label: t('history'),
      icon: 'history',
      tone: 'info',
      onPress: () => navigation.navigate('CallerHistory', { number }),
    };
    return isDialableNumber(number) ? [callBackAction, historyAction] : [historyAction];
  }

  const sheetProps = {
    visible,
    onClose,
    title: displayName,
    description: `${describeOutcome(call)} · ${formatDateTime(call.started_at)}`,
    actions: getActions(),
  };
  const e164Number = number && parsePhoneNumber(number);

  return isActive && e164Number ? (
    <NumberActionsSheet number={e164Number} {...sheetProps} />
  ) : (
    <ActionSheet {...sheetProps} />
  );
}
