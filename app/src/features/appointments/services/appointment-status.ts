import type { AppointmentStatus } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/theme';

export const APPOINTMENT_STATUS_APPEARANCE: Record<AppointmentStatus, { icon: IconName; tone: Tone }> = {
  booked: { icon: 'calendar-outline', tone: 'primary' },
  done: { icon: 'checkmark', tone: 'success' },
  no_show: { icon: 'person-remove-outline', tone: 'danger' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
};
