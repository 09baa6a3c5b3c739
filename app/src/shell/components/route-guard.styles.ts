import { Platform } from 'react-native';
import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Removes a covered screen from the tab order and the accessibility tree, and keeps its layout and scroll offset.
  unfocused: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
}));
