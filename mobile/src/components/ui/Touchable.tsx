import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../../services/context';
import { PRESSED_OPACITY } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

const SELECTION_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** Base of every control: dims when pressed or disabled, and gives haptic feedback on selection. */
export function Touchable({ role, onPress, disabled, style, ...pressableProps }: TouchableProps) {
  const { haptics } = useServices();
  const isDimmed = disabled && !pressableProps['aria-busy'];

  function handlePress() {
    if (SELECTION_ROLES.includes(role)) {
      haptics.trigger('selection');
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
