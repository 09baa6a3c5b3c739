import type { Appointment, AppointmentSlot, WithId } from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useEditForm } from '@/components/form/edit-form.hook';
import { FormNumberField, type NumberFieldValue } from '@/components/form/form-number-field';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { Row } from '@/components/ui/stack';
import { showToast } from '@/components/ui/toast.store';
import { CustomerPicker } from '@/features/customers/components/customer-picker';
import { useCustomerEditField } from '@/features/customers/hooks/customer-edit-field.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff, useStaffNames } from '@/infrastructure/session/directory.hook';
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
  slot,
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
  const staffNames = useStaffNames();
  const form = useEditForm({
    schema: appointmentSchema,
    record: appointment,
    getValues(record) {
      const now = startOfMinute(new Date());
      const { staffId, start, durationMin } = record ?? slot ?? {};
      return {
        customerId: record?.customerId ?? customer?.id ?? '',
        service: record?.service ?? '',
        staffId: staffId ?? (firstStaff && !secondStaff ? firstStaff.id : ''),
        start: (start ?? findNextOpenStart(now, project) ?? now).toISOString(),
        durationMin: (durationMin ?? DEFAULT_DURATION_MIN) as NumberFieldValue,
        status: record?.status ?? 'booked',
      };
    },
    fields: {
      customerId: useCustomerEditField(),
      service: { label: t('service') },
      staffId: { label: t('staffMember'), format: ({ staffId }) => staffNames.get(staffId) ?? '' },
      start: { label: t('time'), format: ({ start }) => formatDateTime(start) },
      durationMin: { label: t('form.duration') },
      status: { label: t('status'), format: ({ status }) => t(`statuses.${status}`), requiresReview: true },
    },
    errorFields: { appointment_overlap: 'start', outside_business_hours: 'start', staff_not_bookable: 'staffId' },
    async onSubmit({ start, ...input }, { recordId: appointmentId, record }) {
      // A cancelled or missed appointment that gets a new time is expected to take place.
      const isRescheduled = record && record.status !== 'done' && +record.start !== +start;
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
          appointmentId={form.recordId}
          staffId={staffId}
          start={new Date(start)}
          durationMin={durationMin}
          onSelect={(freeStart) => form.setFieldValue('start', freeStart.toISOString())}
        />
      ) : null}
    </FormSheet>
  );
}
