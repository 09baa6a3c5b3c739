import { listWorkingRanges, type LocalDate, type MinuteRange, type Staff, type WithId } from '@tafaddal/domain';
import { useProject } from '@/infrastructure/session/session.hook';

export interface BookableStaff {
  staffId: string;
  displayName: string;
  workingRanges: MinuteRange[];
}

/** The bookable members of `staff`, with their working hours on `date`. */
export function useBookableStaff(date: LocalDate, staff: WithId<Staff>[]): BookableStaff[] {
  const project = useProject();
  return staff
    .filter(({ bookable }) => bookable)
    .map((member) => ({
      staffId: member.id,
      displayName: member.displayName,
      workingRanges: listWorkingRanges(date, member, project),
    }));
}
