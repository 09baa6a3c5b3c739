import { createStyles } from '@/theme/create-styles';

export const CHART = { height: 240, top: 22, bottom: 26, axisWidth: 34, labelWidth: 72, labelHeight: 18 };

export const useStyles = createStyles(() => ({
  chart: { height: CHART.height },
  tickLabel: { position: 'absolute', start: 0 },
  barLabel: { position: 'absolute', width: CHART.labelWidth },
  touchAreas: { position: 'absolute', top: 0, bottom: 0, start: CHART.axisWidth, end: 0, flexDirection: 'row' },
  touchArea: { flex: 1 },
}));
