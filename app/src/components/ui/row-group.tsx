import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './card.styles';

/** A card of ListRows or inset SwitchRows. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.group, styles.outlined]}>
      <View style={styles.groupRows}>{children}</View>
    </View>
  );
}
