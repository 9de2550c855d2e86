import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import type { ThemePreference } from './colors';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Belongs below `I18nextProvider`, because the fonts follow the language. */
export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const { language } = useTranslation().i18n;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => createTheme(colorScheme, language),
    [colorScheme, language],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
