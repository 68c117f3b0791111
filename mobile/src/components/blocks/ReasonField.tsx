import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockReason } from '../../api/blocks';
import { createThemedStyles } from '../../theme';
import { SegmentedControl, Text } from '../ui';

const REASONS: BlockReason[] = ['spam', 'harassment', 'other'];

interface ReasonFieldProps {
  value: BlockReason;
  onChange: (reason: BlockReason) => void;
}

export function ReasonField({ value, onChange }: ReasonFieldProps) {
  const { t } = useTranslation('blocks');
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="overline" color="primary" style={styles.text}>
        {t('block.reason')}
      </Text>
      <SegmentedControl
        label={t('block.reason')}
        options={REASONS.map((reason) => ({ value: reason, label: t(`reasons.${reason}.label`) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t(`reasons.${value}.hint`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
}));
