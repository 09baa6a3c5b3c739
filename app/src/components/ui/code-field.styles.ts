import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  cells: { gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  input: { width: '100%', color: 'transparent', fontSize: 16 },
}));
