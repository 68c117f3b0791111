import { Text, type TextProps } from './Text';

export function Footnote(textProps: TextProps) {
  return <Text variant="caption" color="textSecondary" align="center" {...textProps} />;
}
