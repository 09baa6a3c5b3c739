import { occupiesSlot } from '@tafaddal/domain';
import { durationMinSchema } from '@tafaddal/domain/schemas';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useAppointmentForm, type AppointmentFormOptions } from '../hooks/appointment-form.hook';
import { FreeTimes } from './form/free-times';
import { ServiceFields } from './form/service-fields';
import { StaffField } from './form/staff-field';
import { StartField } from './form/start-field';

export function AppointmentSheet({ onClose, ...options }: AppointmentFormOptions & { onClose: () => void }): ReactNode {
  const { appointment, customer, conversationId } = options;
  const { t } = useTranslation('appointments');
  const form = useAppointmentForm(options);
  const { staffId, start, status } = form.values;
  const durationMin = durationMinSchema.safeParse(form.values.durationMin).data;

  return (
    <FormSheet form={form} title={t(appointment ? 'form.editTitle' : 'newAppointment')} onClose={onClose}>
      {!occupiesSlot({ status }) && <Notice message={t('form.rebookHint')} />}
      <CustomerPicker name="customerId" initialLabel={customer?.name} disabled={conversationId !== undefined} />
      {form.initialValues.status === 'done' ? (
        <FormTextField name="service" label={t('service')} />
      ) : (
        <>
          <ServiceFields />
          <StaffField />
          <StartField />
          {staffId && durationMin ? (
            <FreeTimes
              appointmentId={form.recordId}
              patient={form.values}
              staffId={staffId}
              start={new Date(start)}
              durationMin={durationMin}
              onSelect={(freeStart) => form.setFieldValue('start', freeStart.toISOString())}
            />
          ) : null}
        </>
      )}
      <FormTextField
        isOptional
        name="familyMember"
        label={t('familyMember')}
        hint={t('form.familyMemberHint')}
        autoComplete="off"
      />
      <FormTextField isOptional multiline lineCount={2} name="note" label={t('note')} hint={t('form.noteHint')} />
    </FormSheet>
  );
}
