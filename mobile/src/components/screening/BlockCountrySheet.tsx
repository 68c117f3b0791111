import { useTranslation } from 'react-i18next';

import type { Country } from '../../api/blockedPrefixes';
import { useBlockPrefix, useCountries } from '../../hooks/blockedPrefixes';
import { Banner, ConfirmSheet, showToast } from '../ui';

interface BlockCountrySheetProps {
  country: Country;
  onClose: () => void;
  onBlocked: () => void;
}

export function BlockCountrySheet({ country, onClose, onBlocked }: BlockCountrySheetProps) {
  const { t } = useTranslation('screening');
  const blockPrefix = useBlockPrefix();
  const { data: countries = [] } = useCountries();
  const namesWithSamePrefix = countries
    .filter(({ prefix, region }) => prefix === country.prefix && region !== country.region)
    .map(({ name }) => name);

  function handleBlocked() {
    showToast(t('prefixes.success'), 'success');
    onClose();
    onBlocked();
  }

  return (
    <ConfirmSheet
      visible
      title={t('countries.confirmTitle', { name: country.name })}
      description={t('countries.confirmDescription', { prefix: country.prefix })}
      confirmLabel={t('addPrefix.confirm')}
      loading={blockPrefix.isPending}
      onConfirm={() => blockPrefix.mutate(country.prefix, { onSuccess: handleBlocked })}
      onClose={onClose}
    >
      {namesWithSamePrefix.length > 0 && (
        <Banner
          icon="earth"
          message={t('countries.sharedPrefix', { names: namesWithSamePrefix.join(', ') })}
        />
      )}
    </ConfirmSheet>
  );
}
