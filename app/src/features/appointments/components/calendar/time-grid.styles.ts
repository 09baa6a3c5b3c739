import { createStyles } from '@/theme/create-styles';

const NOW_DOT_SIZE = 10;

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  scrollContent: { paddingBottom: spacing.xxl },
  header: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  heading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    paddingVertical: spacing.xs,
    outlineOffset: -2,
  },
  staffHeading: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  dayNumber: { minWidth: 28, paddingHorizontal: spacing.xs, paddingVertical: 2, borderRadius: radius.pill },
  todayNumber: { backgroundColor: colors.primary },
  axisRow: { paddingHorizontal: spacing.xs, paddingTop: 2 },
  column: { flex: 1, minWidth: 0, borderStartWidth: 1, borderColor: colors.border },
  cell: { justifyContent: 'center', overflow: 'hidden', borderColor: colors.border, outlineOffset: -2 },
  hourEnd: { borderBottomWidth: 1, borderColor: colors.border },
  halfHourEnd: { borderBottomWidth: 1, borderColor: colors.surface },
  closedCell: { backgroundColor: colors.surface },
  nowLine: {
    position: 'absolute',
    start: 0,
    end: 0,
    justifyContent: 'center',
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginStart: -NOW_DOT_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
