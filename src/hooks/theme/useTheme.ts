import { useContext } from 'react';
import { ThemeContext, type Theme } from '../../themes/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
