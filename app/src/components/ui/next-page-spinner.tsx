import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './loading-state.styles';
import { Spinner } from './spinner';

/** Marks the end of a list that has more pages. */
export function NextPageSpinner(): ReactNode {
  return (
    <View style={useStyles().nextPage}>
      <Spinner />
    </View>
  );
}
