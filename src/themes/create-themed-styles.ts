import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeContext, type Theme } from './theme';

/**
 * Returns a hook for a style sheet that depends on the theme. The sheet is
 * built once per theme and shared by all instances of the component.
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles() {
    const theme = useContext(ThemeContext);
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
