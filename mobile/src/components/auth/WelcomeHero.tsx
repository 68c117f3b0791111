import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme';
import {
  GradientCard,
  GradientTile,
  IconTile,
  ListItem,
  RowGroup,
  Text,
  useIsShortScreen,
} from '../ui';

/** A shorter screen has no room for the logo and the descriptions above the form. */
const MIN_TALL_SCREEN_HEIGHT = 740;
/** The height by which the benefits card overlaps the gradient. */
const CARD_OVERLAP = 80;
const BENEFITS = [
  { name: 'transcripts', icon: 'text-box-outline', tone: 'primary' },
  { name: 'spam', icon: 'shield-check-outline', tone: 'success' },
  { name: 'withheld', icon: 'incognito-off', tone: 'warning' },
] as const;

export function WelcomeHero({ showsBenefits }: { showsBenefits: boolean }) {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTallScreen = !useIsShortScreen(MIN_TALL_SCREEN_HEIGHT);

  return (
    <View style={styles.hero}>
      <GradientCard
        style={[
          styles.gradient,
          showsBenefits && styles.overlappedGradient,
          { paddingTop: insets.top },
        ]}
      >
        <View style={styles.brand}>
          {isTallScreen && (
            <View style={styles.logo}>
              <GradientTile icon="voicemail" size={84} />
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
      {showsBenefits && (
        <RowGroup>
          {BENEFITS.map(({ name, icon, tone }) => (
            <ListItem
              key={name}
              leading={<IconTile icon={icon} tone={tone} size={isTallScreen ? 44 : 36} />}
              title={t(`welcome.benefits.${name}.title`)}
              subtitle={isTallScreen ? t(`welcome.benefits.${name}.description`) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { flexGrow: 1 },
  gradient: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.gutter,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  overlappedGradient: { marginBottom: -CARD_OVERLAP, paddingBottom: CARD_OVERLAP },
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  logo: { marginBottom: spacing.md },
}));
