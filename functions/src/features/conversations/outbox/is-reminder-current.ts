import { getCurrentReminder, isReminderDue, type Message } from '@tafaddal/domain';
import { APPOINTMENTS, CUSTOMERS, getParentProjectRef, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';

/** A reminder can wait in the outbox during an outage, so each attempt checks again that it may be sent. */
export async function isReminderCurrent(message: Stored<Message>, now: Date): Promise<boolean> {
  const projectRef = getParentProjectRef(message.ref);
  const appointmentRef = getDocumentRef(projectRef, APPOINTMENTS, message.remindedAppointmentId);
  const [project, appointment] = await readDocuments([projectRef, appointmentRef]);
  if (!project || !appointment || getCurrentReminder(appointment)?.messageId !== message.id) return false;
  const [customer, staff] = await readDocuments([
    getDocumentRef(projectRef, CUSTOMERS, appointment.customerId),
    getDocumentRef(projectRef, STAFF, appointment.staffId),
  ]);
  if (!staff || customer?.remindersStopped || customer?.blocked) return false;
  return isReminderDue(appointment, staff, project, now);
}
