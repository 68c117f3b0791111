import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRights } from '../../hooks/me';
import { createThemedStyles } from '../../theme';
import { Badge, Button, Card, IconTile, Text } from '../ui';
import { KIND_TILES } from './useTargetPresentation';

const FEATURED_KINDS = ['default', 'group', 'private', 'foreign'] as const;

/** Presents custom greetings to a Basic or expired account, and leads to the paywall. */
export function UpgradePrompt() {
  const { t } = useTranslation('greetings', { keyPrefix: 'upgrade' });
  const styles = useStyles();
  const navigation = useNavigation();
  const { isActive } = useRights();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Badge label={t('badge')} icon="crown" tone="warning" />
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
      </View>
      {FEATURED_KINDS.map((kind) => (
        <View key={kind} style={styles.feature}>
          <IconTile {...KIND_TILES[kind]} size={36} />
          <Text variant="bodySmall" weight="medium" style={styles.featureText}>
            {t(`features.${kind}`)}
          </Text>
        </View>
      ))}
      <Button
        label={t(isActive ? 'action' : 'renew')}
        onPress={() => navigation.navigate('Paywall')}
        style={styles.action}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: { alignItems: 'flex-start', gap: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
  action: { marginTop: spacing.xs },
}));
