import { useNavigation } from '@react-navigation/native';
import type { UnansweredQuestion } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

interface UnansweredQuestionRowProps {
  item: UnansweredQuestion;
  onAdd: () => void;
  onDismissed: () => Promise<unknown>;
}

export function UnansweredQuestionRow({ item, onAdd, onDismissed }: UnansweredQuestionRowProps): ReactNode {
  const { t } = useTranslation('knowledge', { keyPrefix: 'unanswered' });
  const navigation = useNavigation();
  const { formatRelativeDay } = useProjectFormatters();
  const { conversationId, messageId, question, staffReply, askedAt } = item;
  const dismissal = useOperation('dismissUnansweredQuestion', { onError: showErrorToast, onSettled: onDismissed });
  return (
    <ListRow testID="unanswered-question" title={question} lineCount={3}>
      <Column gap="sm">
        <Column>
          <Text variant="caption" weight="semibold" color={staffReply ? 'primary' : 'textMuted'}>
            {t(staffReply ? 'staffReply' : 'noReply')}
          </Text>
          {staffReply ? (
            <Text variant="secondary" numberOfLines={3}>
              {staffReply}
            </Text>
          ) : null}
        </Column>
        <Row wrap gap="xs">
          <Text flex variant="caption" color="textMuted">
            {formatRelativeDay(new Date(askedAt))}
          </Text>
          <IconButton
            icon="chatbubble-outline"
            color="textMuted"
            label={t('openConversation')}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
          <Button
            label={t('dismiss')}
            variant="text"
            size="compact"
            // The list reuses a row for another question.
            isLoading={dismissal.isPending && dismissal.variables.messageId === messageId}
            onPress={() => dismissal.mutate({ conversationId, messageId })}
          />
          <Button label={t('add')} variant="secondary" size="compact" onPress={onAdd} />
        </Row>
      </Column>
    </ListRow>
  );
}
