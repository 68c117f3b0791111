import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontWeights,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export const MAX_FONT_SCALE = 2;
/** Limit for text that is already large or whose container has a fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors, typography } = useTheme();
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
