import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type Tone } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void; loading?: boolean };
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, action, children }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const tileSize = isCompact ? 48 : 84;

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.illustration, { padding: tileSize / 3 }]}>
        <IconTile icon={icon} tone={tone} size={tileSize} />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        weight="bold"
        align="center"
      >
        {title}
      </Text>
      <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary" align="center">
        {description}
      </Text>
      {action && (
        <Button {...action} size={isCompact ? 'small' : 'regular'} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  compactContainer: { gap: 2, paddingVertical: spacing.sm },
  illustration: {
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { minWidth: 160, marginTop: spacing.md },
}));
