import './i18n';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/app/ErrorBoundary';
import { ToastHost } from './components/ui';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesProvider } from './services/context';
import type { Services } from './services/types';
import { usePreferencesStore } from './store/preferences';
import { ThemeProvider } from './theme';

export function App({ services }: { services: Services }) {
  const isReady = useStartup(services);
  const themePreference = usePreferencesStore((state) => state.themePreference);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <ThemeProvider preference={themePreference}>
            <ErrorBoundary services={services}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
