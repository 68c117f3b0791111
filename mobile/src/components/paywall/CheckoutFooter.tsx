import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenLegalPage } from '../../hooks/links';
import { useMe } from '../../hooks/me';
import { useIsNumberUnavailable } from '../../hooks/subscription';
import type { Checkout } from '../../hooks/useCheckout';
import { useServices } from '../../services/context';
import type { StorePlan } from '../../services/types';
import { createThemedStyles } from '../../theme';
import { getBillingPeriod } from '../../utils/planPrices';
import { getActivePlan, isBilledByOtherStore } from '../../utils/subscription';
import { Button, COMPACT_MAX_FONT_SCALE, Footnote, TextLink } from '../ui';
import { CheckoutBanner, CheckoutErrorBanner, type CheckoutNotice } from './CheckoutBanner';

interface CheckoutFooterProps {
  checkout: Checkout;
  storePlan: StorePlan;
}

/** Returns the reason why no plan can be bought now, if there is one. */
function usePurchaseRestriction(): CheckoutNotice | undefined {
  const { billing } = useServices();
  const { subscription } = useMe();
  const isNumberUnavailable = useIsNumberUnavailable();
  if (isBilledByOtherStore(subscription, billing.store)) {
    return 'otherStore';
  }
  return isNumberUnavailable ? 'numberUnavailable' : undefined;
}

export function CheckoutFooter({
  checkout,
  storePlan: { plan, displayPrice },
}: CheckoutFooterProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();
  const restriction = usePurchaseRestriction();
  const isCurrentPlan = getActivePlan(useMe().subscription) === plan;
  const notice = checkout.data ?? restriction;

  function getButtonLabel() {
    if (checkout.isPending) {
      return t(`progress.${checkout.variables.kind}`);
    }
    const period = t(`periods.${getBillingPeriod(plan)}`);
    return isCurrentPlan ? t('currentPlan') : t('subscribe', { displayPrice, period });
  }

  return (
    <View style={styles.footer}>
      {checkout.error && <CheckoutErrorBanner error={checkout.error} />}
      {!checkout.error && notice && <CheckoutBanner notice={notice} />}
      <Button
        label={getButtonLabel()}
        loading={checkout.isPending}
        disabled={isCurrentPlan || restriction !== undefined || checkout.data === 'unregistered'}
        onPress={() => checkout.mutate({ kind: 'purchase', plan })}
      />
      <Footnote maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{t('renewalTerms')}</Footnote>
      <View style={styles.links}>
        <TextLink
          role="button"
          variant="caption"
          label={t('restore')}
          disabled={checkout.isPending}
          onPress={() => checkout.mutate({ kind: 'restore' })}
        />
        <TextLink
          variant="caption"
          label={t('common:legal.terms')}
          onPress={() => openLegalPage('terms')}
        />
        <TextLink variant="caption" label={t('privacy')} onPress={() => openLegalPage('privacy')} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    // The touch targets overlap their surroundings, so that the links read as a second line.
    marginTop: -spacing.gutter,
    marginBottom: -spacing.md,
  },
}));
