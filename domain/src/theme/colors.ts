// JSON, because Expo's loader of app.config.ts cannot import TypeScript.
import colorTokens from './color-tokens.json';

export type Colors = typeof colorTokens.light;
export type ColorName = keyof Colors;

export const lightColors: Colors = colorTokens.light;
export const darkColors: Colors = colorTokens.dark;

function createRule(colors: Colors): string {
  const declarations = Object.entries(colors).map(
    ([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}`,
  );
  return `:root,:host{${declarations.join(';')}}`;
}

/** Declares each colour token as a CSS custom property, such as `--text-muted`, in both colour schemes. */
export function createColorStyleSheet(): string {
  return `${createRule(lightColors)}@media (prefers-color-scheme:dark){${createRule(darkColors)}}`;
}
