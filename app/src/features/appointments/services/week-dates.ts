import { addLocalDays, getWeekday, type LocalDate } from '@tafaddal/domain';
import { WEEK_DAYS } from '@/features/projects/services/weekly-hours';

export function listWeekDates(date: LocalDate): LocalDate[] {
  return WEEK_DAYS.map((_, index) => addLocalDays(date, index - WEEK_DAYS.indexOf(getWeekday(date))));
}
