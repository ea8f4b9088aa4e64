import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { type ThemeColors, themes } from './themes';

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light.colors)),
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
