import {
  addLocalDays,
  DEFAULT_APPOINTMENT_DURATION_MIN,
  getHoursOnDate,
  getLocalDate,
  getLocalInstant,
  getLocalTime,
  MINUTE_MS,
  OperationError,
  parseTimeOfDay,
  serializeSlot,
  type AppointmentSlot,
  type Project,
  type ProposedSlot,
} from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { checkSlot, type SlotRequest } from '@server/features/appointments/availability';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { findStaff, listStaff } from '../lookup/find-staff';

/** With more bookable staff than this, the member must name one. */
const MAX_TRIED_STAFF_COUNT = 10;

const FIELD_SCHEMAS = OPERATIONS.saveAppointment.input.shape;

function createDetailError(text: string): UnresolvedRequestError {
  return new UnresolvedRequestError(text, { followUp: 'detail' });
}

/** With hours past midnight a business day ends at closing time, so 01:00 follows 23:00 in the same one. */
function getInstantInBusinessDay(project: Project, instant: Date, minuteOfDay: number): Date {
  const { timezone } = project;
  const date = getLocalDate(instant, timezone);
  const hours = [addLocalDays(date, -1), date].flatMap((openingDate) => getHoursOnDate(openingDate, project));
  const dayEndMinute = Math.max(0, ...hours.map(({ open, close }) => (close < open ? parseTimeOfDay(close) : 0)));
  const getDayOffset = (minute: number): number => (minute < dayEndMinute ? 1 : 0);
  const dayCount = getDayOffset(minuteOfDay) - getDayOffset(parseTimeOfDay(getLocalTime(instant, timezone)));
  return getLocalInstant(addLocalDays(date, dayCount), timezone, minuteOfDay);
}

function getRequestedStart({ intent, project, now, texts }: AssistantRequest, currentStart?: Date): Date {
  const { newDate, newTime, shiftMin } = intent;
  const { timezone } = project;
  if (currentStart && !newDate && !newTime) return new Date(currentStart.getTime() + (shiftMin ?? 0) * MINUTE_MS);

  const time = newTime ?? (currentStart && getLocalTime(currentStart, timezone));
  if (!time) throw createDetailError(texts.askTime);
  const minuteOfDay = parseTimeOfDay(time);
  if (newDate) return getLocalInstant(newDate, timezone, minuteOfDay);
  if (currentStart) return getInstantInBusinessDay(project, currentStart, minuteOfDay);
  const today = getLocalDate(now, timezone);
  const startToday = getLocalInstant(today, timezone, minuteOfDay);
  return startToday < now ? getLocalInstant(addLocalDays(today, 1), timezone, minuteOfDay) : startToday;
}

async function listCandidateStaffIds(request: AssistantRequest, currentStaffId?: string): Promise<string[]> {
  const staffId = (await findStaff(request, request.intent.newStaffSpellings, 'bookable'))?.id ?? currentStaffId;
  if (staffId) return [staffId];
  const staff = await listStaff(request, 'bookable');
  if (staff.length === 0) throw new UnresolvedRequestError(request.texts.noBookableStaff);
  if (staff.length > MAX_TRIED_STAFF_COUNT) throw createDetailError(request.texts.askStaff);
  return staff.map(({ id }) => id);
}

/**
 * Applies the request to `currentSlot` and runs the booking form's checks on the result. A new booking that names no
 * staff member gets the first one who is free, preferring one without warnings.
 */
export async function resolveSlot(
  request: AssistantRequest,
  target: Omit<SlotRequest, keyof AppointmentSlot>,
  currentSlot?: AppointmentSlot,
): Promise<ProposedSlot> {
  const { intent, texts } = request;
  const start = FIELD_SCHEMAS.start.safeParse(getRequestedStart(request, currentSlot?.start).toJSON()).data;
  if (!start) throw createDetailError(texts.askTime);
  const durationMin = intent.durationMin ?? currentSlot?.durationMin ?? DEFAULT_APPOINTMENT_DURATION_MIN;
  if (!FIELD_SCHEMAS.durationMin.safeParse(durationMin).success) throw createDetailError(texts.askDuration);

  let proposal: Required<ProposedSlot> | undefined;
  let refusalText = texts.staffUnavailable;
  for (const staffId of await listCandidateStaffIds(request, currentSlot?.staffId)) {
    const slot = { staffId, start, durationMin };
    try {
      const warnings = await checkSlot(request, { ...target, ...slot });
      if (!proposal || warnings.length < proposal.warnings.length) proposal = { after: serializeSlot(slot), warnings };
      if (warnings.length === 0) break;
    } catch (error) {
      const reason = error instanceof OperationError ? error.reason : null;
      if (reason === 'outside_business_hours') throw createDetailError(texts.outsideBusinessHours);
      if (reason === 'staff_not_bookable') throw createDetailError(texts.staffNotBookable);
      if (reason === 'appointment_overlap') refusalText = texts.appointmentOverlap;
      else if (reason !== 'staff_unavailable') throw error;
    }
  }
  if (!proposal) throw createDetailError(refusalText);
  return proposal;
}
