import type { CatalogItem, DraftRequest, RecordDraft } from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { getRecordDraftRef, readRecordDraft } from '@server/features/conversations/record-draft';
import { CATALOG_ITEMS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { draftAppointment, type DraftConversation } from './draft-appointment';
import { draftOrder } from './draft-order';

/**
 * Replaces the open draft with one from current data, and returns the fields to write to its conversation. An order
 * without items stores nothing.
 */
export async function storeRecordDraft(
  context: ProjectTransaction,
  conversation: DraftConversation,
  request: DraftRequest,
  turn: Pick<RecordDraft, 'firstSequence' | 'lastSequence'>,
): Promise<{ draftId: string } | null> {
  const { project, transaction } = context;
  const itemIds = [...new Set(request.items.map(({ id }) => id))];
  const [openDraft, storedItems] = await Promise.all([
    readRecordDraft(project, conversation),
    readDocuments<CatalogItem[]>(itemIds.map((id) => getDocumentRef(project.ref, CATALOG_ITEMS, id))),
  ]);
  const items = storedItems.filter((item) => item !== null);
  if (project.type === 'shop' && items.length === 0) return null;

  const { firstSequence } = openDraft ?? turn;
  const availableItems = items.filter(({ available }) => available);
  const draft: RecordDraft = {
    ...(project.type === 'shop'
      ? draftOrder(context, request, availableItems)
      : await draftAppointment(context, request, availableItems, { conversation, firstSequence })),
    draftId: openDraft && isDeepStrictEqual(openDraft.request, request) ? openDraft.draftId : randomUUID(),
    request,
    unavailableNames: items.filter(({ available }) => !available).map(({ name }) => name),
    firstSequence,
    lastSequence: turn.lastSequence,
  };
  transaction.set(getRecordDraftRef(project, conversation), draft);
  return { draftId: draft.draftId };
}
