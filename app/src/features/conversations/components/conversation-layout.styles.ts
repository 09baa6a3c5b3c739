import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: sizes.list, borderEndWidth: 1, borderColor: colors.border },
  messagesPane: { flex: 1, backgroundColor: colors.surface },
  customerPane: { width: 300, borderStartWidth: 1, borderColor: colors.border },
  customerPaneContent: { flexGrow: 1, padding: spacing.lg },
  statusBadge: { maxWidth: 104 },
}));
