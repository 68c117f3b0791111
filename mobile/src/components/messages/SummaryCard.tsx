import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Me } from '../../api/me';
import { useMe } from '../../hooks/me';
import { useDailyUsage } from '../../hooks/useDailyUsage';
import { useMidnightRefetch } from '../../hooks/useMidnightRefetch';
import { createThemedStyles } from '../../theme';
import {
  Button,
  COMPACT_MAX_FONT_SCALE,
  GradientCard,
  GradientTile,
  Icon,
  Text,
  useIsShortScreen,
} from '../ui';
import { QuotaRing } from './QuotaRing';

function getLineStatus(me: Me) {
  if (me.subscription.status === 'expired') {
    return 'expired';
  }
  return me.forwarding_verified ? 'active' : 'unverified';
}

export function SummaryCard() {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const lineStatus = getLineStatus(useMe());
  const usage = useDailyUsage();
  const isCompact = useIsShortScreen();
  const isExpired = lineStatus === 'expired';
  const usageTitle = usage
    ? t('summary.answered', { count: usage.answered_call_count })
    : t('summary.offlineTitle');
  useMidnightRefetch();

  return (
    <GradientCard style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.texts}>
        <View style={styles.status}>
          <Icon
            name="circle"
            size={10}
            color={lineStatus === 'active' ? 'gradientSuccess' : 'gradientWarning'}
          />
          <Text
            variant="bodySmall"
            color="onGradient"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.statusLabel}
          >
            {t(`summary.${lineStatus}`)}
          </Text>
        </View>
        <Text
          variant={isCompact ? 'body' : 'subheading'}
          weight="bold"
          color="onGradient"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {isExpired ? t('summary.expiredTitle') : usageTitle}
        </Text>
        {isExpired && (
          <>
            <Text variant="bodySmall" color="onGradient">
              {t('summary.expiredDescription')}
            </Text>
            <Button
              label={t('common:renew')}
              variant="onGradient"
              size="small"
              onPress={() => navigation.navigate('Paywall')}
              style={styles.renewButton}
            />
          </>
        )}
      </View>
      {!isExpired &&
        (usage?.message_limit ? (
          <QuotaRing usedCount={usage.full_messages} limit={usage.message_limit} />
        ) : (
          <GradientTile icon="voicemail" size={62} />
        ))}
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 112 },
  compactCard: { minHeight: 0, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLabel: { flex: 1 },
  renewButton: { marginTop: spacing.sm },
}));
