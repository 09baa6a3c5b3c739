import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { QueryList, type QueryListProps } from './query-list';
import { Screen, type ScreenProps } from './screen';
import { useStyles } from './screen.styles';

interface ListScreenProps<Item> extends QueryListProps<Item>, Pick<ScreenProps, 'header' | 'footer' | 'width'> {
  /** The search field and chips, fixed above the list. */
  toolbar?: ReactNode;
}

/** `children` are the screen's sheets and dialogs. */
export function ListScreen<Item>({
  header,
  footer,
  width = 'content',
  toolbar,
  children,
  ...listProps
}: PropsWithChildren<ListScreenProps<Item>>): ReactNode {
  const styles = useStyles();
  return (
    <Screen header={header} footer={footer} width={width} layout="fill">
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <QueryList {...listProps} />
      {children}
    </Screen>
  );
}
