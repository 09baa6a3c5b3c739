import type { Attachment } from '@tafaddal/domain';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAttachmentUri } from '@/features/conversations/hooks/attachment.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from '../messages/message.styles';
import { FileAttachment } from './file-attachment';

interface PlayerControlsProps {
  caption: string;
  /** From 0 to 1. */
  progress?: number;
  isPlaying?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

function formatSeconds(seconds: number): string {
  const wholeSeconds = Number.isFinite(seconds) ? Math.round(seconds) : 0;
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

function PlayerControls({ caption, progress = 0, isPlaying, ...buttonProps }: PlayerControlsProps): ReactNode {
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
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

function AudioPlayer({ attachment, uri }: { attachment: Attachment; uri: string }): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player);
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

  // Older iOS releases cannot decode WhatsApp's Ogg Opus; another app can open the file.
  if (error) return <FileAttachment attachment={attachment} contentType="audio" />;
  return (
    <PlayerControls
      caption={isolateLtr(`${formatSeconds(currentTime)} / ${formatSeconds(duration)}`)}
      progress={currentTime / duration || 0}
      isPlaying={playing && !hasEnded}
      onPress={togglePlayback}
    />
  );
}

/** Downloads the recording on the first press, not when its bubble appears. */
export function VoiceNote({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('conversations');
  const [isRequested, setIsRequested] = useState(false);
  const { data: uri, isError, isFetching, refetch } = useAttachmentUri(attachment, isRequested);
  if (isRequested && uri) return <AudioPlayer attachment={attachment} uri={uri} />;
  return (
    <PlayerControls
      caption={t(isError ? 'attachments.loadFailed' : 'contentTypes.audio')}
      isLoading={isFetching}
      onPress={() => (isRequested ? refetch() : setIsRequested(true))}
    />
  );
}
