import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Device } from './src/device/device';
import { ServicesContext } from './src/hooks/app/useServices';
import { useServicesLoader } from './src/hooks/app/useServicesLoader';
import { ProfileContext } from './src/hooks/auth/useProfile';
import { SignInScreen } from './src/screens/auth/SignInScreen';
import type { Services } from './src/services/types';

function LoadedApp({ services }: { services: Services }) {
  const profile = useSyncExternalStore(
    services.profile.subscribe,
    services.profile.getProfile,
  );
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <ProfileContext value={profile}>
            <SignInScreen />
          </ProfileContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function App({ device }: { device: Device }) {
  const loader = useServicesLoader(device);
  return (
    <SafeAreaProvider>
      {loader.status === 'ready' && <LoadedApp services={loader.services} />}
    </SafeAreaProvider>
  );
}
