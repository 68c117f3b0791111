import { useTranslation } from 'react-i18next';

import { formatInternationalNumber } from '../../utils/phoneNumber';
import { GradientCard, Text } from '../ui';

export function ServiceNumberCard({ serviceNumber }: { serviceNumber: string }) {
  const { t } = useTranslation('setup');

  return (
    <GradientCard>
      <Text variant="bodySmall" color="onGradient">
        {t('codes.serviceNumber')}
      </Text>
      <Text selectable adjustsFontSizeToFit numberOfLines={1} variant="title" color="onGradient">
        {formatInternationalNumber(serviceNumber)}
      </Text>
    </GradientCard>
  );
}
