import { createStyles } from '@/theme/create-styles';

const ICON_TILE_SIZE = 40;

export const useStyles = createStyles(({ spacing }) => ({
  scope: { marginTop: -spacing.sm, paddingStart: ICON_TILE_SIZE + spacing.md, paddingBottom: spacing.xs },
  channels: { paddingVertical: spacing.sm },
}));
