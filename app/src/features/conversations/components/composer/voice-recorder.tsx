import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useVoiceRecording } from '@/features/conversations/hooks/voice-recording.hook';
import type { ReplyTarget } from '@/features/conversations/services/drafts.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { formatSeconds } from '../attachments/voice-player';
import { useStyles } from './composer-tools.styles';

/** Replaces the composer's input while it records. */
export function VoiceRecorder({ target, onClose }: { target: ReplyTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'composer' });
  const styles = useStyles();
  const { status, elapsedSeconds, saveRecording, discardRecording } = useVoiceRecording(target, onClose);
  const hasFailed = status === 'failed';
  return (
    <Row gap="xs">
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('remove.audio')}
        disabled={status === 'saving'}
        onPress={discardRecording}
      />
      <Row gap="sm" style={styles.recorder}>
        {status === 'recording' && <Icon name="ellipse" size={12} color="danger" />}
        <Column flex>
          <Text role="status" variant="secondary" color={hasFailed ? 'danger' : 'textMuted'}>
            {t(`recorder.${status}`)}
          </Text>
        </Column>
        {status === 'recording' && (
          <Text role="timer" weight="semibold">
            {formatSeconds(elapsedSeconds)}
          </Text>
        )}
      </Row>
      <IconButton
        variant="primary"
        icon={hasFailed ? 'refresh' : 'stop'}
        label={t(hasFailed ? 'recorder.retry' : 'recorder.stop')}
        isLoading={status === 'starting' || status === 'saving'}
        onPress={saveRecording}
      />
    </Row>
  );
}
