import { useNavigation } from '@react-navigation/native';
import { isolateText, SECOND_MS, type AiDelivery, type AiRequest, type AiRequestOutcome } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels, useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useCanReadConversation } from '../hooks/conversation-access.hook';

const PURPOSE_ICONS = {
  customer_reply: 'chatbubble-ellipses-outline',
  preview: 'flask-outline',
  staff_assistant: 'person-outline',
  translation: 'language-outline',
} as const;

function joinDetails(details: (string | false | undefined)[]): string {
  return details.flatMap((detail) => (detail ? isolateText(detail) : [])).join(' · ');
}

function OutcomeBadge({ outcome }: { outcome: AiDelivery | AiRequestOutcome | 'sent' }): ReactNode {
  const { t } = useTranslation('consent');
  const label = t(`activity.outcomes.${outcome}`);
  if (outcome === 'sent') return <Badge label={label} icon="arrow-up" />;
  if (outcome === 'completed') return <Badge label={label} icon="checkmark" />;
  if (outcome === 'delivered') return <Badge label={label} icon="checkmark" tone="success" />;
  if (outcome === 'discarded') return <Badge label={label} icon="close" />;
  return <Badge label={label} icon="alert-circle-outline" tone="danger" />;
}

export function AiRequestRow({ request }: { request: AiRequest }): ReactNode {
  const { t } = useTranslation('consent');
  const navigation = useNavigation();
  const direction = useDirection();
  const { formatDateTime, formatNumber } = useProjectFormatters();
  const { conversationId, durationMs, messageIds } = request;
  const channelName = useChannels().data?.find(({ id }) => id === request.channelId)?.name;
  const requesterName = useStaffNames().get(request.userId ?? '');
  const canOpenConversation = useCanReadConversation(conversationId) && conversationId !== null;
  const outcome = request.delivery ?? request.outcome ?? 'sent';
  const cause = outcome === 'failed' ? request.failureCause : outcome;
  const hasCause = cause && cause !== 'sent' && cause !== 'completed' && cause !== 'delivered';
  const seconds = durationMs !== null && formatNumber(durationMs / SECOND_MS, { maximumSignificantDigits: 2 });

  return (
    <ListRow
      leading={<IconTile icon={PURPOSE_ICONS[request.purpose]} tone="assistant" />}
      onPress={canOpenConversation ? () => navigation.navigate('Conversation', { conversationId }) : undefined}
    >
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label">{t(`activity.purposes.${request.purpose}`)}</Text>
        <Text variant="caption" color="textMuted" direction={direction}>
          {formatDateTime(request.createdAt)}
        </Text>
      </Row>
      <Row gap="sm">
        <Text variant="secondary" color="textMuted" direction={direction} flex>
          {joinDetails([
            requesterName,
            channelName,
            messageIds.length > 0 && t('activity.messages', { count: messageIds.length }),
          ])}
        </Text>
        <OutcomeBadge outcome={outcome} />
      </Row>
      {hasCause && <Text variant="secondary">{t(`activity.causes.${cause}`)}</Text>}
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted" direction={direction}>
          {joinDetails([request.providerName, request.model, seconds && t('activity.duration', { seconds })])}
        </Text>
        {canOpenConversation && (
          <Text variant="caption" weight="semibold" color="primary">
            {t('activity.openConversation')}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
