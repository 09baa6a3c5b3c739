import { getCustomerAppointmentsQuery } from '@/features/appointments/services/appointments.service';
import type { CustomerSummary } from '@/features/customers/services/customer-summary';
import { getCustomerOrdersQuery } from '@/features/orders/services/orders.service';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { getInstantFormatter } from '@/infrastructure/i18n/formatters';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';
import type { TemplateFieldKind } from '../services/template-fields';

export type TemplateValues = Record<TemplateFieldKind, string | null | undefined>;

/** Returns a function that gives the values of the customer's next appointment or newest open order, in `language`. */
export function useTemplateValues({ id, name }: CustomerSummary): (language: string) => TemplateValues {
  const scope = useProjectScope();
  const { timezone } = useProject();
  const orders = usePagedLiveQuery(useCanOpenRoute('Orders') ? getCustomerOrdersQuery(scope, id) : null);
  const appointments = usePagedLiveQuery(useCanOpenRoute('Calendar') ? getCustomerAppointmentsQuery(scope, id) : null);

  return (language) => {
    const formatInstant = getInstantFormatter(language.replace(/[_-].*/, ''));
    const order = orders.data?.find(({ status }) => status !== 'delivered' && status !== 'cancelled');
    const appointment = appointments.data?.findLast(({ status, start }) => status === 'booked' && start > new Date());
    const instant = appointment?.start ?? order?.dueAt;
    return {
      customerName: name,
      orderNumber: order?.number.toString(),
      amount: order?.total.toString(),
      date: instant && formatInstant(instant, timezone, { weekday: 'long', day: 'numeric', month: 'long' }),
      time: instant && formatInstant(instant, timezone, { hour: 'numeric', minute: '2-digit' }),
    };
  };
}
