import { APPOINTMENTS, CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { RECORD_REMINDER_DELIVERY } from './tasks';

export const recordReminderDelivery = defineTaskHandler(RECORD_REMINDER_DELIVERY, ({ db, projectRef, payload }) =>
  db.runTransaction(async (transaction) => {
    const ref = getDocumentRef(projectRef, APPOINTMENTS, payload.appointmentId);
    const reminder = (await readDocument(ref, transaction))?.reminder;
    if (!reminder?.conversationId || !reminder.messageId || !['sent', 'unreachable'].includes(reminder.state)) return;
    const conversationRef = getDocumentRef(projectRef, CONVERSATIONS, reminder.conversationId);
    const message = await readDocument(getDocumentRef(conversationRef, MESSAGES, reminder.messageId), transaction);
    const state = message?.deliveryState === 'failed' ? 'unreachable' : 'sent';
    transaction.update(ref, { reminder: { ...reminder, state } });
  }),
);
