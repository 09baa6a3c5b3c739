import type { Feature } from '../../infrastructure/feature';
import { saveAppointment } from './save-appointment';
import { saveStaff } from './save-staff';

export const appointmentsFeature: Feature = { operations: [saveAppointment, saveStaff] };
