import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../ui';

export function EmailField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation('auth');

  return (
    <TextField
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
