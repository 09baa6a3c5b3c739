import { getLocalDate, type LocalDate } from '@tafaddal/domain';
import { useClockValue } from '../elapsed-time.hook';
import { useProject } from './session.hook';

/** The date in the project's timezone. It changes at midnight on a screen that stays open. */
export function useToday(): LocalDate {
  const { timezone } = useProject();
  return useClockValue((now) => getLocalDate(now, timezone));
}
