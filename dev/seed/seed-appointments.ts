import {
  addLocalDays,
  getAppointmentEnd,
  getLocalDate,
  getLocalInstant,
  parseTimeOfDay,
  type Appointment,
  type AppointmentStatus,
  type HoursRange,
  type LocalDate,
} from '@tafaddal/domain';
import { APPOINTMENTS, STAFF } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { CLINIC_DENTISTS, CLINIC_SERVICES } from './data/clinic';
import type { SeedContext } from './seed-context';
import { listCustomerLinks } from './seed-customers';

const DAYS_AROUND_TODAY = 8;
const GAPS_MIN = [0, 15, 30, 60, 90, 150];
const PAST_STATUSES: AppointmentStatus[] = [...Array(10).fill('done'), 'no_show', 'cancelled'];
const OPTIONAL_FIELDS: Pick<Appointment, 'familyMember' | 'note'>[] = [
  ...Array(6).fill({}),
  { familyMember: 'يوسف', note: 'عمره 7 سنوات ويخاف من الإبرة.' },
  { note: 'حساسية من البنسلين.' },
];

function seedShift(context: SeedContext, staffId: string, date: LocalDate, shift: HoursRange): void {
  const { project, transaction, random, now } = context;
  // Each dentist has their own patients, so that no patient has two appointments at once.
  const customers = listCustomerLinks(context).filter(
    (_, index) => CLINIC_DENTISTS[index % CLINIC_DENTISTS.length]?.staffId === staffId,
  );
  let startMinute = parseTimeOfDay(shift.open);
  while (customers.length > 0) {
    startMinute += random.pickItem(GAPS_MIN);
    const { name: service, durationMin } = random.pickItem(Object.values(CLINIC_SERVICES));
    if (startMinute + durationMin > parseTimeOfDay(shift.close)) return;
    const start = getLocalInstant(date, project.timezone, startMinute);
    const hasEnded = getAppointmentEnd({ start, durationMin }) < now;
    const customer = random.pickItem(customers);
    customers.splice(customers.indexOf(customer), 1);
    transaction.create(getDocumentRef(project.ref, APPOINTMENTS), {
      ...customer,
      ...random.pickItem(OPTIONAL_FIELDS),
      projectId: project.id,
      staffId,
      service,
      start,
      durationMin,
      status: hasEnded ? random.pickItem(PAST_STATUSES) : 'booked',
    });
    startMinute += durationMin;
  }
}

export function seedAppointments(context: SeedContext): void {
  const { project, transaction, now } = context;
  const today = getLocalDate(now, project.timezone);
  transaction.update(getDocumentRef(project.ref, STAFF, project.ownerId), { bookable: false });
  for (const { staffId, displayName, weeklyDayOff, timeOffDayOffsets } of CLINIC_DENTISTS) {
    const hours = project.hours.filter(({ day }) => day !== weeklyDayOff);
    transaction.create(getDocumentRef(project.ref, STAFF, staffId), {
      displayName,
      hasAccount: false,
      active: true,
      assignable: false,
      bookable: true,
      hours,
      timeOff: [{ from: addLocalDays(today, timeOffDayOffsets.from), to: addLocalDays(today, timeOffDayOffsets.to) }],
    });
    for (let dayOffset = -DAYS_AROUND_TODAY; dayOffset <= DAYS_AROUND_TODAY; dayOffset++) {
      const date = addLocalDays(today, dayOffset);
      const shifts = hours.filter(({ day }) => day === new Date(date).getUTCDay());
      for (const shift of shifts) seedShift(context, staffId, date, shift);
    }
  }
}
