import {
  getLocalDate,
  getLocalInstant,
  getLocalTime,
  type Appointment,
  type AppointmentStatus,
} from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { AssistantRequest } from '../assistant-request';
import type { RecordFilter } from './record-filter';
import { scanRecords, type ScanResult } from './scan-records';

function getStartRange(
  { intent: { only }, project: { timezone }, now }: AssistantRequest,
  { period }: RecordFilter,
): { start?: Date; end?: Date } {
  if (only === 'next') return { start: period && period.start > now ? period.start : now, end: period?.end };
  if (period) return period;
  return only === 'latest' ? { end: now } : { start: getLocalInstant(getLocalDate(now, timezone), timezone) };
}

/**
 * The earliest first, or the most recent first for `only=latest`. Without a period the search starts today. A null
 * `status` means `booked` for `only=next`, and otherwise any but `cancelled`.
 */
export async function findAppointments(
  request: AssistantRequest,
  filter: RecordFilter,
  status: AppointmentStatus | null,
): Promise<ScanResult<Stored<Appointment>>> {
  const { project, intent } = request;
  const { customer } = filter;
  const { start, end } = getStartRange(request, filter);
  const isLatest = intent.only === 'latest';
  const requiredStatus = status ?? (intent.only === 'next' ? 'booked' : null);

  let query: Query<Appointment, Appointment> = getCollection(project.ref, APPOINTMENTS);
  if (customer) query = query.where('customerId', '==', customer.id);
  if (start) query = query.where('start', '>=', start);
  if (end) query = query.where('start', '<', end);
  // The index on `customerId` and `start` is descending.
  const result = await scanRecords(
    query.orderBy('start', isLatest || customer ? 'desc' : 'asc'),
    (appointment) =>
      (requiredStatus ? appointment.status === requiredStatus : appointment.status !== 'cancelled') &&
      (!filter.staffId || appointment.staffId === filter.staffId) &&
      (!intent.time || getLocalTime(appointment.start, project.timezone) === intent.time),
  );
  if (customer && !isLatest) result.records.reverse();
  return result;
}
