import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { SpacingName } from '../../theme/theme';
import { useTheme } from '../../theme/use-theme.hook';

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
  const layout: ViewStyle = {
    flexDirection,
    alignItems: align,
    justifyContent: justify,
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    flex: flex ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', ...props }: StackProps): ReactNode {
  return <Stack flexDirection="row" align={align} {...props} />;
}

export function Column(props: StackProps): ReactNode {
  return <Stack flexDirection="column" {...props} />;
}
