import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'primary', size = 'small' }: SpinnerProps) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} size={size} />;
}
