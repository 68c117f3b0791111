import { createThemedStyles } from '../../theme';
import { GradientCard, Icon, Text, type IconName } from '../ui';

interface AdviceCardProps {
  icon: IconName;
  title: string;
  description: string;
}

export function AdviceCard({ icon, title, description }: AdviceCardProps) {
  const styles = useStyles();

  return (
    <GradientCard style={styles.card}>
      <Icon name={icon} size={28} color="onGradient" />
      <Text role="heading" variant="subheading" weight="bold" color="onGradient">
        {title}
      </Text>
      <Text variant="bodySmall" color="onGradient">
        {description}
      </Text>
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
}));
