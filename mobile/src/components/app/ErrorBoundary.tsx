import { Component, type PropsWithChildren } from 'react';

import { i18n } from '../../i18n';
import type { CrashReporter } from '../../services/types';
import { EmptyState, Screen } from '../ui';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;

/** Reports a rendering error and offers to mount its children again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.recordError(error);
  }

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
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
