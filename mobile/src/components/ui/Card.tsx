import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../theme';

interface CardProps extends ViewProps {
  /** Outlines the card in the primary colour without changing its layout. */
  highlighted?: boolean;
}

export function Card({ highlighted = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, highlighted && styles.highlighted, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surfaceOutline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
