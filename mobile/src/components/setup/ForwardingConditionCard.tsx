import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import type { ForwardingCondition } from '../../utils/forwardingCodes';
import { Badge, Card, IconTile, Text, Touchable, type IconName } from '../ui';

const CONDITION_ICONS: Record<ForwardingCondition, IconName> = {
  busy: 'phone-in-talk-outline',
  noAnswer: 'phone-missed-outline',
  unreachable: 'signal-off',
};

interface ForwardingConditionCardProps {
  condition: ForwardingCondition;
  isDialled: boolean;
  isExpanded: boolean;
  onPress: () => void;
  /** Shown while the card is expanded. */
  children: ReactNode;
}

export function ForwardingConditionCard({
  condition,
  isDialled,
  isExpanded,
  onPress,
  children,
}: ForwardingConditionCardProps) {
  const { t } = useTranslation('setup', { keyPrefix: 'codes' });
  const styles = useStyles();

  return (
    <Card highlighted={isExpanded} style={styles.card}>
      <Touchable role="button" aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
        <IconTile
          icon={isDialled ? 'check' : CONDITION_ICONS[condition]}
          tone={isDialled ? 'success' : 'primary'}
          size={36}
        />
        <Text weight="semibold" style={styles.title}>
          {t(`conditions.${condition}`)}
        </Text>
        {isDialled && <Badge tone="success" label={t('done')} />}
      </Touchable>
      {isExpanded && <View style={styles.body}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  title: { flex: 1 },
  body: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
}));
