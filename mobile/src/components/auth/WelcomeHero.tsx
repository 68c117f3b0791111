import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import { GradientCard, Icon, IconTile, ListItem, RowGroup, Text } from '../ui';

const MIN_SCREEN_HEIGHT_FOR_LOGO = 740;
/** The height by which the benefits card overlaps the gradient. */
const CARD_OVERLAP = 80;
const BENEFITS = [
  { name: 'transcripts', icon: 'text-box-outline', tone: 'primary' },
  { name: 'spam', icon: 'shield-check-outline', tone: 'success' },
  { name: 'withheld', icon: 'incognito-off', tone: 'warning' },
] as const;

export function WelcomeHero() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showsLogo = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_LOGO;

  return (
    <View style={styles.hero}>
      <GradientCard style={[styles.gradient, { paddingTop: insets.top }]}>
        <View style={styles.brand}>
          {showsLogo && (
            <View style={styles.logo}>
              <Icon name="voicemail" size={50} color="onGradient" />
            </View>
          )}
          <Text role="heading" variant="hero" color="onGradient">
            {t('common:appName')}
          </Text>
          <Text color="onGradient" align="center">
            {t('welcome.tagline')}
          </Text>
        </View>
      </GradientCard>
      <RowGroup>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListItem
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`welcome.benefits.${name}.title`)}
            subtitle={t(`welcome.benefits.${name}.description`)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  hero: { flexGrow: 1 },
  gradient: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.gutter,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  logo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: 26,
    backgroundColor: colors.gradientTint,
  },
}));
