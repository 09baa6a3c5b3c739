import { isolateText, isWebUrl, type Message, type MessageContentType, type MessageLocation } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { openLink } from '@/components/ui/open-link';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { createLazyComponent } from '@/navigation/lazy-component';
import { LinkPreviewCard } from './link-preview-card';
import { CONTENT_ICONS } from './message-appearance';
import { MessageCard } from './message-card';
import { MessageText } from './message-text';
import { ReferralCard } from './referral-card';

const MessageAttachment = createLazyComponent('MessageAttachment', ContentLabel);

function getMapUrl({ latitude, longitude }: MessageLocation): string {
  const coordinates = `${latitude},${longitude}`;
  return Platform.select({
    ios: `https://maps.apple.com/?q=${coordinates}`,
    android: `geo:${coordinates}?q=${coordinates}`,
    default: `https://www.google.com/maps/search/?api=1&query=${coordinates}`,
  });
}

function ContentLabel({ contentType }: { contentType: MessageContentType }): ReactNode {
  const { t } = useTranslation('conversations');
  return (
    <Row gap="xs">
      <Icon name={CONTENT_ICONS[contentType]} size={16} color="textMuted" />
      <Text variant="secondary" color="textMuted">
        {t(`contentTypes.${contentType}`)}
      </Text>
    </Row>
  );
}

export function MessageContent({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('conversations');
  const { contentType, attachments, location, linkPreview, text, earlierText } = message;
  const isSelfDescribing = contentType === 'text' || location !== null || attachments.length > 0;
  const hasLabel = !isSelfDescribing || contentType === 'story' || contentType === 'share';
  return (
    <>
      {message.referral && <ReferralCard referral={message.referral} />}
      {hasLabel && <ContentLabel contentType={contentType} />}
      {attachments.map((attachment) => (
        <MessageAttachment key={attachment.id} attachment={attachment} contentType={contentType} />
      ))}
      {location && (
        <MessageCard
          role="link"
          leading={<IconTile icon="location" tone="success" />}
          title={location.label ?? t('contentTypes.location')}
          subtitle={t('attachments.openMap')}
          onPress={() => openLink(getMapUrl(location))}
        />
      )}
      {text !== '' && text !== location?.label && <MessageText text={text} boldLines={message.boldLines} />}
      {earlierText && earlierText !== text ? (
        <Text variant="caption" color="textMuted">
          {t('messages.earlierText', { text: isolateText(earlierText) })}
        </Text>
      ) : null}
      {linkPreview && isWebUrl(linkPreview.url) && <LinkPreviewCard preview={linkPreview} />}
    </>
  );
}
