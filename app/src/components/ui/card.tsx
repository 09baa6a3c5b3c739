import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './card.styles';
import { Pressable } from './pressable';

interface CardProps {
  variant?: 'outlined' | 'filled' | 'highlighted';
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'outlined',
  onPress,
  label,
  style,
  ...props
}: PropsWithChildren<CardProps>): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Pressable {...props} aria-label={label} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}
