import type { ReactNode } from 'react';
import { PinnedAppointment } from '@/features/appointments/components/pinned-appointment';
import { PinnedOrder } from '@/features/orders/components/pinned-order';
import { useProject } from '@/infrastructure/session/session.hook';

export function PinnedRecord({ customerId }: { customerId: string }): ReactNode {
  return useProject().type === 'shop' ? (
    <PinnedOrder customerId={customerId} />
  ) : (
    <PinnedAppointment customerId={customerId} />
  );
}
