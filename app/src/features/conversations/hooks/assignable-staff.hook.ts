import type { Staff, WithId } from '@tafaddal/domain';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';

export function useAssignableStaff(): WithId<Staff>[] {
  const { data: staff = [] } = useStaff();
  return sortStaffByName(staff.filter(({ active, assignable }) => active && assignable));
}
