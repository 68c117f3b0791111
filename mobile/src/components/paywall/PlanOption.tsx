import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StorePlan } from '../../services/types';
import { createThemedStyles } from '../../theme';
import { formatMonthlyPrice, getBillingPeriod } from '../../utils/planPrices';
import { Badge, COMPACT_MAX_FONT_SCALE, SelectableCard, Text, useIsNarrowScreen } from '../ui';

interface PlanOptionProps {
  storePlan: StorePlan;
  savingPercent: number;
  isCurrent: boolean;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanOption({ storePlan, savingPercent, isCurrent, ...cardProps }: PlanOptionProps) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { plan, displayPrice } = storePlan;
  const name = t(`planNames.${plan}`);
  const period = t(`periods.${getBillingPeriod(plan)}`);
  const summary = isCurrent
    ? t('currentPlan')
    : t(`planSummaries.${plan}`, { monthlyPrice: formatMonthlyPrice(storePlan) });
  const badge = savingPercent > 0 && (
    <Badge tone="success" label={t('saving', { savingPercent })} />
  );

  return (
    <SelectableCard label={`${name}, ${displayPrice} ${period}, ${summary}`} {...cardProps}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text weight="semibold" style={styles.name}>
              {name}
            </Text>
            {!isNarrowScreen && badge}
          </View>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <View>
          <Text weight="bold" align="right" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {displayPrice}
          </Text>
          <Text variant="caption" color="textSecondary" align="right">
            {period}
          </Text>
        </View>
      </View>
      {isNarrowScreen && <View style={styles.borderBadge}>{badge}</View>}
    </SelectableCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  name: { flexShrink: 1 },
  // Centred on the card's top border.
  borderBadge: { position: 'absolute', top: -spacing.xl, right: 0 },
}));
