import { View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  /** Makes the whole banner a button named `action.label`. */
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, title, tone = 'warning', action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }];

  const content = (
    <>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodySmall" weight="bold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" weight="medium" color={foreground}>
          {message}
        </Text>
        {action && (
          <Text variant="bodySmall" weight="bold" color={foreground}>
            {action.label}
          </Text>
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
      <Icon name="chevron-right" size={20} color={foreground} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 10,
    paddingHorizontal: spacing.rowInset,
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: 2 },
}));
