import { isDisplayablePhoto, type Attachment, type MessageContentType } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { CONTENT_ICONS } from '../messages/message-appearance';
import { MessageCard } from '../messages/message-card';
import { FileAttachment } from './file-attachment';
import { PhotoAttachment } from './photo-attachment';
import { VoiceNote } from './voice-note';

interface MessageAttachmentProps {
  attachment: Attachment;
  contentType: MessageContentType;
}

export function MessageAttachment({ attachment, contentType }: MessageAttachmentProps): ReactNode {
  const { t } = useTranslation('conversations');
  if (attachment.state !== 'stored') {
    return (
      <MessageCard
        leading={<IconTile icon={CONTENT_ICONS[contentType]} tone="neutral" />}
        title={attachment.fileName ?? t(`contentTypes.${contentType}`)}
        subtitle={t(`attachments.${attachment.state}`)}
      />
    );
  }
  if (isDisplayablePhoto(attachment.mime)) return <PhotoAttachment attachment={attachment} />;
  if (attachment.mime.startsWith('audio/')) return <VoiceNote attachment={attachment} />;
  // A message with files of several types has the content type of its first one.
  return <FileAttachment attachment={attachment} contentType={attachment.fileName ? 'document' : contentType} />;
}
