import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Subscription } from '../../api/subscription';
import { useMe } from '../../hooks/me';
import { useStorePlans } from '../../hooks/subscription';
import { useCheckout } from '../../hooks/useCheckout';
import type { PaidPlan } from '../../services/types';
import { createThemedStyles } from '../../theme';
import { computeYearlySavingPercent } from '../../utils/planPrices';
import { getActivePlan, getPurchasePurpose } from '../../utils/subscription';
import { OfflineBanner } from '../OfflineBanner';
import { ScreenIntro } from '../ScreenIntro';
import { Footnote, Screen, useIsShortScreen } from '../ui';
import { CheckoutFooter } from './CheckoutFooter';
import { PlanBenefitsCard } from './PlanBenefitsCard';
import { PlanOption } from './PlanOption';
import { PlansFallback } from './PlansFallback';

/** A renewal starts from the plan that expired. */
function getInitialPlan({ plan, status }: Subscription): PaidPlan {
  return status === 'expired' && plan !== 'none' ? plan : 'premium_year';
}

export function PlanSelection({ header }: { header: ReactNode }) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const { subscription } = useMe();
  const plansQuery = useStorePlans();
  const checkout = useCheckout();
  const [selectedPlan, setSelectedPlan] = useState(getInitialPlan(subscription));
  const storePlans = plansQuery.data ?? [];
  const selectedStorePlan = storePlans.find(({ plan }) => plan === selectedPlan) ?? storePlans[0];
  const savingPercent = computeYearlySavingPercent(storePlans);
  const intro = <ScreenIntro title={t(`titles.${getPurchasePurpose(subscription)}`)} />;

  if (selectedStorePlan === undefined) {
    return (
      <Screen header={header}>
        {intro}
        <PlansFallback query={plansQuery} />
      </Screen>
    );
  }

  // Above the options on a short screen, the card would hide all but the first of them.
  const benefits = <PlanBenefitsCard plan={selectedStorePlan.plan} />;
  return (
    <Screen
      header={header}
      footer={<CheckoutFooter checkout={checkout} storePlan={selectedStorePlan} />}
    >
      <OfflineBanner />
      {intro}
      {!isShortScreen && benefits}
      <View role="radiogroup" aria-label={t('plans')} style={styles.options}>
        {storePlans.map((storePlan) => (
          <PlanOption
            key={storePlan.plan}
            storePlan={storePlan}
            savingPercent={storePlan.plan === 'premium_year' ? savingPercent : 0}
            isCurrent={storePlan.plan === getActivePlan(subscription)}
            selected={storePlan === selectedStorePlan}
            disabled={checkout.isPending}
            onPress={() => setSelectedPlan(storePlan.plan)}
          />
        ))}
      </View>
      {isShortScreen && benefits}
      <Footnote>{t('sharedBenefits')}</Footnote>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  options: { gap: spacing.md },
}));
