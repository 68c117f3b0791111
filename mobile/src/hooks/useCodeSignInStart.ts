import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/ApiError';
import { getErrorMessage } from '../utils/errorMessage';
import { useRequestCode } from './auth';
import type { useEmailInput } from './useEmailInput';

/** Sends a code to the typed address and opens the code screen. Errors appear under the field. */
export function useCodeSignInStart(emailInput: ReturnType<typeof useEmailInput>) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const codeRequest = useRequestCode({ showErrorToast: false });

  function sendCode() {
    const email = emailInput.validateEmail();
    if (email === null || codeRequest.isPending) {
      return;
    }
    emailInput.setError(null);
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('CodeSignIn', { email }),
      onError: (error) =>
        emailInput.setError(
          hasErrorCode(error, 'validation_failed') ? t('email.invalid') : getErrorMessage(error),
        ),
    });
  }

  return { sendCode, isSendingCode: codeRequest.isPending };
}
