import { type Conversation, type DraftSlot, type RecordDraft, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { showErrorToast } from '@/components/ui/toast.store';
import { useRecordDraft } from '@/features/conversations/hooks/record-draft.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { DraftCard } from './draft-card';
import { DraftSheet } from './draft-sheet';

interface ConversationDraftProps {
  conversation: WithId<Conversation>;
  seenSequence: number;
}

/** The open draft's card, and its form, which keeps the draft and the `seenSequence` that it was opened with. */
export function ConversationDraft({ conversation, seenSequence }: ConversationDraftProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'recordDraft' });
  const draft = useRecordDraft(conversation);
  const dismissDraft = useOperation('dismissRecordDraft', { onError: showErrorToast });
  const [form, setForm] = useState<{ draft: RecordDraft; slot?: DraftSlot; seenSequence: number } | null>(null);

  async function replaceForm(newDraft: RecordDraft): Promise<void> {
    const slot = newDraft.kind === 'appointments' ? newDraft.slots[0] : undefined;
    if (await confirmDiscard()) setForm({ draft: newDraft, slot, seenSequence });
  }

  return (
    <>
      {draft && (
        <DraftCard
          draft={draft}
          isOutdated={conversation.inboundSequence > draft.lastSequence}
          isDismissing={dismissDraft.isPending}
          onDismiss={() => dismissDraft.mutate({ conversationId: conversation.id, draftId: draft.draftId })}
          onOpen={(slot) => setForm({ draft, slot, seenSequence })}
        />
      )}
      {form && (
        <DraftSheet key={form.draft.draftId} {...form} conversation={conversation} onClose={() => setForm(null)}>
          {draft && draft.draftId !== form.draft.draftId && (
            <Notice
              tone="warning"
              message={t('replaced')}
              action={{ label: t('load'), onPress: () => replaceForm(draft) }}
            />
          )}
        </DraftSheet>
      )}
    </>
  );
}
