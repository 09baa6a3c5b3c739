import type { Appointment, AppointmentSlot, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactNode } from 'react';
import { FormNumberField, type NumberFieldValue } from '@/components/form/form-number-field';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { useForm } from '@/components/form/form.hook';
import { mergeEdits } from '@/components/form/merge-edits';
import { Row } from '@/components/ui/stack';
import { showToast } from '@/components/ui/toast.store';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { createId } from '@/infrastructure/api/create-id';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { findNextOpenStart } from '../services/calendar-day';
import { DEFAULT_DURATION_MIN } from '../services/free-slots';
import { FreeTimes } from './form/free-times';
import { StaffField } from './form/staff-field';
import { StartField } from './form/start-field';

const appointmentSchema = OPERATIONS.saveAppointment.input.omit({
  projectId: true,
  conversationId: true,
  status: true,
});

interface AppointmentSheetProps {
  /** The appointment to edit. Without it the sheet creates one. */
  appointment?: WithId<Appointment>;
  /** The initial values of a new appointment. */
  slot?: Partial<AppointmentSlot>;
  /** The initial customer, who is fixed when `conversationId` is set. */
  customer?: { id: string; name: string | null };
  conversationId?: string;
  onSaved?: (appointmentId: string, start: Date) => void;
  onClose: () => void;
}

export function AppointmentSheet({
  appointment,
  slot = appointment,
  customer,
  conversationId,
  onSaved,
  onClose,
}: AppointmentSheetProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useProjectFormatters();
  const project = useProject();
  const [firstStaff, secondStaff] = useStaff().data?.filter(({ bookable }) => bookable) ?? [];
  const saveAppointment = useOperation('saveAppointment');
  const [appointmentId] = useState(() => appointment?.id ?? createId());
  const [initialValues] = useState(() => {
    const now = startOfMinute(new Date());
    return {
      customerId: customer?.id ?? '',
      service: appointment?.service ?? '',
      staffId: slot?.staffId ?? (firstStaff && !secondStaff ? firstStaff.id : ''),
      start: (slot?.start ?? findNextOpenStart(now, project) ?? now).toISOString(),
      durationMin: (slot?.durationMin ?? DEFAULT_DURATION_MIN) as NumberFieldValue,
    };
  });
  const form = useForm({
    schema: appointmentSchema,
    initialValues,
    toInput: (values) =>
      appointment
        ? mergeEdits(initialValues, values, { ...appointment, start: appointment.start.toISOString() })
        : values,
    errorFields: { appointment_overlap: 'start', outside_business_hours: 'start', staff_not_bookable: 'staffId' },
    async onSubmit({ start, ...input }) {
      // A cancelled or missed appointment that gets a new time is expected to take place.
      const isRescheduled = appointment && appointment.status !== 'done' && +appointment.start !== +start;
      const status = isRescheduled ? 'booked' : undefined;
      await saveAppointment.mutateAsync({
        ...input,
        start: start.toISOString(),
        status,
        appointmentId,
        conversationId,
      });
      showToast({ message: t('form.saved', { time: formatDateTime(start) }) });
      onSaved?.(appointmentId, start);
    },
  });
  const { staffId, start } = form.values;
  const durationMin = appointmentSchema.shape.durationMin.safeParse(form.values.durationMin).data;

  return (
    <FormSheet form={form} title={t(appointment ? 'form.editTitle' : 'newAppointment')} onClose={onClose}>
      <CustomerPicker name="customerId" initialLabel={customer?.name} disabled={conversationId !== undefined} />
      <Row gap="sm" align="flex-start">
        <FormTextField flex name="service" label={t('service')} placeholder={t('form.servicePlaceholder')} />
        <FormNumberField
          flex
          isInteger
          selectTextOnFocus
          name="durationMin"
          label={t('form.duration')}
          suffix={t('form.minutes')}
        />
      </Row>
      <StaffField />
      <StartField />
      {staffId && durationMin ? (
        <FreeTimes
          appointmentId={appointmentId}
          staffId={staffId}
          start={new Date(start)}
          durationMin={durationMin}
          onSelect={(freeStart) => form.setFieldValue('start', freeStart.toISOString())}
        />
      ) : null}
    </FormSheet>
  );
}
