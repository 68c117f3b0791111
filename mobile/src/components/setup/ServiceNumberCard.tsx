import { useTranslation } from 'react-i18next';

import { formatInternationalNumber } from '../../utils/phoneNumber';
import { GradientCard, Text, useIsShortScreen } from '../ui';

export function ServiceNumberCard({ serviceNumber }: { serviceNumber: string }) {
  const { t } = useTranslation('setup');
  const isCompact = useIsShortScreen();

  return (
    <GradientCard>
      <Text variant="bodySmall" color="onGradient">
        {t('codes.serviceNumber')}
      </Text>
      <Text selectable variant={isCompact ? 'heading' : 'title'} color="onGradient">
        {formatInternationalNumber(serviceNumber)}
      </Text>
    </GradientCard>
  );
}
