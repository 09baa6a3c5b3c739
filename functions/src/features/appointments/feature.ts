import type { Feature } from '@server/infrastructure/feature';
import { saveAppointment } from './save-appointment';
import { saveStaff } from './save-staff';
import { setAppointmentStatus } from './set-appointment-status';

export const appointmentsFeature: Feature = { operations: [saveAppointment, saveStaff, setAppointmentStatus] };
