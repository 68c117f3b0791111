import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Screen } from '../../components/ui';

export function UnsupportedDeviceScreen() {
  const { t } = useTranslation('setup');

  return (
    <Screen contentStyle={styles.content}>
      <EmptyState icon="cellphone" {...t('unsupportedDevice', { returnObjects: true })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center' },
});
