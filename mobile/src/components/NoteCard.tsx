import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';
import { GradientCard, Icon, ListSkeleton, Skeleton, Text, type IconName } from './ui';

interface NoteCardProps {
  icon: IconName;
  title: string;
  description: string;
}

/** What the assistant has to say about the list below it. */
export function NoteCard({ icon, title, description }: NoteCardProps) {
  const styles = useStyles();

  return (
    <GradientCard style={styles.card}>
      <View style={styles.heading}>
        <Text variant="subheading" weight="bold" color="onGradient" style={styles.title}>
          {title}
        </Text>
        <View style={styles.icon}>
          <Icon name={icon} size={26} color="onGradient" />
        </View>
      </View>
      <Text variant="bodySmall" color="onGradient">
        {description}
      </Text>
    </GradientCard>
  );
}

/** Loading state in the shape of a `NoteCard` above its list. */
export function NoteListSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();

  return (
    <View style={styles.skeleton}>
      <Skeleton height={124} radius={radii.sheet} />
      <ListSkeleton />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  icon: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.gradientTint },
  skeleton: { gap: spacing.lg },
}));
