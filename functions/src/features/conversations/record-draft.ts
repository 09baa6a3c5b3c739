import {
  OperationError,
  PROJECT_RECORD_KINDS,
  type Conversation,
  type Project,
  type RecordDraft,
} from '@tafaddal/domain';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction, ProjectTransaction } from '@server/infrastructure/operations/context';
import { requireConversation } from '@server/shared/require-conversation';

const RECORD_DRAFTS = defineCollection<RecordDraft>('recordDrafts');

type DraftOwner = Pick<Stored<Conversation>, 'ref' | 'draftId'>;

/** The document's id is the permission that `firestore.rules` requires to read it. */
export function getRecordDraftRef(project: Project, conversation: DraftOwner): DocumentRef<RecordDraft> {
  return getDocumentRef(conversation.ref, RECORD_DRAFTS, PROJECT_RECORD_KINDS[project.type]);
}

/** Needs no transaction, because every write to a draft also writes its conversation. */
export async function readRecordDraft(project: Project, conversation: DraftOwner): Promise<RecordDraft | null> {
  return conversation.draftId ? readDocument(getRecordDraftRef(project, conversation)) : null;
}

export function deleteRecordDraft({ transaction, project }: ProjectTransaction, conversation: DraftOwner | null): void {
  if (!conversation?.draftId) return;
  transaction.delete(getRecordDraftRef(project, conversation));
  transaction.update(conversation.ref, { draftId: null });
}

/**
 * Refuses a `draftId` that is not the open draft's, and returns the function that deletes that draft. A new record
 * without `draftId` replaces the draft too. An edit claims nothing without one, or if `storedRecord` already has it.
 */
export async function prepareDraftClaim(
  context: MemberTransaction,
  { conversationId, draftId }: { conversationId?: string | null; draftId?: string },
  storedRecord: { draftId?: string } | null,
): Promise<() => void> {
  if (storedRecord && (!draftId || draftId === storedRecord.draftId)) return () => {};
  const conversation = conversationId ? await requireConversation(context, conversationId) : null;
  if (draftId && draftId !== conversation?.draftId) {
    throw new OperationError(
      conversation?.draftId ? 'draft_replaced' : 'draft_closed',
      `draftId=${draftId} is not the open draft of conversationId=${conversationId}`,
    );
  }
  return () => deleteRecordDraft(context, conversation);
}
