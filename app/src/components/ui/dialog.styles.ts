import { createStyles } from '../../theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.xl },
  title: { outlineStyle: 'solid', outlineWidth: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
}));
