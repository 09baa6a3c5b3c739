import {
  getCurrentReminder,
  isReminderStopRequest,
  parseReminderPayload,
  type Appointment,
  type Conversation,
  type Message,
} from '@tafaddal/domain';
import type { MessageEvent } from '@server/infrastructure/channels/inbound-event';
import { APPOINTMENTS, CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

export type ReminderContext = ProjectTransaction & { remindedAppointments: Stored<Appointment>[] };

/** The appointments whose reminders' buttons `events` tap. It reads nothing for other messages. */
export async function readRemindedAppointments(
  { project, transaction }: Omit<ProjectTransaction, 'now'>,
  events: MessageEvent[],
): Promise<Stored<Appointment>[]> {
  const appointments = getCollection(project.ref, APPOINTMENTS).limit(1);
  const reads = events
    .flatMap(({ content }) => parseReminderPayload(content.buttonPayload) ?? [])
    .map(({ messageId }) => readQuery(appointments.where('reminder.messageId', '==', messageId), transaction));
  return (await Promise.all(reads)).flat();
}

/**
 * Applies a customer's answer to a reminder. Returns `settled` if nobody needs to reply, `needs_person` for a request
 * to change and for the confirmation of a time that no longer applies, and null for an ordinary message.
 */
export function applyReminderReply(
  { project, transaction, now, remindedAppointments }: ReminderContext,
  conversation: Stored<Conversation>,
  { text, buttonPayload }: Pick<Message, 'text' | 'buttonPayload'>,
): 'settled' | 'needs_person' | null {
  const tap = parseReminderPayload(buttonPayload);
  if (tap?.action === 'stop' || (project.remindersEnabled && isReminderStopRequest(text))) {
    transaction.update(getDocumentRef(project.ref, CUSTOMERS, conversation.customerId), { remindersStopped: true });
    return tap && 'settled';
  }
  if (!tap) return null;
  const appointment = remindedAppointments.find(({ reminder }) => reminder?.messageId === tap.messageId);
  const reminder = appointment && getCurrentReminder(appointment);
  if (!appointment || reminder?.conversationId !== conversation.id || appointment.start < now) return 'needs_person';
  const isConfirmed = tap.action === 'confirm';
  transaction.update(appointment.ref, {
    reminder: { ...reminder, state: isConfirmed ? 'confirmed' : 'change_requested' },
  });
  return isConfirmed ? 'settled' : 'needs_person';
}
