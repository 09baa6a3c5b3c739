import { StyleSheet, type TextStyle } from 'react-native';
import type { ColorScheme, Theme } from './theme';
import { useTheme } from './theme.hook';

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

/**
 * Returns a function that compiles one style per argument list, of which there must be few. react-native-web caches the
 * class names of compiled styles, but converts an inline style, and all styles before it, on every render.
 */
export function createStyleVariants<Args extends (string | number | boolean | undefined)[], Style extends TextStyle>(
  factory: (...args: Args) => Style,
): (...args: Args) => Style {
  const cache: Record<string, Style> = {};
  return (...args) => (cache[args.join()] ??= StyleSheet.create({ style: factory(...args) }).style);
}
