import {
  DEFAULT_APPOINTMENT_DURATION_MIN,
  findNextOpenStart,
  type Appointment,
  type AppointmentSlot,
  type AppointmentStatus,
  type WithId,
} from '@tafaddal/domain';
import { OPERATIONS } from '@tafaddal/domain/schemas';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEditForm, type EditFormController } from '@/components/form/edit-form.hook';
import type { NumberFieldValue } from '@/components/form/form-number-field';
import { showToast } from '@/components/ui/toast.store';
import { useCustomerEditField } from '@/features/customers/hooks/customer-edit-field.hook';
import type { DraftConfirmation } from '@/features/notices/hooks/draft-confirmation.hook';
import { useNoticeOffer } from '@/features/notices/hooks/notice-offer.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff, useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { saveWithConfirmedWarnings } from '../services/confirm-warnings';

const appointmentSchema = OPERATIONS.saveAppointment.input.omit({
  projectId: true,
  conversationId: true,
  draftId: true,
  status: true,
});

type EditableFields = Pick<Appointment, keyof AppointmentSlot | 'service' | 'familyMember' | 'note'>;

interface AppointmentValues extends Required<Omit<EditableFields, 'start' | 'durationMin'>> {
  customerId: string;
  start: string;
  durationMin: NumberFieldValue;
  status: AppointmentStatus;
}

export interface AppointmentFormOptions {
  /** The appointment to edit. Without it the form creates one. */
  appointment?: WithId<Appointment>;
  /** The initial values of a new appointment, or the unsaved edits of `appointment`. */
  initialValues?: Partial<EditableFields>;
  /** The initial customer, who is fixed when `conversationId` is set. */
  customer?: { id: string; name: string | null };
  conversationId?: string;
  /** Set if `initialValues` come from the conversation's draft. */
  draft?: DraftConfirmation;
  onSaved?: (appointmentId: string, start: Date) => void;
}

export function useAppointmentForm({
  appointment,
  initialValues,
  customer,
  conversationId,
  draft,
  onSaved,
}: AppointmentFormOptions): EditFormController<AppointmentValues> {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useProjectFormatters();
  const project = useProject();
  const [firstStaff, secondStaff] = useStaff().data?.filter(({ bookable }) => bookable) ?? [];
  const saveAppointment = useOperation('saveAppointment');
  const createOffer = useNoticeOffer();
  const staffNames = useStaffNames();
  return useEditForm({
    schema: appointmentSchema,
    record: appointment,
    initialChanges: initialValues,
    getValues(record): AppointmentValues {
      const now = startOfMinute(new Date());
      const { staffId, start, durationMin, service, familyMember, note } = record ?? initialValues ?? {};
      return {
        customerId: record?.customerId ?? customer?.id ?? '',
        service: service ?? '',
        staffId: staffId ?? (firstStaff && !secondStaff ? firstStaff.id : ''),
        start: (start ?? findNextOpenStart(now, project) ?? now).toISOString(),
        durationMin: durationMin ?? DEFAULT_APPOINTMENT_DURATION_MIN,
        familyMember: familyMember ?? '',
        note: note ?? '',
        status: record?.status ?? 'booked',
      };
    },
    fields: {
      customerId: useCustomerEditField(),
      service: { label: t('service') },
      staffId: { label: t('staffMember'), format: ({ staffId }) => staffNames.get(staffId) ?? '' },
      start: { label: t('time'), format: ({ start }) => formatDateTime(start) },
      durationMin: { label: t('form.duration') },
      familyMember: { label: t('familyMember') },
      note: { label: t('note') },
      status: { label: t('status'), format: ({ status }) => t(`statuses.${status}`), requiresReview: true },
    },
    errorFields: {
      appointment_overlap: 'start',
      outside_business_hours: 'start',
      staff_unavailable: 'start',
      staff_not_bookable: 'staffId',
    },
    async onSubmit({ start, ...fields }, { recordId: appointmentId }) {
      const input = { ...fields, start: start.toISOString(), appointmentId, conversationId, draftId: draft?.draftId };
      const isSaved = await saveWithConfirmedWarnings((acceptedWarnings) =>
        saveAppointment.mutateAsync({ ...input, acceptedWarnings }),
      );
      if (!isSaved) return false;
      const isUpcoming = start > new Date();
      const message = t('form.saved', { time: formatDateTime(start) });
      if (draft && isUpcoming) await draft.onSaved(appointmentId);
      else showToast({ message, followUp: isUpcoming ? createOffer(appointmentId) : null });
      onSaved?.(appointmentId, start);
      return true;
    },
  });
}
