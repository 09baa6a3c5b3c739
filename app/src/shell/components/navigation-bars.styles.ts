import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  tabBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tabItem: { flexGrow: 1, flexShrink: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // Tabs have equal widths, except that a label longer than `minWidth` widens its tab.
  label: { minWidth: 56 },
  railLayout: { flex: 1, flexDirection: 'row' },
  rail: { width: 100, borderEndWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  wordmark: { height: 64, alignItems: 'center', justifyContent: 'center' },
  railItem: { minHeight: 68, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedRailItem: { backgroundColor: colors.primaryTint },
  selectionBar: {
    position: 'absolute',
    start: 0,
    top: 0,
    bottom: 0,
    width: sizes.selectionBar,
    backgroundColor: colors.primary,
  },
  count: { position: 'absolute', top: 2, start: '50%', marginStart: spacing.sm },
  fill: { flex: 1 },
}));
