import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Network } from '../api/line';
import { formatPhoneNumber, parsePhoneNumber } from '../utils/phoneNumber';
import { useUpdateLine } from './line';
import { useMe } from './me';
import { useFormField } from './useFormField';

export interface LineForm {
  numberFieldProps: ReturnType<typeof useFormField>['props'];
  network: Network | null;
  networkError: string | null;
  /** Another spelling of the saved number is not a change. */
  isChanged: boolean;
  isSaving: boolean;
  changeNetwork(network: Network): void;
  /** Validates, saves a changed line and then calls `onComplete`. */
  submitLine(onComplete: () => void): void;
}

export function useLineForm(): LineForm {
  const { t } = useTranslation(['setup', 'errors']);
  const me = useMe();
  const lineUpdate = useUpdateLine();
  const numberField = useFormField({
    initialText: formatPhoneNumber(me.phone_e164 ?? ''),
    errorMessages: {
      invalid_phone_number: t('errors:invalid_phone_number'),
      not_a_mobile_number: t('errors:not_a_mobile_number'),
    },
  });
  const [network, setNetwork] = useState(me.network);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phoneNumber = parsePhoneNumber(numberField.text);
  const isChanged = phoneNumber !== me.phone_e164 || network !== me.network;

  function submitLine(onComplete: () => void) {
    setIsSubmitted(true);
    if (phoneNumber === null) {
      const isEmpty = numberField.text.trim() === '';
      numberField.setError(t(isEmpty ? 'line.missingNumber' : 'errors:invalid_phone_number'));
    }
    if (phoneNumber === null || network === null) {
      return;
    }
    if (isChanged) {
      lineUpdate.mutate(
        { phone_e164: phoneNumber, network },
        { onSuccess: onComplete, onError: numberField.showRequestError },
      );
    } else {
      onComplete();
    }
  }

  return {
    numberFieldProps: numberField.props,
    network,
    networkError: isSubmitted && network === null ? t('line.missingNetwork') : null,
    isChanged,
    isSaving: lineUpdate.isPending,
    changeNetwork: setNetwork,
    submitLine,
  };
}
