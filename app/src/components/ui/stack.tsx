import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { SpacingName } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { getAlignmentStyle, getSizingStyle } from './stack.styles';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: boolean;
  wrap?: boolean;
}

function useStackProps(
  flexDirection: 'row' | 'column',
  {
    gap,
    padding,
    align = flexDirection === 'row' ? 'center' : undefined,
    justify,
    flex,
    wrap,
    style,
    ...props
  }: StackProps,
): ViewProps {
  const { spacing } = useTheme();
  const alignment = getAlignmentStyle(flexDirection, align, justify);
  const sizing = getSizingStyle(gap && spacing[gap], padding && spacing[padding], flex, wrap);
  return { ...props, style: [alignment, sizing, style] };
}

export function Row(props: StackProps): ReactNode {
  return <View {...useStackProps('row', props)} />;
}

export function Column(props: StackProps): ReactNode {
  return <View {...useStackProps('column', props)} />;
}
