import { listAuditChanges, type AuditChange, type AuditValues, type HoursRange, type Project } from '@tafaddal/domain';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { recordAuditChanges } from '@server/shared/record-audit-event';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function getDetails({ name, timezone, currency, waitThresholdMin, urgentReply }: Project): AuditValues {
  return { name, timezone, currency, waitThresholdMin, urgentReply };
}

function formatShifts(hours: HoursRange[]): string {
  return [...new Set(hours.map(({ open, close }) => `${open}–${close}`))].sort().join(', ');
}

function listWeeklyChanges(before: HoursRange[], after: HoursRange[]): AuditChange[] {
  return WEEKDAYS.flatMap((day) => {
    const getValues = (hours: HoursRange[]): AuditValues => ({
      hours: formatShifts(hours.filter((range) => range.day === day)),
    });
    return listAuditChanges(getValues(before), getValues(after)).map((change) => ({ ...change, day }));
  });
}

/** Compares the exceptions of each name: their dates and shifts, or else the weekdays of those shifts. */
function listExceptionChanges(
  { hoursExceptions: before = [] }: Project,
  { hoursExceptions: after = [] }: Project,
): AuditChange[] {
  const getValues = (exceptions: typeof before): AuditValues => ({
    hoursExceptions: exceptions
      .map(({ from, to, hours }) => `${from} – ${to} ${formatShifts(hours)}`.trim())
      .join('; '),
  });
  const getHours = (exceptions: typeof before): HoursRange[] => exceptions.flatMap(({ hours }) => hours);
  return [...new Set([...before, ...after].map(({ name }) => name))].flatMap((label) => {
    const previous = before.filter(({ name }) => name === label);
    const next = after.filter(({ name }) => name === label);
    const changes = listAuditChanges(getValues(previous), getValues(next));
    if (changes.length === 0) changes.push(...listWeeklyChanges(getHours(previous), getHours(next)));
    return changes.map((change) => ({ ...change, label }));
  });
}

function getBusinessInfo({ businessInfo, passageTranslations = [] }: Project): AuditValues {
  return { businessInfo, translation: passageTranslations.flatMap(({ translation }) => translation ?? []).join('\n') };
}

export async function auditProjectUpdate(context: MemberTransaction, after: Project): Promise<void> {
  const before = context.project;
  const hoursChanges = [...listWeeklyChanges(before.hours, after.hours), ...listExceptionChanges(before, after)];
  await Promise.all([
    recordAuditChanges(context, 'business_details_updated', listAuditChanges(getDetails(before), getDetails(after))),
    recordAuditChanges(context, 'business_hours_updated', hoursChanges),
    recordAuditChanges(
      context,
      'business_info_updated',
      listAuditChanges(getBusinessInfo(before), getBusinessInfo(after)),
    ),
  ]);
}
