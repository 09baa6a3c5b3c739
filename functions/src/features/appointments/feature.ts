import type { Feature } from '@server/infrastructure/feature';
import { deleteStaff } from './delete-staff';
import { saveAppointment } from './save-appointment';
import { saveStaff } from './save-staff';
import { setAppointmentStatus } from './set-appointment-status';

export const appointmentsFeature: Feature = {
  operations: [deleteStaff, saveAppointment, saveStaff, setAppointmentStatus],
};
