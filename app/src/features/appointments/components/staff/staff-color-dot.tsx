import type { StaffColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStaffColor } from '@/features/appointments/hooks/staff-colors.hook';
import { useStyles } from './staff-color-dot.styles';

export function StaffColorDot({ colorName }: { colorName: StaffColorName | undefined }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: useStaffColor(colorName).accent }]} />;
}
