import {
  composeAppointmentNotice,
  createReminderPayloads,
  getCurrentReminder,
  getRevision,
  isReminderDue,
  OperationError,
  type Appointment,
  type Channel,
  type Conversation,
  type Customer,
} from '@tafaddal/domain';
import { queueOutgoingMessage } from '@server/features/conversations/outbox/queue-outgoing-message';
import { prepareCustomerConversation } from '@server/features/conversations/prepare-customer-conversation';
import { getCustomerConversationsQuery } from '@server/features/customers/customer-conversations';
import { CUSTOMERS, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { selectTemplateChannels } from './template-channels';

/** Null if none of `channels` can reach `customer`, as for one who is blocked. It may write a new conversation. */
async function openConversation(
  context: ProjectTransaction,
  customer: Stored<Customer>,
  channels: Stored<Channel>[],
): Promise<Stored<Conversation> | null> {
  const conversations = await readQuery(getCustomerConversationsQuery(context.project.ref, [customer.id]));
  const [channel] = selectTemplateChannels(channels, customer, conversations);
  if (!channel) return null;
  try {
    const prepared = await prepareCustomerConversation(context, customer, channel);
    return prepared.conversation ?? prepared.writeConversation();
  } catch (error) {
    if (error instanceof OperationError) return null;
    throw error;
  }
}

/**
 * Queues the one reminder of `appointment` on one of `channels`, and returns its conversation, whose status stays.
 * Otherwise it records why the patient cannot be reminded.
 */
export async function queueReminder(
  context: ProjectTransaction,
  appointment: Stored<Appointment>,
  channels: Stored<Channel>[],
): Promise<Stored<Conversation> | null> {
  const { project, transaction, now } = context;
  const { id, ref, start, customerId, staffId } = appointment;
  const currentReminder = getCurrentReminder(appointment);
  if (currentReminder?.messageId) return null;
  const [customer, staff] = await readDocuments(
    [getDocumentRef(project.ref, CUSTOMERS, customerId), getDocumentRef(project.ref, STAFF, staffId)],
    transaction,
  );
  if (!staff || !isReminderDue(appointment, staff, project, now)) return null;
  const conversation = customer && !customer.remindersStopped && (await openConversation(context, customer, channels));
  if (!conversation) {
    const state = customer?.remindersStopped ? 'opted_out' : 'unreachable';
    if (state !== currentReminder?.state) {
      transaction.update(ref, { reminder: { state, startMs: +start, conversationId: null, messageId: null } });
    }
    return null;
  }

  const messageId = createHashedId('reminder', id, String(getRevision(appointment)));
  const details = { start, staffName: staff.displayName };
  const { text, template } = composeAppointmentNotice('appointment_reminder', details, project, now);
  transaction.update(ref, { reminder: { state: 'sent', startMs: +start, conversationId: conversation.id, messageId } });
  const message = {
    messageId,
    text,
    template: { ...template, buttonPayloads: createReminderPayloads(messageId) },
    remindedAppointmentId: id,
  };
  return queueOutgoingMessage(context, conversation, { ...message, sender: 'employee' }, { type: 'automatic_echo' });
}
