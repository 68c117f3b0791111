import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from './Text';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame. The enclosing field draws the focus indicator. */
export function BaseInput({ style, ...inputProps }: BaseInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
