import {
  findScheduleRefusal,
  fitsSchedule,
  type Appointment,
  type Schedule,
  type Staff,
  type WithId,
} from '@tafaddal/domain';

/** The upcoming booked appointments that the current hours, closures and time off no longer allow. */
export function listAffectedAppointments(
  { appointments, staff }: { appointments: WithId<Appointment>[]; staff: WithId<Staff>[] },
  schedule: Schedule,
  now: Date,
): WithId<Appointment>[] {
  return appointments.filter((appointment) => {
    const member = staff.find(({ id }) => id === appointment.staffId);
    if (!member || appointment.status !== 'booked' || appointment.start < now) return false;
    if (!member.active) return true;
    return appointment.isOvertimeAccepted
      ? findScheduleRefusal(appointment, member, schedule) !== null
      : !fitsSchedule(appointment, member, schedule);
  });
}
