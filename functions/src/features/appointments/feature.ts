import type { Feature } from '../../infrastructure/feature';
import { saveAppointment } from './save-appointment';
import { saveStaff } from './save-staff';
import { setAppointmentStatus } from './set-appointment-status';

export const appointmentsFeature: Feature = { operations: [saveAppointment, saveStaff, setAppointmentStatus] };
