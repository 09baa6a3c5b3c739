import { getAppointmentEnd, getCurrentReminder, isolateText, type Appointment } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import type { Tone } from '@/theme/theme';
import { APPOINTMENT_STATUS_APPEARANCE, REMINDER_APPEARANCE } from '../services/appointment-status';

/** The service followed by the staff member's name. */
export function useAppointmentSummary({ service, staffId }: Pick<Appointment, 'service' | 'staffId'>): string {
  const staffName = useStaffNames().get(staffId);
  return staffName ? `${service} · ${isolateText(staffName)}` : service;
}

export function useTimeRangeLabel(appointment: Pick<Appointment, 'start' | 'durationMin'>): string {
  const { formatTime } = useProjectFormatters();
  return `${formatTime(appointment.start)} – ${formatTime(getAppointmentEnd(appointment))}`;
}

/** The family member, if any, precedes the customer, so that a truncated title still names who is treated. */
export function usePatientTitle(appointment: Appointment): string {
  const customerTitle = useLinkedCustomerTitle(appointment);
  return appointment.familyMember ? `${appointment.familyMember} · ${customerTitle}` : customerTitle;
}

/** What marks an appointment in the calendar: its status unless it is `booked`, and else its reminder, if any. */
export function useAppointmentMark(appointment: Appointment): { label: string; icon: IconName; tone: Tone } | null {
  const { t } = useTranslation('appointments');
  const { status } = appointment;
  if (status !== 'booked') return { label: t(`statuses.${status}`), ...APPOINTMENT_STATUS_APPEARANCE[status] };
  const reminder = getCurrentReminder(appointment);
  return reminder && { label: t(`reminder.states.${reminder.state}`), ...REMINDER_APPEARANCE[reminder.state] };
}
