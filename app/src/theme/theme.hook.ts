import { createContext, use } from 'react';
import { THEMES, type Theme } from './theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
