import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
}
