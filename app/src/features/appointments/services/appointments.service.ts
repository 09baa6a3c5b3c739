import { getEarliestOverlappingStart, type Appointment, type CalendarPeriod, type WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query, where } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export const PERIOD_APPOINTMENT_LIMIT = 1000;
const CUSTOMER_PAGE_SIZE = 10;

/** Ordered by `start`. Includes the appointments that start early enough to reach into the period. */
export function getAppointmentsQuery(
  scope: ProjectScope,
  { start, end }: CalendarPeriod,
): QueryDefinition<WithId<Appointment>> {
  return defineQuery(getProjectCollection(scope, 'appointments'), {
    parameters: ['byPeriod', start.toISOString(), end.toISOString()],
    limit: PERIOD_APPOINTMENT_LIMIT,
    build: (appointments) =>
      query(
        appointments,
        where('start', '>', getEarliestOverlappingStart(start)),
        where('start', '<', end),
        orderBy('start'),
      ),
  });
}

export function getAppointmentsSinceQuery(scope: ProjectScope, start: Date): QueryDefinition<WithId<Appointment>> {
  return defineQuery(getProjectCollection(scope, 'appointments'), {
    parameters: ['since', start.toISOString()],
    limit: PERIOD_APPOINTMENT_LIMIT,
    build: (appointments) => query(appointments, where('start', '>=', start), orderBy('start')),
  });
}

export function getCustomerAppointmentsQuery(
  scope: ProjectScope,
  customerId: string,
): QueryDefinition<WithId<Appointment>> {
  return defineQuery(getProjectCollection(scope, 'appointments'), {
    parameters: ['byCustomer', customerId],
    limit: CUSTOMER_PAGE_SIZE,
    build: (appointments) => query(appointments, where('customerId', '==', customerId), orderBy('start', 'desc')),
  });
}

/** The customer's booked appointments from `start` on, earliest first. */
export function getNextAppointmentsQuery(
  scope: ProjectScope,
  customerId: string,
  start: Date,
): QueryDefinition<WithId<Appointment>> {
  return defineQuery(getProjectCollection(scope, 'appointments'), {
    parameters: ['nextByCustomer', customerId, start.toISOString()],
    limit: CUSTOMER_PAGE_SIZE,
    build: (appointments) =>
      query(
        appointments,
        where('customerId', '==', customerId),
        where('status', '==', 'booked'),
        where('start', '>=', start),
        orderBy('start'),
      ),
  });
}
