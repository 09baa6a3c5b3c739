import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { SpacingName } from '../../theme/theme';
import { useTheme } from '../../theme/use-theme.hook';
import { getAlignmentStyle, getSizingStyle } from './stack.styles';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: boolean;
  wrap?: boolean;
}

function Stack({
  flexDirection,
  gap,
  padding,
  align,
  justify,
  flex,
  wrap,
  style,
  ...props
}: StackProps & Pick<ViewStyle, 'flexDirection'>): ReactNode {
  const { spacing } = useTheme();
  const alignment = getAlignmentStyle(flexDirection, align, justify);
  const sizing = getSizingStyle(gap && spacing[gap], padding && spacing[padding], flex, wrap);
  return <View {...props} style={[alignment, sizing, style]} />;
}

export function Row({ align = 'center', ...props }: StackProps): ReactNode {
  return <Stack flexDirection="row" align={align} {...props} />;
}

export function Column(props: StackProps): ReactNode {
  return <Stack flexDirection="column" {...props} />;
}
