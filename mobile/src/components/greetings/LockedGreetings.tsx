import { useTranslation } from 'react-i18next';

import type { Greeting } from '../../api/greetings';
import { useRights } from '../../hooks/me';
import { createThemedStyles } from '../../theme';
import { OfflineBanner } from '../OfflineBanner';
import { RowGroup, SectionTitle, Text } from '../ui';
import { DefaultGreetingCard } from './DefaultGreetingCard';
import { DeleteGreetingButton } from './DeleteGreetingButton';
import { GreetingCard } from './GreetingCard';
import { GreetingRow } from './GreetingRow';
import { UpgradePrompt } from './UpgradePrompt';

/** The tab of a Basic or expired account. `greetings` were saved on Premium and are unused. */
export function LockedGreetings({ greetings }: { greetings: Greeting[] }) {
  const { t } = useTranslation('greetings');
  const styles = useStyles();
  const { isActive } = useRights();

  return (
    <>
      <OfflineBanner />
      {isActive ? (
        <DefaultGreetingCard />
      ) : (
        <GreetingCard
          caption={t('expired.caption')}
          text={t('quote', { text: t('expired.prompt') })}
        />
      )}
      <UpgradePrompt />
      {greetings.length > 0 && (
        <>
          <SectionTitle title={t('unused.title')} />
          <Text variant="bodySmall" color="textSecondary" style={styles.note}>
            {t('unused.description')}
          </Text>
          <RowGroup>
            {greetings.map((greeting) => (
              <GreetingRow
                key={greeting.id}
                greeting={greeting}
                action={isActive && <DeleteGreetingButton greeting={greeting} />}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { paddingHorizontal: spacing.xs },
}));
