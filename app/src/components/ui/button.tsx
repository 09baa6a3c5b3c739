import type { ColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles } from './button.styles';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Spinner } from './spinner';
import { Text } from './text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'background',
  dangerOutline: 'danger',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

/** A button that a component such as EmptyState or Notice renders for its caller. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  /** Takes the remaining width of a row. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  isLoading,
  disabled,
  variant = 'primary',
  size = 'regular',
  flex,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled}
      // A loading button stays enabled, because disabling it would drop the keyboard focus.
      onPress={isLoading ? undefined : onPress}
      feedback={variant === 'primary' || variant === 'danger' ? 'dim' : 'highlight'}
      style={[styles.base, styles[size], styles[variant], flex && styles.flex, disabled && styles.disabled, style]}
      testID={testID}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={size === 'compact' ? 18 : 20} color={color} />
      )}
      <Text variant={size === 'compact' ? 'secondary' : 'body'} weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}
