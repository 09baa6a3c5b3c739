import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { getRowKey, type CalendarRow } from '@/features/appointments/services/calendar-layout';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './time-grid.styles';

/** Hidden from screen readers, because each slot and appointment names its own time. */
export function TimeAxis({ rows }: { rows: CalendarRow[] }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useProjectFormatters();
  const { axisWidth, rowHeight } = useGridMetrics();
  return (
    <View aria-hidden style={{ width: axisWidth }}>
      {rows.map((row) => (
        <View key={getRowKey(row)} style={[styles.axisRow, row.endsHour && styles.hourEnd, { height: rowHeight }]}>
          {row.minute % 60 === 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {formatDate(row.start, 'hour')}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
