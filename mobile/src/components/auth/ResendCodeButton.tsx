import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { formatDuration } from '../../utils/date';
import { Button, showToast } from '../ui';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Mount it when the first code is sent: its countdown starts then. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const isWaiting = remainingSeconds > 0;

  function handleSent() {
    setSentAtMs(Date.now());
    showToast(t('code.resent'), 'success');
    onSent();
  }

  return (
    <Button
      variant="plain"
      label={
        isWaiting
          ? t('code.resendCountdown', { duration: formatDuration(remainingSeconds) })
          : t('code.resend')
      }
      disabled={isWaiting}
      loading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: handleSent })}
    />
  );
}
