import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from '../messages/message.styles';

const PLAYBACK_RATES = [1, 1.5, 2];

interface PlayerControlsProps {
  /** Defaults to the length, or else to the content type. */
  caption?: string;
  durationSeconds?: number;
  /** From 0 to 1. */
  progress?: number;
  isPlaying?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function formatSeconds(seconds: number): string {
  const wholeSeconds = Number.isFinite(seconds) ? Math.round(seconds) : 0;
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function PlayerControls({
  caption,
  durationSeconds,
  progress = 0,
  isPlaying,
  children,
  ...buttonProps
}: PropsWithChildren<PlayerControlsProps>): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const action = isPlaying ? 'pause' : 'play';
  return (
    <Row gap="md" style={styles.voiceNote}>
      <IconButton {...buttonProps} variant="primary" icon={action} label={t(`attachments.${action}`)} />
      <Column flex gap="xs">
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${progress * 100}%` }]} />
        </View>
        <Text variant="caption" color="textMuted">
          {caption ?? (durationSeconds ? formatSeconds(durationSeconds) : t('contentTypes.audio'))}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** Plays from the mount on. Renders `fallback` if the device cannot decode the file. */
export function VoicePlayer({ uri, fallback }: { uri: string; fallback: ReactNode }): ReactNode {
  const { t } = useTranslation('conversations');
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
  const [playbackRate, setPlaybackRate] = useState(1);
  const hasEnded = duration > 0 && currentTime >= duration;

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true });
    player.play();
  }, [player]);

  async function togglePlayback(): Promise<void> {
    if (playing && !hasEnded) return player.pause();
    if (hasEnded) await player.seekTo(0);
    player.play();
  }

  function selectNextRate(): void {
    const nextRate = PLAYBACK_RATES.find((rate) => rate > playbackRate) ?? 1;
    player.setPlaybackRate(nextRate, 'high');
    setPlaybackRate(nextRate);
  }

  if (error) return fallback;
  return (
    <PlayerControls
      caption={isolateLtr(`${formatSeconds(currentTime)} / ${formatSeconds(duration)}`)}
      progress={currentTime / duration || 0}
      isPlaying={playing && !hasEnded}
      onPress={togglePlayback}
    >
      <Chip
        label={t('attachments.speed', { rate: playbackRate })}
        shortLabel={isolateLtr(`${playbackRate}×`)}
        onPress={selectNextRate}
      />
    </PlayerControls>
  );
}
