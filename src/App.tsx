import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/context/servicesContext';
import { ThemeProvider, useColors } from '@/context/theme';
import { useStartup } from '@/hooks/useStartup';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ErrorBoundary } from '@/screens/ErrorBoundary';
import { StorageErrorScreen } from '@/screens/StorageErrorScreen';
import type { Services } from '@/services/services';

function ThemedApp({ services }: { services: Services }): ReactElement {
  const colors = useColors();
  const { startup, retry } = useStartup(services);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      {startup.status === 'failed' && <StorageErrorScreen error={startup.error} onRetry={retry} />}
      {startup.status === 'ready' && (
        <ServicesContext value={startup.services}>
          <QueryClientProvider client={startup.queryClient}>
            <ErrorBoundary>
              <AppNavigation />
            </ErrorBoundary>
          </QueryClientProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ThemedApp services={services} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
