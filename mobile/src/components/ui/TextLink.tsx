import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type TextVariant } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** `link` when the target is outside the app. */
  role?: 'link' | 'button';
  variant?: TextVariant;
  disabled?: boolean;
}

export function TextLink({
  label,
  role = 'link',
  variant = 'bodySmall',
  ...touchableProps
}: TextLinkProps) {
  return (
    <Touchable role={role} style={styles.link} {...touchableProps}>
      <Text variant={variant} weight="semibold" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
