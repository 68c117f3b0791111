import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Network } from '../../api/line';
import type { LineForm } from '../../hooks/useLineForm';
import { createThemedStyles } from '../../theme';
import { FieldError, FilterChip, PhoneNumberField, SectionTitle } from '../ui';
import { DelayedNetworkNotice } from './DelayedNetworkNotice';

const NETWORKS: Network[] = ['tim', 'vodafone', 'wind_tre', 'iliad', 'other'];

export function LineFields({ form }: { form: LineForm }) {
  const { t } = useTranslation('setup');
  const styles = useStyles();

  function selectNetwork(network: Network) {
    // The iOS phone keypad has no key that closes it, and it would cover the notice.
    Keyboard.dismiss();
    form.changeNetwork(network);
  }

  return (
    <>
      <PhoneNumberField {...form.numberFieldProps} label={t('line.number')} />
      <SectionTitle title={t('line.network')} />
      <View role="radiogroup" aria-label={t('line.network')} style={styles.networks}>
        {NETWORKS.map((network) => (
          <View key={network} style={styles.network}>
            <FilterChip
              label={t(`networks.${network}`)}
              selected={network === form.network}
              onPress={() => selectNetwork(network)}
            />
          </View>
        ))}
      </View>
      {form.networkError !== null && (
        <View style={styles.error}>
          <FieldError message={form.networkError} />
        </View>
      )}
      <DelayedNetworkNotice network={form.network} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  networks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  network: { flexGrow: 1, minWidth: '25%' },
  error: { marginTop: -spacing.md, paddingHorizontal: spacing.xs },
}));
