import { getRevision, type Appointment, type AssistantAction, type Conversation, type Order } from '@tafaddal/domain';
import { APPOINTMENTS, ORDERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { requireConversation } from '@server/shared/require-conversation';

/** A conversation has no `revision`: a drafted message is outdated by a later message or another assignee. */
export function getConversationVersion({ lastMessageId, inboundSequence, assigneeId }: Conversation): string {
  return createHashedId(JSON.stringify([lastMessageId, inboundSequence, assigneeId]));
}

/** The version in an action that release 1 proposed, when records had no `revision`. */
function hashRecord(record: Order | Appointment): string {
  const values =
    'items' in record
      ? [record.notes, ...record.items.map(({ name, qty, unitPrice }) => [name, qty, unitPrice])]
      : [record.service, record.staffId, record.start, record.durationMin];
  return createHashedId(JSON.stringify([record.customerId, record.status, ...values]));
}

/** The current version of the record that the action writes, or null if it does not exist. */
export async function readRecordVersion(
  context: MemberTransaction,
  { kind, payload: { recordId }, recordVersion }: AssistantAction,
): Promise<number | string | null> {
  const { project, transaction } = context;
  if (kind === 'send_message') return getConversationVersion(await requireConversation(context, recordId));
  const record = await (kind === 'update_order'
    ? readDocument(getDocumentRef(project.ref, ORDERS, recordId), transaction)
    : readDocument(getDocumentRef(project.ref, APPOINTMENTS, recordId), transaction));
  return record && (typeof recordVersion === 'string' ? hashRecord(record) : getRevision(record));
}
