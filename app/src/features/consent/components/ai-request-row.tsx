import { useNavigation } from '@react-navigation/native';
import { canReadAllConversations, isolateText, SECOND_MS, type AiRequest } from '@tafaddal/domain';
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
import { useMember } from '@/infrastructure/session/session.hook';

const PURPOSE_ICONS = {
  customer_reply: 'chatbubble-ellipses-outline',
  preview: 'flask-outline',
  staff_assistant: 'person-outline',
  translation: 'language-outline',
} as const;

function joinDetails(details: (string | false | undefined)[]): string {
  return details.flatMap((detail) => (detail ? isolateText(detail) : [])).join(' · ');
}

function OutcomeBadge({ outcome }: Pick<AiRequest, 'outcome'>): ReactNode {
  const { t } = useTranslation('consent');
  const label = t(`activity.outcomes.${outcome ?? 'sent'}`);
  if (outcome === null) return <Badge label={label} icon="arrow-up" />;
  if (outcome === 'completed') return <Badge label={label} icon="checkmark" tone="success" />;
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
  const canOpenConversation = canReadAllConversations(useMember()) && conversationId !== null;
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
        <OutcomeBadge outcome={request.outcome} />
      </Row>
      <Text variant="caption" color="textMuted" direction={direction}>
        {joinDetails([request.providerName, request.model, seconds && t('activity.duration', { seconds })])}
      </Text>
    </ListRow>
  );
}
