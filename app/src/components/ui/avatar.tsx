import type { ChannelKind } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { getCircleStyle, getInitialStyle, useStyles } from './avatar.styles';
import { ChannelIcon } from './channel-icon';
import { Icon } from './icon';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'assistant'];
const ABBREVIATED_TITLE = /^\p{L}{1,4}\.\s+/u;

function getAvatarTone(seed: string): Tone {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

interface AvatarProps {
  /** A name without letters, such as a phone number, shows a person icon. */
  name: string | null;
  /** A stable id that selects the tint. Defaults to `name`. */
  seed?: string;
  channelKind?: ChannelKind;
  size?: number;
}

export function Avatar({ name, seed, channelKind, size = 44 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[getAvatarTone(seed ?? name ?? '')];
  const initial = name?.replace(ABBREVIATED_TITLE, '').match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View style={[styles.circle, getCircleStyle(size, colors[background])]}>
      {initial ? (
        <Text aria-hidden allowFontScaling={false} weight="semibold" color={foreground} style={getInitialStyle(size)}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={Math.round(size * 0.45)} color={foreground} />
      )}
      {channelKind && (
        <View style={styles.channelMark}>
          <ChannelIcon kind={channelKind} size={15} isLabelled />
        </View>
      )}
    </View>
  );
}
