import { createCalendarDay, getCalendarDate } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { getAppointmentsQuery } from '@/features/appointments/services/appointments.service';
import { useOrderList } from '@/features/orders/hooks/order-list.hook';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';

function OrderCache(): null {
  const [isCached, setIsCached] = useState(false);
  const { data } = useOrderList('all', null, { isEnabled: !isCached });
  if (data && !isCached) setIsCached(true);
  return null;
}

function CalendarCache(): null {
  const project = useProject();
  const scope = useProjectScope();
  const today = useClockValue((now) => getCalendarDate(now, project));
  const [cachedDate, setCachedDate] = useState<string>();
  const { data } = useLiveQuery(
    cachedDate === today ? null : getAppointmentsQuery(scope, createCalendarDay(today, project)),
  );
  if (data) setCachedDate(today);
  return null;
}

/**
 * Loads the first orders, or today's appointments, unless they are cached, so that their tab opens at once and offline.
 * A listener ends at its first result.
 */
export function RecordCache(): ReactNode {
  const { id: projectId } = useProject();
  const canOpenOrders = useCanOpenRoute('Orders');
  const canOpenCalendar = useCanOpenRoute('Calendar');
  return (
    <>
      {canOpenOrders && <OrderCache key={projectId} />}
      {canOpenCalendar && <CalendarCache key={projectId} />}
    </>
  );
}
