import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IsCoveredContext } from '../../../src/components/feedback/IsCoveredContext';
import { ServicesContext } from '../../../src/hooks/app/useServices';
import { ToastContext } from '../../../src/hooks/feedback/useToast';
import { createI18n } from '../../../src/i18n/create-i18n';
import type { Services } from '../../../src/services/types';

export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const NAVIGATION_STATE = {
  routes: [{ name: 'Previous' }, { name: 'Template' }],
};

const Stack = createNativeStackNavigator();

/** The templates read only the network state and the clock. */
function createServicesStub(isOnline: boolean): Services {
  const subscribe = () => () => undefined;
  return {
    device: {
      network: { isOnline: () => isOnline, subscribe },
      lifecycle: { subscribe },
    },
    clock: {
      now: () => Date.parse('2027-01-07T14:00:00Z'),
      subscribe,
    },
    queries: { times: { toServerTime: (epochMs: number) => epochMs } },
  } as unknown as Services;
}

/** Renders `element` as the second screen of a stack. */
export function renderTemplate(
  element: ReactElement,
  { isOnline = true } = {},
) {
  const services = createServicesStub(isOnline);
  const i18n = createI18n('en');
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });

  function buildTree(isCovered: boolean) {
    return (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={i18n}>
              <IsCoveredContext value={isCovered}>
                <ToastContext value={jest.fn()}>
                  <NavigationContainer initialState={NAVIGATION_STATE}>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen name="Previous">
                        {() => <Text>{PREVIOUS_SCREEN_TEXT}</Text>}
                      </Stack.Screen>
                      <Stack.Screen name="Template">
                        {() => element}
                      </Stack.Screen>
                    </Stack.Navigator>
                  </NavigationContainer>
                </ToastContext>
              </IsCoveredContext>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    );
  }

  const { rerender } = render(buildTree(false));
  return {
    setIsCovered: (isCovered: boolean) => rerender(buildTree(isCovered)),
  };
}
