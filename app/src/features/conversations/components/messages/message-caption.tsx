import type { Message } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { DELIVERY_APPEARANCE } from './message-appearance';
import { useStyles } from './message.styles';
import { ReplySources } from './reply-sources';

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
    isOutgoing &&
      t(message.failureCode === 'outcome_unknown' ? 'failures.unconfirmed' : `deliveryStates.${deliveryState}`),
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
      {message.sourceFaqIds.length > 0 && <ReplySources message={message} />}
    </>
  );
}
