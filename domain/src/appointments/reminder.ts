import { addLocalDays, getLocalDate, getLocalTime, type LocalDate } from '../projects/local-date';
import type { Project } from '../projects/project';
import type { Staff } from '../team/member';
import { normalizeText } from '../text/normalize';
import type { Appointment, Reminder } from './appointment';
import { findScheduleRefusal } from './slot-rules';

/** Local times; `end` is exclusive. */
const SENDING_PERIOD = { start: '10:00', end: '20:00' };
const STOP_REQUEST = /^(?:stop(?: reminders?)?|ايقاف|(?:ايقاف|الغاء|ا?وقف(?:وا)?) التذكير(?:ات)?)[\s.!]*$/;

type ReminderSettings = Pick<Project, 'remindersEnabled' | 'timezone' | 'deletionScheduledAt'>;

/** The labels of a reminder's buttons, in order, by their action. */
export const REMINDER_BUTTONS = { confirm: 'تأكيد الحضور', change: 'تغيير الموعد', stop: 'إيقاف التذكيرات' };
export type ReminderAction = keyof typeof REMINDER_BUTTONS;

export function createReminderPayloads(messageId: string): string[] {
  return Object.keys(REMINDER_BUTTONS).map((action) => `reminder:${action}:${messageId}`);
}

export function parseReminderPayload(payload = ''): { action: ReminderAction; messageId: string } | null {
  const [, action, messageId] = /^reminder:(confirm|change|stop):(\w{1,128})$/.exec(payload) ?? [];
  return messageId ? { action: action as ReminderAction, messageId } : null;
}

/** Whether the whole of a typed `text` asks for no more reminders. */
export function isReminderStopRequest(text: string): boolean {
  return STOP_REQUEST.test(normalizeText(text));
}

/** The date whose appointments are reminded at `now`. Null at night, and while reminders are off. */
export function getRemindedDate(project: ReminderSettings, now: Date): LocalDate | null {
  if (!project.remindersEnabled || project.deletionScheduledAt) return null;
  const time = getLocalTime(now, project.timezone);
  if (time < SENDING_PERIOD.start || time >= SENDING_PERIOD.end) return null;
  return addLocalDays(getLocalDate(now, project.timezone), 1);
}

/** False if a closure, time off or the departure of `staff` has made the appointment's `start` invalid. */
export function isReminderDue(appointment: Appointment, staff: Staff, project: Project, now: Date): boolean {
  return (
    appointment.status === 'booked' &&
    getLocalDate(appointment.start, project.timezone) === getRemindedDate(project, now) &&
    staff.active &&
    findScheduleRefusal(appointment, staff, project) === null
  );
}

/** Null once the appointment has moved or is no longer booked. */
export function getCurrentReminder({ reminder, start, status }: Appointment): Reminder | null {
  return status === 'booked' && reminder?.startMs === +start ? reminder : null;
}
