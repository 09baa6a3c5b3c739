import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme/theme.hook';
import { getBackgroundStyle, useStyles } from './badge.styles';
import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** More items exist than were counted. */
  isLowerBound?: boolean;
  tone?: 'primary' | 'danger';
  /** What a screen reader announces in place of the bare number. */
  label?: string;
}

export function CountBadge({ count, isLowerBound, tone = 'primary', label }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View role={label ? 'img' : undefined} aria-label={label} style={[styles.count, getBackgroundStyle(colors[tone])]}>
      <Text hasLimitedScale variant="caption" weight="semibold" color="onPrimary" align="center" direction="ltr">
        {isLowerBound || count > MAX_DISPLAYED_COUNT ? `${Math.min(count, MAX_DISPLAYED_COUNT)}+` : count}
      </Text>
    </View>
  );
}
