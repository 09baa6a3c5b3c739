import { darkColors, lightColors, type ColorName, type Colors } from '@tafaddal/domain';
import { Platform, type TextStyle } from 'react-native';

export const FONT_NAMES = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
  icons: 'ionicons',
};

// The browser paints with the fallback until the font file arrives.
const FONT_FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });
const fonts = { regular: FONT_NAMES.regular + FONT_FALLBACK, semibold: FONT_NAMES.semibold + FONT_FALLBACK };

const tokens = {
  fonts,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { control: 8, card: 12, dialog: 16, pill: 999 },
  sizes: {
    touchTarget: 44,
    control: 48,
    selectionBar: 3,
    list: 350,
    form: 440,
    sheet: 480,
    content: 760,
    wideContent: 1120,
  },
  // A line height below 1.5 times the font size clips the dots of a final ي, which then reads as ى.
  typography: {
    display: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 40 },
    title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 36 },
    heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 26 },
    label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 24 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 24 },
    secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  },
  // React Native mirrors `left` and `right` in a right-to-left layout; react-native-web mirrors `start` and `end`.
  textAlign: {
    start: Platform.select({ web: 'start', default: 'left' }) as TextStyle['textAlign'],
    center: 'center' as const,
    end: Platform.select({ web: 'end', default: 'right' }) as TextStyle['textAlign'],
  },
};

export type ColorScheme = 'light' | 'dark';
export type Theme = typeof tokens & { colorScheme: ColorScheme; colors: Colors };
export type SpacingName = keyof Theme['spacing'];

export const THEMES: Record<ColorScheme, Theme> = {
  light: { ...tokens, colorScheme: 'light', colors: lightColors },
  dark: { ...tokens, colorScheme: 'dark', colors: darkColors },
};

/** Foreground and background pairs with a contrast of at least 4.5 in both themes. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  assistant: { foreground: 'assistant', background: 'assistantTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
