import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '../../hooks/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { createThemedStyles } from '../../theme';
import { formatDuration } from '../../utils/date';
import { Button, showToast, Text } from '../ui';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

/** Mount it when the first code is sent: its countdown starts then. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const codeRequest = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);

  function handleSent() {
    setSentAtMs(Date.now());
    showToast(t('code.resent'), 'success');
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <Text weight="semibold" color="textSecondary" align="center" style={styles.countdown}>
        {t('code.resendCountdown', { duration: formatDuration(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      label={t('code.resend')}
      loading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: handleSent })}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.rowInset, fontVariant: ['tabular-nums'] },
}));
