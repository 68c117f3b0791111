import { Component, type PropsWithChildren } from 'react';

import { QUERY_CACHE_KEY } from '../../api/queryPersistence';
import { i18n } from '../../i18n';
import type { Services } from '../../services/types';
import { EmptyState, Screen } from '../ui';

type ErrorBoundaryProps = PropsWithChildren<{ services: Services }>;

/** Reports a rendering error and offers to mount its children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.services.crashReporter.recordError(error);
  }

  private reloadApp = () => {
    // Cached data that caused the error would cause it again before any refetch.
    this.props.services.offlineCache.removeItem(QUERY_CACHE_KEY);
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('crash.title')}
          description={i18n.t('crash.description')}
          action={{
            label: i18n.t('crash.restart'),
            onPress: this.reloadApp,
          }}
        />
      </Screen>
    );
  }
}
