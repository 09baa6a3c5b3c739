import { getLocalInstant, type Appointment, type Order, type WithId } from '@tafaddal/domain';
import { getNextAppointmentsQuery } from '@/features/appointments/services/appointments.service';
import { getOpenOrdersQuery } from '@/features/orders/services/orders.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useToday } from '@/infrastructure/session/today.hook';

export type OpenRecord = WithId<Order> | WithId<Appointment>;

/** The customer's open orders, or booked appointments from today on. Undefined until they have loaded. */
export function useOpenRecords(customerId: string): OpenRecord[] | undefined {
  const scope = useProjectScope();
  const { type, timezone } = useProject();
  const todayStart = getLocalInstant(useToday(), timezone);
  return useLiveQuery<OpenRecord>(
    type === 'shop' ? getOpenOrdersQuery(scope, customerId) : getNextAppointmentsQuery(scope, customerId, todayStart),
  ).data;
}
