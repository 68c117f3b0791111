import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  /** Makes the whole banner a button named `action.label`. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];

  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="medium" color={foreground}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Text variant="bodySmall" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={foreground} />
          </View>
        )}
      </View>
    </>
  );

  if (!action) {
    return <View style={bannerStyle}>{content}</View>;
  }
  return (
    <Touchable
      role="button"
      aria-label={action.label}
      accessibilityHint={message}
      onPress={action.onPress}
      style={bannerStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', alignItems: 'center' },
  actionLabel: { flexShrink: 1 },
}));
