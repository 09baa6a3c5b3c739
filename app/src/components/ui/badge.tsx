import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { getBackgroundStyle, useStyles } from './badge.styles';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  testID?: string;
}

export function Badge({ label, icon, tone = 'neutral', testID }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, getBackgroundStyle(colors[background])]} testID={testID}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
