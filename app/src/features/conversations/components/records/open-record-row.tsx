import type { PropsWithChildren, ReactNode } from 'react';
import type { ListRowProps } from '@/components/ui/list-row';
import { OpenAppointmentRow } from '@/features/appointments/components/open-appointment-row';
import type { OpenRecord } from '@/features/conversations/hooks/open-records.hook';
import { OpenOrderRow } from '@/features/orders/components/open-order-row';

export function OpenRecordRow({
  record,
  ...rowProps
}: PropsWithChildren<ListRowProps> & { record: OpenRecord }): ReactNode {
  return 'items' in record ? (
    <OpenOrderRow {...rowProps} order={record} />
  ) : (
    <OpenAppointmentRow {...rowProps} appointment={record} />
  );
}
