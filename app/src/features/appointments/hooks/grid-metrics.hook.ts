import { CELL_DURATION_MIN } from '@tafaddal/domain';
import { useWindowDimensions } from 'react-native';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useTheme } from '@/theme/theme.hook';
import { MIN_BLOCK_HEIGHT_MIN } from '../services/calendar-layout';

const AXIS_WIDTH = { narrow: 46, wide: 64 };

/** The grid has fixed dimensions, so they grow with the system's font scale. */
export function useGridMetrics(): { minuteHeight: number; rowHeight: number; axisWidth: number } {
  const { fontScale } = useWindowDimensions();
  const minuteHeight = (useTheme().sizes.touchTarget / MIN_BLOCK_HEIGHT_MIN) * Math.max(1, fontScale);
  const axisWidth = AXIS_WIDTH[useIsWideLayout() ? 'wide' : 'narrow'] * fontScale;
  return { minuteHeight, rowHeight: minuteHeight * CELL_DURATION_MIN, axisWidth };
}
