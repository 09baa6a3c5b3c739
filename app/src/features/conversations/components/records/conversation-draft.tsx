import { type Conversation, type DraftSlot, type RecordDraft, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { confirmDiscard } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOpenRecords, type OpenRecord } from '@/features/conversations/hooks/open-records.hook';
import { useRecordDraft } from '@/features/conversations/hooks/record-draft.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { DraftCard } from './draft-card';
import { DraftSheet } from './draft-sheet';
import { DraftTargetMenu } from './draft-target-menu';
import { OpenRecordRow } from './open-record-row';

interface ConversationDraftProps {
  conversation: WithId<Conversation>;
  seenSequence: number;
}

interface DraftForm {
  draft: RecordDraft;
  slot?: DraftSlot;
  seenSequence: number;
  record?: OpenRecord;
  /** `target` until the member has chosen between an open record and a new one. */
  step: 'target' | 'fields';
  hasOpenRecord: boolean;
}

/** The open draft's card, and its form, which keeps the draft and the `seenSequence` that it was opened with. */
export function ConversationDraft({ conversation, seenSequence }: ConversationDraftProps): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'recordDraft' });
  const draft = useRecordDraft(conversation);
  const openRecords = useOpenRecords(conversation.customerId);
  const hasOpenRecord = Boolean(openRecords?.length);
  const dismissDraft = useOperation('dismissRecordDraft', { onError: showErrorToast });
  const [form, setForm] = useState<DraftForm | null>(null);

  function openForm(currentDraft: RecordDraft, slot?: DraftSlot): void {
    setForm({ draft: currentDraft, slot, seenSequence, hasOpenRecord, step: hasOpenRecord ? 'target' : 'fields' });
  }

  async function replaceForm(newDraft: RecordDraft): Promise<void> {
    if (await confirmDiscard()) openForm(newDraft, newDraft.kind === 'appointments' ? newDraft.slots[0] : undefined);
  }

  return (
    <>
      {draft && openRecords && (
        <DraftCard
          draft={draft}
          isOutdated={conversation.inboundSequence > draft.lastSequence}
          hasOpenRecord={hasOpenRecord}
          isDismissing={dismissDraft.isPending}
          onDismiss={() => dismissDraft.mutate({ conversationId: conversation.id, draftId: draft.draftId })}
          onOpen={(slot) => openForm(draft, slot)}
        />
      )}
      {form?.step === 'target' && (
        <DraftTargetMenu
          kind={form.draft.kind}
          records={openRecords ?? []}
          onSelect={(record) => setForm({ ...form, record, step: 'fields' })}
          onClose={() => setForm(null)}
        />
      )}
      {form?.step === 'fields' && (
        <DraftSheet key={form.draft.draftId} {...form} conversation={conversation} onClose={() => setForm(null)}>
          {draft && draft.draftId !== form.draft.draftId && (
            <Notice
              tone="warning"
              message={t('replaced')}
              action={{ label: t('load'), onPress: () => replaceForm(draft) }}
            />
          )}
          {form.record ? (
            <Section title={t('currentRecord')}>
              <RowGroup>
                <OpenRecordRow record={form.record} />
              </RowGroup>
            </Section>
          ) : (
            form.hasOpenRecord && <Notice tone="warning" message={t(`openRecord.${form.draft.kind}.kept`)} />
          )}
        </DraftSheet>
      )}
    </>
  );
}
