import { useIsFocused } from '@react-navigation/native';
import type { UnansweredQuestion } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { FaqEntrySheet } from '../components/faq-entry-sheet';
import { UnansweredQuestionRow } from '../components/unanswered-question-row';

export function UnansweredQuestionsScreen({ navigation }: StackScreenProps<'UnansweredQuestions'>): ReactNode {
  const { t } = useTranslation(['knowledge', 'navigation']);
  const { data, error, refetch } = useOperationQuery('listUnansweredQuestions', {}, { subscribed: useIsFocused() });
  const [selectedItem, setSelectedItem] = useState<UnansweredQuestion | null>(null);

  function closeSheet(): void {
    setSelectedItem(null);
    void refetch();
  }

  return (
    <ListScreen
      header={<ScreenHeader title={t('navigation:titles.UnansweredQuestions')} onBack={navigation.goBack} />}
      toolbar={
        Boolean(data?.questions.length) && (
          <Text variant="secondary" color="textMuted">
            {t('unanswered.description')}
          </Text>
        )
      }
      query={{ data: data?.questions, error, refetch }}
      keyExtractor={({ conversationId, messageId }) => `${conversationId}/${messageId}`}
      renderItem={({ item }) => (
        <UnansweredQuestionRow item={item} onAdd={() => setSelectedItem(item)} onDismissed={() => refetch()} />
      )}
      ListFooterComponent={
        data?.hasMore ? (
          <Column padding="lg">
            <Text variant="secondary" color="textMuted" align="center">
              {t('unanswered.more')}
            </Text>
          </Column>
        ) : null
      }
      emptyState={
        <EmptyState
          icon="sparkles"
          tone="assistant"
          title={t('unanswered.emptyTitle')}
          message={t('unanswered.emptyMessage')}
        />
      }
    >
      {selectedItem && (
        <FaqEntrySheet
          initialQuestion={selectedItem.question}
          initialAnswer={selectedItem.staffReply}
          answeredQuestion={{ conversationId: selectedItem.conversationId, messageId: selectedItem.messageId }}
          onClose={closeSheet}
        />
      )}
    </ListScreen>
  );
}
