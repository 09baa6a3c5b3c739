import type { ActionProposal, Appointment, Conversation, Order } from '@tafaddal/domain';
import { APPOINTMENTS, ORDERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { requireConversation } from '@server/shared/require-conversation';

// Not the document's update time, which also changes when a conversation is read or a customer is renamed.
function hashValues(...values: unknown[]): string {
  return createHashedId(JSON.stringify(values));
}

export function getOrderVersion({ customerId, status, notes, items }: Order): string {
  return hashValues(customerId, status, notes, ...items.map(({ name, qty, unitPrice }) => [name, qty, unitPrice]));
}

export function getAppointmentVersion({
  customerId,
  status,
  service,
  staffId,
  start,
  durationMin,
}: Appointment): string {
  return hashValues(customerId, status, service, staffId, start, durationMin);
}

export function getConversationVersion({ lastMessageId, inboundSequence, assigneeId }: Conversation): string {
  return hashValues(lastMessageId, inboundSequence, assigneeId);
}

/** The current version of the record that the action writes, or null if it does not exist. */
export async function readRecordVersion(
  context: MemberTransaction,
  { kind, payload: { recordId } }: ActionProposal,
): Promise<string | null> {
  const { project, transaction } = context;
  if (kind === 'send_message') return getConversationVersion(await requireConversation(context, recordId));
  if (kind === 'update_order') {
    const order = await readDocument(getDocumentRef(project.ref, ORDERS, recordId), transaction);
    return order && getOrderVersion(order);
  }
  const appointment = await readDocument(getDocumentRef(project.ref, APPOINTMENTS, recordId), transaction);
  return appointment && getAppointmentVersion(appointment);
}
