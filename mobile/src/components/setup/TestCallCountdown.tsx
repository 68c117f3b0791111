import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useCountdown } from '../../hooks/useCountdown';
import { createThemedStyles } from '../../theme';
import { formatDuration } from '../../utils/date';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import { Icon, ProgressRing, Text } from '../ui';

const CHECK_DURATION_SECONDS = 120;
const RING_SCREEN_HEIGHT_RATIO = 0.27;

interface TestCallCountdownProps {
  deadlineMs: number;
  phoneNumber: string;
}

export function TestCallCountdown({ deadlineMs, phoneNumber }: TestCallCountdownProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'test' });
  const styles = useStyles();
  const ringSize = Math.round(useSafeAreaFrame().height * RING_SCREEN_HEIGHT_RATIO);
  const remainingSeconds = useCountdown(deadlineMs);
  const remainingTime = formatDuration(remainingSeconds);
  // Only the server knows the result: the call may have arrived while the app was offline.
  const phase = remainingSeconds > 0 ? 'pending' : 'awaitingResult';

  return (
    <View style={styles.container}>
      <ProgressRing
        size={ringSize}
        strokeWidth={12}
        progress={remainingSeconds / CHECK_DURATION_SECONDS}
        label={t('remainingTime', { remainingTime })}
      >
        <Icon name="phone-in-talk" size={28} color="primary" />
        <Text variant="hero" style={styles.time}>
          {remainingTime}
        </Text>
      </ProgressRing>
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {t(`${phase}.title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`${phase}.description`, { phoneNumber: formatPhoneNumber(phoneNumber) })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  time: { fontVariant: ['tabular-nums'] },
  title: { marginTop: spacing.lg },
}));
