import { hasUnansweredMessage, LIMITS, type Conversation, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useAndroidBack } from '@/components/ui/android-back.hook';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { BulkSelection } from '@/features/conversations/hooks/bulk-selection.hook';
import { useCloseConversations } from '@/features/conversations/hooks/close-conversations.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './conversation-row.styles';

interface BulkCloseBarProps {
  /** The loaded rows. A checked conversation that has left them is not closed. */
  rows: WithId<Conversation>[];
  selection: BulkSelection;
}

export function BulkCloseBar({
  rows,
  selection: { sequencesById, selectRows, endSelection },
}: BulkCloseBarProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const close = useCloseConversations();
  useAndroidBack(endSelection);
  const limit = LIMITS.conversationsPerClose;
  const openRows = rows.filter(({ status }) => status !== 'closed');
  const checkedRows = openRows.filter(({ id }) => sequencesById?.has(id));
  const isOverLimit = checkedRows.length > limit;

  async function closeCheckedRows(): Promise<void> {
    const unansweredCount = checkedRows.filter(hasUnansweredMessage).length;
    const isConfirmed =
      unansweredCount === 0 ||
      (await requestConfirmation({
        title: t('bulk.confirmTitle'),
        message: t('bulk.confirmMessage', { unansweredCount }),
        confirmLabel: t('bulk.close'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    const conversations = checkedRows.map(({ id }) => ({
      conversationId: id,
      lastSeenSequence: sequencesById?.get(id) ?? 0,
    }));
    close.mutate({ conversations }, { onSuccess: endSelection });
  }

  return (
    <Row gap="sm" wrap style={styles.bulkBar}>
      <Text flex role="status" variant="secondary" weight="semibold" color={isOverLimit ? 'danger' : 'text'}>
        {isOverLimit ? t('bulk.overLimit', { limit }) : t('bulk.selectedCount', { selectedCount: checkedRows.length })}
      </Text>
      <Button
        variant="text"
        size="compact"
        label={t('bulk.selectAll')}
        onPress={() => selectRows(openRows.slice(0, limit))}
      />
      <Button
        size="compact"
        label={t('bulk.close')}
        disabled={checkedRows.length === 0 || isOverLimit}
        isLoading={close.isPending}
        onPress={closeCheckedRows}
      />
    </Row>
  );
}
