import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  description: string;
}

export function ErrorState({ onRetry, title, description }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);

  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title ?? t('loadError.title')}
      description={description}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
