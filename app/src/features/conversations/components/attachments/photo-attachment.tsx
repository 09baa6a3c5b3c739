import type { Attachment } from '@tafaddal/domain';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { LoadingState } from '@/components/ui/loading-state';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { useAttachmentUri, useOpenAttachment } from '@/features/conversations/hooks/attachment.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { MessageCard } from '../messages/message-card';
import { useStyles } from '../messages/message.styles';

export function PhotoAttachment({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const { data: uri, isError, refetch } = useAttachmentUri(attachment);
  const { openAttachment, isOpening } = useOpenAttachment(attachment);
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('contentTypes.image');
  // The app deletes the downloaded file itself; expo-image's disk cache would outlive a sign-out.
  const imageProps = { source: uri, accessibilityLabel: title, cachePolicy: 'memory', style: styles.fill } as const;

  if (isError) {
    const leading = <IconTile icon="refresh" tone="neutral" />;
    return <MessageCard leading={leading} title={title} subtitle={t('attachments.loadFailed')} onPress={refetch} />;
  }
  return (
    <>
      <Pressable
        aria-label={t('attachments.viewPhoto')}
        feedback="dim"
        disabled={!uri}
        onPress={() => setIsExpanded(true)}
        style={styles.photo}
      >
        {uri ? <Image {...imageProps} /> : <LoadingState />}
      </Pressable>
      {isExpanded && (
        <Sheet
          title={title}
          layout="fill"
          isFullScreen
          headerActions={
            <IconButton
              icon="download-outline"
              label={t('attachments.savePhoto')}
              isLoading={isOpening}
              onPress={openAttachment}
            />
          }
          onClose={() => setIsExpanded(false)}
        >
          <Image {...imageProps} contentFit="contain" />
        </Sheet>
      )}
    </>
  );
}
