import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { CustomerSearchSheet } from '@/features/customers/components/customer-search-sheet';
import { StandingNote } from '@/features/customers/components/standing-note';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import type { CustomerSummary } from '@/features/customers/services/customer-summary';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { AppointmentSheet } from './appointment-sheet';
import { CustomerAppointments } from './customer-appointments';

function CustomerAppointmentsSheet({
  customer,
  onClose,
}: {
  customer: CustomerSummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('appointments');
  const title = useCustomerTitle(customer);
  const [isBooking, setIsBooking] = useState(false);
  return (
    <Sheet
      title={title}
      footer={<Button flex icon="add" label={t('newAppointment')} onPress={() => setIsBooking(true)} />}
      onClose={onClose}
    >
      <StandingNote note={customer.note} />
      <CustomerAppointments customerId={customer.id} />
      {isBooking && (
        <AppointmentSheet customer={{ id: customer.id, name: title }} onClose={() => setIsBooking(false)} />
      )}
    </Sheet>
  );
}

/** Finds a customer, then lists their appointments on all dates. */
export function AppointmentSearch({ onClose }: { onClose: () => void }): ReactNode {
  const [customer, setCustomer] = useState<CustomerSummary>();
  if (customer) return <CustomerAppointmentsSheet customer={customer} onClose={onClose} />;
  return <CustomerSearchSheet onSelect={setCustomer} onClose={onClose} />;
}
