import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '../ui';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
