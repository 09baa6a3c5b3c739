import { isolateDigitGroups, type ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getSentenceDirection, type Direction } from '@/infrastructure/i18n/direction';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { getColorStyle, useStyles } from './text.styles';

const LIMITED_FONT_SCALE = 1.25;

interface TextProps extends NativeTextProps {
  variant?: keyof Theme['typography'];
  color?: ColorName;
  weight?: keyof Theme['fonts'];
  /** Relative to the layout direction, whatever the direction of the text itself. */
  align?: keyof Theme['textAlign'];
  /** Defaults to the direction of the first letter. */
  direction?: Direction;
  /** Takes the remaining width of a row. */
  flex?: boolean;
  /** For a bar or a unit, which cannot wrap: a phone's text size setting enlarges the text only slightly. */
  hasLimitedScale?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  direction,
  flex,
  hasLimitedScale = variant === 'title',
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  // Unlike iOS and Android, a browser takes the direction from the first letter even if that letter is isolated.
  const textDirection = direction ?? (typeof children === 'string' ? getSentenceDirection(children) : null);
  return (
    <NativeText
      maxFontSizeMultiplier={hasLimitedScale ? LIMITED_FONT_SCALE : undefined}
      {...props}
      style={[
        styles.base,
        styles[variant],
        styles[align],
        weight && styles[weight],
        textDirection && styles[textDirection],
        flex && styles.flex,
        getColorStyle(colors[color]),
        style,
      ]}
    >
      {typeof children === 'string' ? isolateDigitGroups(children) : children}
    </NativeText>
  );
}
