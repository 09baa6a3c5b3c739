import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useDirection } from '../../infrastructure/i18n/locale.store';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/use-theme.hook';
import { useStyles } from './icon.styles';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON =
  /^((arrow|chevron|caret)-(back|forward|undo|redo)|return-|send|log-in|log-out|exit|enter|open)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'text', label }: IconProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[styles.icon, { width: size, height: size, lineHeight: size }, isMirrored && styles.mirrored]}
    />
  );
}
