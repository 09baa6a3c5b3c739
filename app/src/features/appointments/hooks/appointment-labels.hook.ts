import { getAppointmentEnd, isolateText, type Appointment } from '@tafaddal/domain';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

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
