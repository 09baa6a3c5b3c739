import type { Attachment } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useAttachmentUri } from '@/features/conversations/hooks/attachment.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { FileAttachment } from './file-attachment';
import { PlayerControls, VoicePlayer } from './voice-player';

/** Downloads the recording on the first press, not when its bubble appears. */
export function VoiceNote({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('conversations');
  const [isRequested, setIsRequested] = useState(false);
  const { data: uri, isError, isFetching, refetch } = useAttachmentUri(attachment, isRequested);
  // Older iOS releases cannot decode WhatsApp's Ogg Opus; another app can open the file.
  const fallback = <FileAttachment attachment={attachment} contentType="audio" />;
  if (isRequested && uri) return <VoicePlayer uri={uri} fallback={fallback} />;
  return (
    <PlayerControls
      caption={isError ? t('attachments.loadFailed') : undefined}
      durationSeconds={attachment.durationSeconds}
      isLoading={isFetching}
      onPress={() => (isRequested ? refetch() : setIsRequested(true))}
    />
  );
}
