import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET } from '../../theme';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { foreground, backgroundColor } = useButtonColors(variant);

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {loading && <Spinner color={foreground} />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'small' ? 'bodySmall' : 'body'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.gutter },
  small: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
}));
