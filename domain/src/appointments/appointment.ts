export const APPOINTMENT_STATUSES = ['booked', 'done', 'no_show', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const MIN_APPOINTMENT_DURATION_MIN = 5;
export const MAX_APPOINTMENT_DURATION_MIN = 240;

export interface Appointment {
  projectId: string;
  customerId: string;
  customerName: string | null;
  conversationId: string | null;
  staffId: string;
  service: string;
  start: Date;
  durationMin: number;
  status: AppointmentStatus;
}
