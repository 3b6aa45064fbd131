import type { ComponentType } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppHosts } from './components/app/AppHosts';
import { LaunchView } from './components/app/LaunchView';
import { LockGate } from './components/locks/LockGate';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useSettings } from './hooks/useSettings';
import { useStoreValue } from './hooks/useStoreValue';
import { AppNavigator } from './navigation/AppNavigator';
import type { Launch } from './services/launch';
import { messageOf } from './utils/errors';

interface AppProps {
  launch: Launch;
  hosts: ComponentType[];
}

export function App({ launch, hosts }: AppProps) {
  const { services, error } = useStoreValue(launch);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {services ? (
          <ServicesContext value={services}>
            <OpenApp hosts={hosts} />
          </ServicesContext>
        ) : (
          <ThemeProvider preference="system">
            <LaunchView error={error} onRetry={launch.retry} />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function OpenApp({ hosts }: Pick<AppProps, 'hosts'>) {
  const { theme } = useSettings();

  return (
    <ThemeProvider preference={theme}>
      <ErrorBoundary FallbackComponent={FailedApp}>
        <LockGate>
          <AppNavigator>
            <AppHosts />
          </AppNavigator>
        </LockGate>
        {hosts.map((Host, index) => (
          <Host key={index} />
        ))}
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function FailedApp({ error, resetErrorBoundary }: FallbackProps) {
  return <LaunchView error={messageOf(error)} onRetry={resetErrorBoundary} />;
}
