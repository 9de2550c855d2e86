import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { ToastProvider } from './src/components/feedback/ToastProvider';
import type { Device } from './src/device/device';
import { ServicesContext } from './src/hooks/app/useServices';
import { useServicesLoader } from './src/hooks/app/useServicesLoader';
import { ProfileContext } from './src/hooks/auth/useProfile';
import { createI18n } from './src/i18n/create-i18n';
import { pickLanguage } from './src/i18n/languages';
import { navigationRef } from './src/navigation/navigation-ref';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LockGate } from './src/screens/auth/LockGate';
import { StartupFailureScreen } from './src/screens/auth/StartupFailureScreen';
import type { Services } from './src/services/types';
import { ThemeProvider } from './src/themes/ThemeProvider';

interface AppProps {
  device: Device;
}

export function App({ device }: AppProps) {
  const loader = useServicesLoader(device);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {loader.status === 'ready' && <LoadedApp services={loader.services} />}
      {loader.status === 'failed' && (
        <FailedApp device={device} onRetry={loader.retry} />
      )}
    </SafeAreaProvider>
  );
}

function LoadedApp({ services }: { services: Services }) {
  const { device, store } = services;
  const theme = useSyncExternalStore(
    store.subscribe,
    () => store.getState().preferences.theme,
  );
  const profile = useSyncExternalStore(
    services.offlineStore.subscribe,
    services.offlineStore.getProfile,
  );
  useEffect(() => device.system.setColorScheme(theme), [device, theme]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={services.i18n}>
            <ThemeProvider preference={theme}>
              <ProfileContext value={profile}>
                <ErrorBoundary>
                  <LockGate>
                    <ToastProvider navigationRef={navigationRef}>
                      <RootNavigator />
                    </ToastProvider>
                  </LockGate>
                </ErrorBoundary>
              </ProfileContext>
            </ThemeProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

/** The preferences are unreadable here, so the phone's language applies. */
function FailedApp({ device, onRetry }: AppProps & { onRetry(): void }) {
  const [i18n] = useState(() =>
    createI18n(pickLanguage(device.system.getLanguageTags())),
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference="dark">
        <StartupFailureScreen onRetry={onRetry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
