import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type ColorName } from '../../theme';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the icon colour of `variant`. */
  color?: ColorName;
  size?: number;
  iconSize?: number;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  size = MIN_TOUCH_TARGET,
  iconSize = size / 2,
  loading = false,
  disabled = false,
}: IconButtonProps) {
  const { foreground, backgroundColor } = useButtonColors(variant);
  const iconColor = color ?? foreground;

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {loading ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
