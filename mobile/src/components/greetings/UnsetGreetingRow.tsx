import { useTranslation } from 'react-i18next';

import type { GreetingTarget } from '../../api/greetings';
import { ListItem, Text } from '../ui';
import { useTargetPresentation } from './useTargetPresentation';

interface UnsetGreetingRowProps {
  target: GreetingTarget;
  onPress: () => void;
}

export function UnsetGreetingRow({ target, onPress }: UnsetGreetingRowProps) {
  const { t } = useTranslation('greetings', { keyPrefix: 'row' });
  const { title, tile } = useTargetPresentation(target);

  return (
    <ListItem
      title={title}
      subtitle={t('unset')}
      leading={tile}
      onPress={onPress}
      trailing={
        <Text variant="bodySmall" weight="semibold" color="primary">
          {t('create')}
        </Text>
      }
    />
  );
}
