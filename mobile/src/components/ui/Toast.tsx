import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ToastContent } from './toastStore';

const FADE_DURATION_MS = 160;

const TOAST_ICONS: Record<ToastContent['kind'], IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

export function Toast({ message, kind }: ToastContent) {
  const styles = useStyles();

  return (
    <Animated.View
      accessible
      role="alert"
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={styles.toast}
    >
      <Icon name={TOAST_ICONS[kind]} size={20} color="background" />
      <Text variant="bodySmall" weight="medium" color="background" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.rowInset,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
}));
