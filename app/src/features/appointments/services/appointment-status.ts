import type { AppointmentStatus, ReminderState } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/theme';

export const APPOINTMENT_STATUS_APPEARANCE: Record<AppointmentStatus, { icon: IconName; tone: Tone }> = {
  booked: { icon: 'calendar-outline', tone: 'primary' },
  done: { icon: 'checkmark', tone: 'success' },
  no_show: { icon: 'person-remove-outline', tone: 'danger' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
};

export const REMINDER_APPEARANCE: Record<ReminderState, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'notifications-outline', tone: 'neutral' },
  confirmed: { icon: 'thumbs-up-outline', tone: 'success' },
  change_requested: { icon: 'swap-horizontal', tone: 'warning' },
  unreachable: { icon: 'call-outline', tone: 'danger' },
  opted_out: { icon: 'notifications-off-outline', tone: 'neutral' },
};
