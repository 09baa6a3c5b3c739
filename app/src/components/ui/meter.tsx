import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { useStyles } from './meter.styles';

/** A bar of `value` out of `limit`. It is decorative: the text beside it must state both. */
export function Meter({ value, limit, tone }: { value: number; limit: number; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  const percent = value >= limit ? 100 : Math.ceil((100 * value) / limit);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[background] }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[foreground] }]} />
    </View>
  );
}
