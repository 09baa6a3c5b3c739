import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { Icon, type IconName } from './icon';
import { Column } from './stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.27, backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </Column>
  );
}
