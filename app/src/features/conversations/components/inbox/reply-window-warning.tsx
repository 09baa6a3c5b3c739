import { getRemainingReplyWindowMs, HOUR_MS, MINUTE_MS, type Conversation } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannel } from '@/infrastructure/session/directory.hook';

const WARNING_THRESHOLD_MS = 6 * HOUR_MS;

export function ReplyWindowWarning({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'waiting' });
  const { formatDuration } = useFormatters();
  const channel = useChannel(conversation.channelId);
  const remainingMs = useClockValue(
    (now) => Math.ceil(getRemainingReplyWindowMs(conversation, now, channel) / MINUTE_MS) * MINUTE_MS,
  );
  if (remainingMs > WARNING_THRESHOLD_MS) return null;
  return (
    <Row gap="xs">
      <Icon name="hourglass-outline" size={13} color="warning" />
      <Text variant="caption" weight="semibold" color="warning">
        {remainingMs > 0 ? t('windowEnding', { duration: formatDuration(remainingMs) }) : t('windowEnded')}
      </Text>
    </Row>
  );
}
