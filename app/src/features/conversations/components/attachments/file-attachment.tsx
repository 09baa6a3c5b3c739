import type { Attachment, MessageContentType } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { useOpenAttachment } from '@/features/conversations/hooks/attachment.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { CONTENT_ICONS } from '../messages/message-appearance';
import { MessageCard } from '../messages/message-card';

interface FileAttachmentProps {
  attachment: Attachment;
  contentType: MessageContentType;
}

export function FileAttachment({ attachment, contentType }: FileAttachmentProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { openAttachment, isOpening } = useOpenAttachment(attachment);
  return (
    <MessageCard
      leading={<IconTile icon={CONTENT_ICONS[contentType]} />}
      title={attachment.fileName ?? t(`contentTypes.${contentType}`)}
      subtitle={t(isOpening ? 'attachments.pending' : 'attachments.openFile')}
      onPress={openAttachment}
    />
  );
}
