import type { Theme } from './theme';

/** Themes what the browser draws: the overscroll area, the scrollbars and the pickers. */
export function applySystemTheme(theme: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = theme.colorScheme;
  style.backgroundColor = theme.colors.background;
  style.scrollbarColor = `${theme.colors.border} transparent`;
}
