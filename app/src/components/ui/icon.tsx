import type { ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { ICON_GLYPHS } from '@/theme/icon-font';
import { useTheme } from '@/theme/theme.hook';
import { getGlyphStyle, useStyles } from './icon.styles';

/** An Ionicons name. A new one is accepted after `npm run build:icon-font`. */
export type IconName = keyof typeof ICON_GLYPHS;

const DIRECTIONAL_ICON =
  /^((arrow|chevron|caret)-(back|forward|undo|redo)|return-|send|log-in|log-out|exit|enter|open)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

/** `startApp` loads the font, so an icon is one text element and needs no loading state of its own. */
export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Text
      allowFontScaling={false}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.icon, getGlyphStyle(size, colors[color]), isMirrored && styles.mirrored]}
    >
      {String.fromCodePoint(ICON_GLYPHS[name])}
    </Text>
  );
}
