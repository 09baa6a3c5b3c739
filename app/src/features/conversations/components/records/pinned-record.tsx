import { useState, type ReactNode } from 'react';
import { AppointmentDetailsSheet } from '@/features/appointments/components/appointment-details-sheet';
import { useOpenRecords } from '@/features/conversations/hooks/open-records.hook';
import { OrderDetailsSheet } from '@/features/orders/components/order-details-sheet';
import { useProject } from '@/infrastructure/session/session.hook';
import { OpenRecordRow } from './open-record-row';

export function PinnedRecord({ customerId }: { customerId: string }): ReactNode {
  const isShop = useProject().type === 'shop';
  const [record] = useOpenRecords(customerId) ?? [];
  const [openId, setOpenId] = useState<string | null>(null);
  const closeDetails = (): void => setOpenId(null);
  return (
    <>
      {record && (
        <OpenRecordRow testID="pinned-record" record={record} lineCount={1} onPress={() => setOpenId(record.id)} />
      )}
      {openId && isShop && <OrderDetailsSheet orderId={openId} onClose={closeDetails} />}
      {openId && !isShop && <AppointmentDetailsSheet appointmentId={openId} onClose={closeDetails} />}
    </>
  );
}
