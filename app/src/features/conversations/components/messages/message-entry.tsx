import { getQuotableExternalId, type Message } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { TimelineEntry } from '@/features/conversations/services/timeline';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { createLazyComponent } from '@/navigation/lazy-component';
import { DaySeparator } from './day-separator';
import { MessageCaption } from './message-caption';
import { MessageContent } from './message-content';
import { MessageFailure } from './message-failure';
import { MessageMenuTrigger } from './message-menu-trigger';
import { MessageQuote } from './message-quote';
import { useStyles } from './message.styles';

const UnsentFile = createLazyComponent('UnsentFile', () => null);

function SenderName({ message: { sender, senderUserId, remindedAppointmentId } }: { message: Message }): ReactNode {
  const { t } = useTranslation('conversations');
  const staffNames = useStaffNames();
  const isAssistant = sender === 'assistant';
  const employeeName = senderUserId
    ? staffNames.get(senderUserId) || t('messages.employee')
    : t(remindedAppointmentId ? 'messages.reminder' : 'messages.providerApp');
  return (
    <Row gap="xs">
      {isAssistant && <Icon name="sparkles" size={13} color="assistant" />}
      <Text variant="caption" weight="semibold" color={isAssistant ? 'assistant' : 'primary'} numberOfLines={1}>
        {isAssistant ? t('statuses.bot') : employeeName}
      </Text>
    </Row>
  );
}

/** One message, with the day separator before it and the handover marker after it. */
export const MessageEntry = memo(function MessageEntry({
  message,
  send,
  quotedMessage,
  startsDay,
  handoverReason,
  elementId,
  canQuote,
  onOpenMenu,
}: TimelineEntry & {
  startsDay: boolean;
  elementId: string;
  canQuote: boolean;
  onOpenMenu: (messageId: string) => void;
}): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const isOutgoing = message.sender !== 'customer';
  const hasFailed = isOutgoing && message.deliveryState === 'failed';
  const hasMenu = message.text || (canQuote && getQuotableExternalId(message));

  return (
    <View id={elementId} style={styles.entry}>
      {startsDay && <DaySeparator instant={message.sentAt} />}
      <View testID="message" style={isOutgoing ? styles.outgoing : styles.incoming}>
        <MessageMenuTrigger isOutgoing={isOutgoing} onOpen={hasMenu ? () => onOpenMenu(message.id) : undefined}>
          <View style={[styles.bubble, styles[message.sender], hasFailed && styles.failed]}>
            {isOutgoing && <SenderName message={message} />}
            {message.quotedExternalId ? <MessageQuote message={quotedMessage} /> : null}
            {send?.quote && <MessageQuote message={send.quote} />}
            {send?.files.map((file) => (
              <UnsentFile key={file.attachmentId} file={file} imageStyle={styles.photo} />
            ))}
            <MessageContent message={message} />
          </View>
        </MessageMenuTrigger>
        <MessageCaption message={message} />
        {hasFailed && <MessageFailure key={message.id} message={message} send={send} />}
      </View>
      {handoverReason && (
        <Row gap="xs" style={styles.handover}>
          <Icon name="swap-horizontal" size={13} color="warning" />
          <Text variant="caption" color="warning">
            {t('messages.handover', { reason: t(`handoverReasons.${handoverReason}`) })}
          </Text>
        </Row>
      )}
    </View>
  );
});
