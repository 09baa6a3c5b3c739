import type { Staff, WithId } from '@tafaddal/domain';

export function sortStaffByName(staff: WithId<Staff>[]): WithId<Staff>[] {
  return [...staff].sort((first, second) => first.displayName.localeCompare(second.displayName, 'ar'));
}
