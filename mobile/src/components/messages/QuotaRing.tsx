import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressRing, Text } from '../ui';

interface QuotaRingProps {
  usedCount: number;
  limit: number;
}

export function QuotaRing({ usedCount, limit }: QuotaRingProps) {
  const { t } = useTranslation('messages');

  return (
    <ProgressRing
      progress={usedCount / limit}
      label={t('quota.label', { usedCount, limit })}
      color="onGradient"
      trackColor="gradientTint"
    >
      <Text
        variant="subheading"
        weight="bold"
        color="onGradient"
        allowFontScaling={false}
        style={styles.counter}
      >
        {t('quota.counter', { usedCount, limit })}
      </Text>
      <Text variant="caption" color="onGradient" allowFontScaling={false}>
        {t('quota.today')}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  counter: { lineHeight: 20 },
});
