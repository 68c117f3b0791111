import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme';
import { DEACTIVATION_CODE } from '../../utils/forwardingCodes';
import { CopyableCode } from '../setup/CopyableCode';
import { Card, Text } from '../ui';

export function DeactivationCodeCard() {
  const { t } = useTranslation('settings', { keyPrefix: 'deactivation.code' });
  const styles = useStyles();

  return (
    <Card highlighted style={styles.card}>
      <Text weight="semibold">{t('title')}</Text>
      <CopyableCode code={DEACTIVATION_CODE} />
      <Text variant="bodySmall" color="textSecondary">
        {t('description')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));
