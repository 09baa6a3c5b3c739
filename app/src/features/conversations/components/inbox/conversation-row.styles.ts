import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  channelName: { flexShrink: 0, maxWidth: '45%' },
  senderName: { flexShrink: 0, maxWidth: '50%', marginEnd: -spacing.xs },
  overdueBar: {
    position: 'absolute',
    top: 0,
    bottom: 1,
    start: 0,
    width: sizes.selectionBar,
    backgroundColor: colors.danger,
  },
  overdueTimer: { paddingHorizontal: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.danger },
  bulkBar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
