import {
  findScheduleRefusal,
  getAppointmentEnd,
  getEarliestOverlappingStart,
  listSlotWarnings,
  OperationError,
  overlapsSlot,
  SLOT_OCCUPYING_STATUSES,
  type Appointment,
  type AppointmentSlot,
  type Patient,
  type SlotWarning,
  type Staff,
} from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { APPOINTMENTS, STAFF } from '@server/infrastructure/firestore/collections';
import { readQuery, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberRead } from '@server/infrastructure/operations/context';

type SlotRead = MemberRead & { now: Date };

export interface SlotRequest extends AppointmentSlot, Patient {
  /** The appointment that is being saved, which cannot conflict with itself. */
  appointmentId: string;
}

export function requireStaff({ project, transaction }: MemberRead, staffId: string): Promise<Stored<Staff>> {
  return requireDocument(getDocumentRef(project.ref, STAFF, staffId), transaction);
}

export function assertSlotBookable({ project }: MemberRead, slot: AppointmentSlot, staff: Staff): void {
  const { staffId, start } = slot;
  if (!staff.bookable) throw new OperationError('staff_not_bookable', `staffId=${staffId} has bookable=false`);
  const reason = findScheduleRefusal(slot, staff, project);
  if (!reason) return;
  throw new OperationError(
    reason,
    `start=${start.toISOString()} is outside the working hours of staffId=${staffId} in timezone=${project.timezone}`,
  );
}

/** Firestore transactions are serializable, so the range query also excludes a concurrent insert into that range. */
async function readOverlappingAppointments(
  { transaction }: MemberRead,
  query: Query<Appointment, Appointment>,
  slot: SlotRequest,
): Promise<Stored<Appointment>[]> {
  const candidates = await readQuery(
    query.where('start', '>', getEarliestOverlappingStart(slot.start)).where('start', '<', getAppointmentEnd(slot)),
    transaction,
  );
  return candidates.filter((candidate) => candidate.id !== slot.appointmentId && overlapsSlot(candidate, slot));
}

export async function assertNoOverlap(context: MemberRead, slot: SlotRequest): Promise<void> {
  const { staffId, start } = slot;
  const query = getCollection(context.project.ref, APPOINTMENTS)
    .where('staffId', '==', staffId)
    .where('status', 'in', SLOT_OCCUPYING_STATUSES);
  const [conflict] = await readOverlappingAppointments(context, query, slot);
  if (conflict) {
    throw new OperationError(
      'appointment_overlap',
      `start=${start.toISOString()} overlaps appointmentId=${conflict.id} for staffId=${staffId}`,
    );
  }
}

export async function readSlotWarnings(context: SlotRead, slot: SlotRequest, staff: Staff): Promise<SlotWarning[]> {
  const { project, now } = context;
  // The index on `customerId` and `start` is descending.
  const query = getCollection(project.ref, APPOINTMENTS)
    .where('customerId', '==', slot.customerId)
    .orderBy('start', 'desc');
  const appointments = await readOverlappingAppointments(context, query, slot);
  return listSlotWarnings(slot, { schedule: project, staff, now, patient: slot, appointments });
}

/** Throws the refusal that booking `slot` would get, or returns its warnings. Writes nothing. */
export async function checkSlot(context: SlotRead, slot: SlotRequest): Promise<SlotWarning[]> {
  const staff = await requireStaff(context, slot.staffId);
  assertSlotBookable(context, slot, staff);
  await assertNoOverlap(context, slot);
  return readSlotWarnings(context, slot, staff);
}
