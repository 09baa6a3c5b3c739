import { STAFF_COLORS, type StaffColor, type StaffColorName } from '@tafaddal/domain';
import { useMemo } from 'react';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useTheme } from '@/theme/theme.hook';
import { assignStaffColors } from '../services/staff-colors';

export function useStaffColorNames(): ReadonlyMap<string, StaffColorName> {
  const { data: staff } = useStaff();
  return useMemo(() => assignStaffColors(staff ?? []), [staff]);
}

export function useStaffColor(colorName: StaffColorName = 'grey'): StaffColor {
  return STAFF_COLORS[colorName][useTheme().colorScheme];
}
