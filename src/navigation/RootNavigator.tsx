import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useDevice } from '../hooks/app/useDevice';
import { useStoreSelector } from '../hooks/app/useStoreSelector';
import { ProfileContext } from '../hooks/auth/useProfile';
import { useTheme } from '../hooks/theme/useTheme';
import type { PendingCode } from '../redux/auth-slice';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { DeviceLockOffer } from '../screens/auth/DeviceLockOffer';
import { ProfileRecoveryScreen } from '../screens/auth/ProfileRecoveryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { LeaverProvider } from '../screens/leaver/LeaverProvider';
import type { Theme } from '../themes/theme';
import { navigationRef } from './navigation-ref';
import { SignedInNavigator } from './SignedInNavigator';
import { STACK_SCREEN_OPTIONS, Stack } from './Stack';

function toNavigationTheme({ colorScheme, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.page,
      text: colors.text,
    },
  };
}

/** The system can close the app while its user reads the mail. */
function restoreCodeEntry(pendingCode: PendingCode | null, now: number) {
  if (!pendingCode || pendingCode.expiresAt <= now) {
    return undefined;
  }
  const params = { email: pendingCode.email };
  return { routes: [{ name: 'SignIn' }, { name: 'CodeEntry', params }] };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const employeeId = useStoreSelector(state => state.auth.employeeId);
  const pendingCode = useStoreSelector(state => state.auth.pendingCode);
  const { clock } = useDevice();
  const profile = useContext(ProfileContext);

  // The key discards all navigation and screen state when the employee changes.
  return (
    <NavigationContainer
      key={employeeId}
      ref={navigationRef}
      theme={navigationTheme}
      initialState={restoreCodeEntry(pendingCode, clock.now())}
    >
      {!employeeId && (
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          <Stack.Screen name="Activation" component={ActivationScreen} />
        </Stack.Navigator>
      )}
      {employeeId && !profile && <ProfileRecoveryScreen />}
      {employeeId && profile && (
        <LeaverProvider>
          <SignedInNavigator />
          <DeviceLockOffer />
        </LeaverProvider>
      )}
    </NavigationContainer>
  );
}
