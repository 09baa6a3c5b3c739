import {
  addLocalDays,
  createCalendarDay,
  DEFAULT_APPOINTMENT_DURATION_MIN,
  getCalendarDate,
  getEarliestOverlappingStart,
  getLocalInstant,
  isClosedDay,
  listFreeSlots,
  MAX_APPOINTMENT_DURATION_MIN,
  parseTimeOfDay,
  truncateText,
  type AppointmentDraftDetails,
  type CatalogItem,
  type Conversation,
  type DraftRequest,
  type DraftSlot,
  type Patient,
  type Staff,
} from '@tafaddal/domain';
import { APPOINTMENTS, MESSAGES, STAFF } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { selectNamedStaff } from './select-named-staff';

const SLOT_COUNT = 3;
const SEARCH_DAY_COUNT = 14;
const MAX_MESSAGE_COUNT = 20;
const MAX_SERVICE_LENGTH = 120;

export type DraftConversation = Pick<Stored<Conversation>, 'ref' | 'customerId' | 'draftId'>;

/** Reads outside the transaction, so that it locks no calendar: saving the appointment checks its slot again. */
async function findNearestSlots(
  { project, now }: ProjectTransaction,
  request: DraftRequest,
  { staffMembers, ...criteria }: { staffMembers: Stored<Staff>[]; durationMin: number; patient: Patient },
): Promise<DraftSlot[]> {
  const today = getCalendarDate(now, project);
  const firstDate = request.date > today ? request.date : today;
  const staffIdsByStart = new Map<string, string>();
  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT && staffIdsByStart.size < SLOT_COUNT; dayIndex++) {
    const day = createCalendarDay(addLocalDays(firstDate, dayIndex), project);
    if (isClosedDay(day)) continue;
    const appointments = await readQuery(
      getCollection(project.ref, APPOINTMENTS)
        .where('start', '>', getEarliestOverlappingStart(day.start))
        .where('start', '<', day.end)
        .orderBy('start'),
    );
    const target = request.time ? getLocalInstant(day.date, project.timezone, parseTimeOfDay(request.time)) : day.start;
    const slots = staffMembers
      .flatMap((staff) => listFreeSlots(day, { ...criteria, schedule: project, staff, now, appointments }))
      .sort((first, second) => Math.abs(+first.start - +target) - Math.abs(+second.start - +target));
    for (const { start, staffId } of slots) {
      if (!staffIdsByStart.has(start.toISOString())) staffIdsByStart.set(start.toISOString(), staffId);
    }
  }
  return [...staffIdsByStart].slice(0, SLOT_COUNT).map(([start, staffId]) => ({ start, staffId }));
}

export async function draftAppointment(
  context: ProjectTransaction,
  request: DraftRequest,
  services: CatalogItem[],
  { conversation, firstSequence }: { conversation: DraftConversation; firstSequence: number },
): Promise<AppointmentDraftDetails> {
  const messageQuery = getCollection(conversation.ref, MESSAGES).where('inboundSequence', '>=', firstSequence);
  const [bookableStaff, messages] = await Promise.all([
    readQuery(getCollection(context.project.ref, STAFF).where('bookable', '==', true)),
    readQuery(messageQuery.orderBy('inboundSequence').limit(MAX_MESSAGE_COUNT)),
  ]);
  const totalMin = services.reduce(
    (sum, { durationMin }) => sum + (durationMin ?? DEFAULT_APPOINTMENT_DURATION_MIN),
    0,
  );
  const durationMin = Math.min(totalMin || DEFAULT_APPOINTMENT_DURATION_MIN, MAX_APPOINTMENT_DURATION_MIN);
  const staffMembers = selectNamedStaff(
    bookableStaff,
    messages.map(({ text }) => text),
  );
  const patient = { customerId: conversation.customerId };
  return {
    kind: 'appointments',
    service: truncateText(services.map(({ name }) => name).join(' + '), MAX_SERVICE_LENGTH),
    durationMin,
    slots: await findNearestSlots(context, request, { staffMembers, durationMin, patient }),
  };
}
