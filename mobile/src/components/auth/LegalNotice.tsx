import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenLegalPage } from '../../hooks/links';
import { createThemedStyles } from '../../theme';
import { Footnote, TextLink } from '../ui';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalNotice() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      <Footnote>{t('welcome.consent')}</Footnote>
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <TextLink
            key={page}
            variant="caption"
            label={t(`common:legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    // The touch targets overlap the sentence, so that the links read as its second line.
    marginTop: -spacing.md,
  },
}));
