import { BUSINESS_INFO_SOURCE_ID, type Message } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { DELIVERY_APPEARANCE } from './message-appearance';
import { useStyles } from './message.styles';

function ReplySource({ sourceId }: { sourceId: string }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'messages' });
  const styles = useStyles();
  const scope = useProjectScope();
  const isFaqEntry = sourceId !== BUSINESS_INFO_SOURCE_ID;
  const { data: faqEntry } = useLiveDocument(isFaqEntry ? getProjectDocument(scope, 'faqEntries', sourceId) : null);
  const faqLabel = faqEntry?.question ?? t(faqEntry === null ? 'deletedFaqSource' : 'faqSource');
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
      {t('source')}{' '}
      <Text variant="caption" color="primary">
        {isFaqEntry ? faqLabel : t('businessInfoSource')}
      </Text>
    </Text>
  );
}

/** The lines under a bubble: time, delivery state, reaction, and the sources of an assistant reply. */
export function MessageCaption({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatTime } = useProjectFormatters();
  const styles = useStyles();
  const { deliveryState, reaction } = message;
  const isOutgoing = message.sender !== 'customer';
  const details = [
    formatTime(message.sentAt),
    message.editedAt && t('messages.edited'),
    isOutgoing && t(`deliveryStates.${deliveryState}`),
  ];
  return (
    <>
      <Row gap="xs" style={styles.caption}>
        <Text variant="caption" color="textMuted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {isOutgoing && <Icon {...DELIVERY_APPEARANCE[deliveryState]} size={15} />}
        {reaction ? (
          <Text role="img" aria-label={t('messages.reaction', { reaction })}>
            {reaction}
          </Text>
        ) : null}
      </Row>
      {message.isAutomatic && (
        <Text variant="caption" color="textMuted" align="end" style={styles.caption}>
          {t('messages.automatic')}
        </Text>
      )}
      {message.sourceFaqIds.map((sourceId) => (
        <ReplySource key={sourceId} sourceId={sourceId} />
      ))}
    </>
  );
}
