import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/auth';
import { useMe } from '../../hooks/me';
import { ConfirmSheet } from '../ui';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function SignOutSheet(sheetProps: SignOutSheetProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const signOut = useSignOut();
  const hasLine = useMe().service_number !== null;

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('title')}
      description={t(hasLine ? 'descriptionWithLine' : 'descriptionWithoutLine')}
      confirmLabel={t('confirm')}
      loading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  );
}
