import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount, updatePassword } from '../api/account';
import { invalidateResources } from '../api/resources';
import { showToast } from '../components/ui';
import { endSession, startSession } from '../store/session';

export function useUpdatePassword() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updatePassword,
    onSuccess: (accessToken) => {
      startSession(accessToken);
      invalidateResources(queryClient, ['me']);
    },
    meta: { showErrorToast: false },
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation('settings');
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      endSession();
      showToast(t('deletion.done'), 'success');
    },
  });
}
