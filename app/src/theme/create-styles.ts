import { StyleSheet } from 'react-native';
import type { ColorScheme, Theme } from './theme';
import { useTheme } from './use-theme.hook';

/** Returns a hook for the styles of the current theme. `factory` runs once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles => (cache[theme.colorScheme] ??= StyleSheet.create(factory(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
