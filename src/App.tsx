import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { getAppRuntime } from './appRuntime';
import { OverlayProvider } from './contexts/OverlayContext';
import { QueryProvider } from './contexts/QueryProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { RootNavigator } from './routes/RootNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';
import type { AppServices } from './services/AppServices';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactNode {
  const { i18n, store, persistor } = getAppRuntime(services);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={error => services.crashReporter.reportError(error)}
          >
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <QueryProvider>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </QueryProvider>
              </PersistGate>
            </StoreProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
