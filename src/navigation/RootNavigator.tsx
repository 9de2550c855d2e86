import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStoreSelector } from '../hooks/app/useStoreSelector';
import { ProfileContext } from '../hooks/auth/useProfile';
import { useTheme } from '../hooks/theme/useTheme';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { ProfileRecoveryScreen } from '../screens/auth/ProfileRecoveryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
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

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const employeeId = useStoreSelector(state => state.auth.employeeId);
  const profile = useContext(ProfileContext);

  // The key discards all navigation and screen state when the employee changes.
  return (
    <NavigationContainer
      key={employeeId}
      ref={navigationRef}
      theme={navigationTheme}
    >
      {!employeeId && (
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </Stack.Navigator>
      )}
      {employeeId &&
        (profile ? <SignedInNavigator /> : <ProfileRecoveryScreen />)}
    </NavigationContainer>
  );
}
