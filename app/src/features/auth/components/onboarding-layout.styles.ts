import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, sizes }) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { alignSelf: 'center', gap: spacing.lg, width: '100%', maxWidth: sizes.form },
  centered: { marginVertical: 'auto', paddingBottom: 2 * spacing.xxl },
  titles: { marginBottom: spacing.sm },
}));
