import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Text } from './Text';

interface StepIndicatorProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
  label: string;
}

export function StepIndicator({ currentStep, stepCount, label }: StepIndicatorProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();

  return (
    <View style={styles.indicator}>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < currentStep && styles.filledSegment]} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('step', { currentStep, stepCount, label })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  indicator: { gap: spacing.sm },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.primary },
}));
