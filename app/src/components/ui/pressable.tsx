import type { ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useStyles } from './pressable.styles';

/** ARIA activates these roles with Space, but react-native-web does so for buttons only. */
const SPACE_ACTIVATED_ROLES: Role[] = ['switch', 'radio', 'checkbox', 'tab', 'menuitem'];

interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** `highlight` tints a transparent control; `dim` fades one that has its own background. */
  feedback?: 'highlight' | 'dim';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Pressable({
  role = 'button',
  feedback = 'highlight',
  onPress,
  style,
  ...props
}: PressableProps): ReactNode {
  const styles = useStyles();
  return (
    <NativePressable
      role={role}
      onPress={() => onPress?.()}
      onKeyDown={(event) => {
        if (event.key !== ' ' || props.disabled || !SPACE_ACTIVATED_ROLES.includes(role)) return;
        event.preventDefault();
        onPress?.();
      }}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && !props.disabled && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
      {...props}
    />
  );
}
