import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  description?: string;
  retrying?: boolean;
}

export function ErrorState({ onRetry, title, description, retrying }: ErrorStateProps) {
  const { t } = useTranslation('ui');

  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title ?? t('loadError.title')}
      description={description ?? t('loadError.description')}
      action={{ label: t('retry'), onPress: onRetry, loading: retrying }}
    />
  );
}
