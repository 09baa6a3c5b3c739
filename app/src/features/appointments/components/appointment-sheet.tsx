import { composeAppointmentNotice, occupiesSlot } from '@tafaddal/domain';
import { durationMinSchema } from '@tafaddal/domain/schemas';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Notice } from '@/components/ui/notice';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { ConfirmationField } from '@/features/notices/components/confirmation-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useAppointmentForm, type AppointmentFormOptions } from '../hooks/appointment-form.hook';
import { FreeTimes } from './form/free-times';
import { ServiceFields } from './form/service-fields';
import { StaffField } from './form/staff-field';
import { StartField } from './form/start-field';

type AppointmentSheetProps = PropsWithChildren<AppointmentFormOptions & { onClose: () => void }>;

/** `children` are rendered above the fields. */
export function AppointmentSheet({ onClose, children, ...options }: AppointmentSheetProps): ReactNode {
  const { appointment, customer, conversationId, draft } = options;
  const { t } = useTranslation('appointments');
  const form = useAppointmentForm(options);
  const { staffId, start, status } = form.values;
  const durationMin = durationMinSchema.safeParse(form.values.durationMin).data;
  const project = useProject();
  const details = { start: new Date(start), staffName: useStaffNames().get(staffId) };
  const isMoved = appointment && (appointment.isMoved || +appointment.start !== +details.start);

  return (
    <FormSheet
      form={form}
      title={t(appointment ? 'form.editTitle' : 'newAppointment')}
      submitLabel={draft?.submitLabel}
      onClose={onClose}
    >
      {children}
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
      {draft && (
        <ConfirmationField
          draft={draft}
          notice={composeAppointmentNotice(
            isMoved ? 'appointment_moved' : 'appointment_confirmed',
            details,
            project,
            new Date(),
          )}
        />
      )}
    </FormSheet>
  );
}
