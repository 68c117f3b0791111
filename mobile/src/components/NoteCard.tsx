import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { GradientCard, GradientTile, Text, type IconName } from './ui';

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
        <GradientTile icon={icon} size={46} />
      </View>
      <Text variant="bodySmall" color="onGradient">
        {description}
      </Text>
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
