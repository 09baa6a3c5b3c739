import {
  APPOINTMENT_STATUSES,
  getAppointmentEnd,
  getEarliestOverlappingStart,
  isWithinBusinessHours,
  OperationError,
  type AppointmentSlot,
} from '@tafaddal/domain';
import { APPOINTMENTS, STAFF } from '@server/infrastructure/firestore/collections';
import { readQuery, requireDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';

const BLOCKING_STATUSES = APPOINTMENT_STATUSES.filter((status) => status !== 'cancelled');

interface SlotRequest extends AppointmentSlot {
  /** The appointment that is being moved, which cannot conflict with itself. */
  appointmentId?: string;
}

export async function assertSlotBookable(
  { project, transaction }: MemberRead,
  { staffId, start }: AppointmentSlot,
): Promise<void> {
  const staff = await requireDocument(getDocumentRef(project.ref, STAFF, staffId), transaction);
  if (!staff.bookable) throw new OperationError('staff_not_bookable', `staffId=${staffId} has bookable=false`);
  if (!isWithinBusinessHours(start, project)) {
    throw new OperationError(
      'outside_business_hours',
      `start=${start.toISOString()} is outside the business hours in timezone=${project.timezone}`,
    );
  }
}

/** Firestore transactions are serializable, so the range query also excludes a concurrent insert into that range. */
export async function assertNoOverlap({ project, transaction }: MemberRead, slot: SlotRequest): Promise<void> {
  const { appointmentId, staffId, start } = slot;
  const query = getCollection(project.ref, APPOINTMENTS)
    .where('staffId', '==', staffId)
    .where('status', 'in', BLOCKING_STATUSES)
    .where('start', '>', getEarliestOverlappingStart(start))
    .where('start', '<', getAppointmentEnd(slot));
  const candidates = await readQuery(query, transaction);
  const conflict = candidates.find(
    (candidate) => candidate.id !== appointmentId && getAppointmentEnd(candidate) > start,
  );
  if (conflict) {
    throw new OperationError(
      'appointment_overlap',
      `start=${start.toISOString()} overlaps appointmentId=${conflict.id} for staffId=${staffId}`,
    );
  }
}

/** Throws the error that booking `slot` would throw. Writes nothing. */
export async function assertSlotAvailable(context: MemberRead, slot: SlotRequest): Promise<void> {
  await assertSlotBookable(context, slot);
  await assertNoOverlap(context, slot);
}
