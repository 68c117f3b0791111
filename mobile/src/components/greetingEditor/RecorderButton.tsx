import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { tones, useTheme } from '../../theme';
import { IconButton, useIsShortScreen } from '../ui';

interface RecorderButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'icon' | 'label' | 'loading' | 'onPress'
> {
  variant: 'primary' | 'danger';
}

/** The recorder's large round button, inside a tinted ring. */
export function RecorderButton(buttonProps: RecorderButtonProps) {
  const { colors, radii, spacing } = useTheme();
  const size = useIsShortScreen() ? 64 : 76;
  const backgroundColor = colors[tones[buttonProps.variant].background];

  return (
    <View style={{ padding: spacing.rowInset, borderRadius: radii.pill, backgroundColor }}>
      <IconButton {...buttonProps} size={size} />
    </View>
  );
}
