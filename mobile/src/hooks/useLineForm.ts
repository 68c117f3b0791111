import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/ApiError';
import type { Network } from '../api/line';
import { showToast } from '../components/ui';
import { getErrorMessage } from '../utils/errorMessage';
import { formatPhoneNumber, parsePhoneNumber } from '../utils/phoneNumber';
import { useUpdateLine } from './line';
import { useMe } from './me';

export interface LineForm {
  numberText: string;
  numberError: string | null;
  network: Network | null;
  networkError: string | null;
  /** Another spelling of the saved number is not a change. */
  isChanged: boolean;
  isSaving: boolean;
  changeNumberText(text: string): void;
  changeNetwork(network: Network): void;
  /** Validates, saves a changed line and then calls `onComplete`. */
  submitLine(onComplete: () => void): void;
}

export function useLineForm(): LineForm {
  const { t } = useTranslation(['setup', 'errors']);
  const me = useMe();
  const lineUpdate = useUpdateLine();
  const [numberText, setNumberText] = useState(() => formatPhoneNumber(me.phone_e164 ?? ''));
  const [numberError, setNumberError] = useState<string | null>(null);
  const [network, setNetwork] = useState(me.network);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phoneNumber = parsePhoneNumber(numberText);
  const isChanged = phoneNumber !== me.phone_e164 || network !== me.network;

  function changeNumberText(text: string) {
    setNumberText(text);
    setNumberError(null);
  }

  function showSaveError(error: Error) {
    if (hasErrorCode(error, 'invalid_phone_number', 'not_a_mobile_number')) {
      setNumberError(getErrorMessage(error));
    } else {
      showToast(getErrorMessage(error), 'error');
    }
  }

  function submitLine(onComplete: () => void) {
    setIsSubmitted(true);
    if (phoneNumber === null) {
      const isEmpty = numberText.trim() === '';
      setNumberError(t(isEmpty ? 'line.missingNumber' : 'errors:invalid_phone_number'));
    }
    if (phoneNumber === null || network === null) {
      return;
    }
    if (isChanged) {
      lineUpdate.mutate(
        { phone_e164: phoneNumber, network },
        { onSuccess: onComplete, onError: showSaveError },
      );
    } else {
      onComplete();
    }
  }

  return {
    numberText,
    numberError,
    network,
    networkError: isSubmitted && network === null ? t('line.missingNetwork') : null,
    isChanged,
    isSaving: lineUpdate.isPending,
    changeNumberText,
    changeNetwork: setNetwork,
    submitLine,
  };
}
