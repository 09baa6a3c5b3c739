import type { Conversation, DraftSlot, RecordDraft, WithId } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Paragraph } from '@/components/ui/paragraph';
import { Text } from '@/components/ui/text';
import { AppointmentSheet } from '@/features/appointments/components/appointment-sheet';
import { useConversationTitle } from '@/features/conversations/hooks/conversation.hook';
import type { OpenRecord } from '@/features/conversations/hooks/open-records.hook';
import { getOrderChanges } from '@/features/conversations/services/get-order-changes';
import { getDraftMessagesQuery } from '@/features/conversations/services/record-draft.service';
import { useDraftConfirmation } from '@/features/notices/hooks/draft-confirmation.hook';
import { OrderSheet } from '@/features/orders/components/order-sheet';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';

interface DraftSheetProps {
  conversation: WithId<Conversation>;
  seenSequence: number;
  draft: RecordDraft;
  slot?: DraftSlot;
  /** The record that `draft` changes. Without it the form creates one. */
  record?: OpenRecord;
  onClose: () => void;
}

/** The record's form, filled from `draft`, below `children` and the customer's words. */
export function DraftSheet({
  conversation,
  seenSequence,
  draft,
  slot,
  record,
  onClose,
  children,
}: PropsWithChildren<DraftSheetProps>): ReactNode {
  const { t } = useTranslation('conversations');
  const { timezone } = useProject();
  const { data: messages = [] } = useLiveQuery(
    getDraftMessagesQuery(useProjectScope(), conversation.id, draft.firstSequence),
  );
  const sheetProps = {
    customer: { id: conversation.customerId, name: useConversationTitle(conversation) },
    conversationId: conversation.id,
    draft: useDraftConfirmation(conversation, draft.draftId, Math.max(seenSequence, draft.lastSequence)),
    onClose,
    children: (
      <>
        {children}
        <Card testID="customer-words" variant="filled">
          <Text variant="secondary" color="textMuted">
            {t('recordDraft.customerWords')}
          </Text>
          {[...messages].reverse().map(({ id, text, contentType }) => (
            <Paragraph key={id} selectable text={text || t(`contentTypes.${contentType}`)} />
          ))}
        </Card>
      </>
    ),
  };

  if (draft.kind === 'orders') {
    if (record && 'items' in record) {
      return <OrderSheet {...sheetProps} order={record} initialValues={getOrderChanges(record, draft, timezone)} />;
    }
    const { items, dueAt, fulfillment } = draft;
    return <OrderSheet {...sheetProps} initialValues={{ items, fulfillment, dueAt: dueAt ? new Date(dueAt) : null }} />;
  }
  const start = slot && new Date(slot.start) > new Date() ? new Date(slot.start) : undefined;
  if (record && 'start' in record) {
    const changes = slot && start && { start, staffId: slot.staffId };
    return <AppointmentSheet {...sheetProps} appointment={record} initialValues={changes} />;
  }
  const { durationMin } = draft;
  const service = draft.service || t('recordDraft.defaultService');
  return <AppointmentSheet {...sheetProps} initialValues={{ service, durationMin, start, staffId: slot?.staffId }} />;
}
