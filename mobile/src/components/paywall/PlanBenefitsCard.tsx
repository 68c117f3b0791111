import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PaidPlan } from '../../services/types';
import { createThemedStyles } from '../../theme';
import { GradientCard, Icon, Text, type IconName } from '../ui';

const TIER_ICONS = { basic: 'voicemail', premium: 'crown' } satisfies Record<string, IconName>;

export function PlanBenefitsCard({ plan }: { plan: PaidPlan }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const tier = plan === 'basic_year' ? 'basic' : 'premium';

  return (
    <GradientCard style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={TIER_ICONS[tier]} size={20} color="onGradient" />
        <Text variant="subheading" weight="bold" color="onGradient" style={styles.text}>
          {t(`tiers.${tier}.title`)}
        </Text>
      </View>
      {t(`tiers.${tier}.benefits`, { returnObjects: true }).map((benefit) => (
        <View key={benefit} style={styles.benefitRow}>
          <Icon name="check" size={18} color="onGradient" />
          <Text variant="bodySmall" color="onGradient" style={styles.text}>
            {benefit}
          </Text>
        </View>
      ))}
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: 5 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitRow: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
