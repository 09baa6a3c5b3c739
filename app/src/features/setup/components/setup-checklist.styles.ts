import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ sizes }) => ({ checklist: { width: '100%', maxWidth: sizes.list } }));
