import { useTheme, type ColorName } from '../../theme';

const BUTTON_VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  surface: { foreground: 'text', background: 'surface' },
  plain: { foreground: 'primary', background: null },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
  onGradient: { foreground: 'gradientPrimary', background: 'onGradient' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function useButtonColors(variant: ButtonVariant) {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_VARIANTS[variant];
  return { foreground, backgroundColor: background ? colors[background] : undefined };
}
