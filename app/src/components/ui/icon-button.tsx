import type { ColorName } from '@tafaddal/domain';
import { memo, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { useStyles } from './icon-button.styles';
import { Pressable } from './pressable';
import { Spinner } from './spinner';

const ICON_COLORS = { plain: 'text', primary: 'onPrimary', tinted: 'primary', danger: 'background' } satisfies Record<
  string,
  ColorName
>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isLoading?: boolean;
  disabled?: boolean;
  ref?: Ref<View>;
  testID?: string;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isLoading,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      feedback={variant === 'plain' ? 'highlight' : 'dim'}
      style={[styles.base, variant !== 'plain' && styles[variant], props.disabled && styles.disabled]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
    </Pressable>
  );
});
