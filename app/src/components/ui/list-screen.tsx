import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Button, type ButtonAction } from './button';
import { QueryList, type QueryListProps } from './query-list';
import { Screen, type ScreenProps } from './screen';
import { useStyles } from './screen.styles';
import { Column, Row } from './stack';

interface ListScreenProps<Item> extends QueryListProps<Item>, Pick<ScreenProps, 'header' | 'width'> {
  /** The primary action first. Shown beside the header on a wide screen, and in a footer on a phone. */
  actions?: ButtonAction[];
  /** The search field and chips, fixed above the list. */
  toolbar?: ReactNode;
}

/** `children` are the screen's sheets and dialogs. */
export function ListScreen<Item>({
  header,
  actions = [],
  width = 'content',
  toolbar,
  children,
  ...listProps
}: PropsWithChildren<ListScreenProps<Item>>): ReactNode {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const buttons = actions.map((action, index) => (
    <Button
      key={action.label}
      {...action}
      variant={index === 0 ? 'primary' : 'secondary'}
      size={isWideLayout ? 'compact' : 'regular'}
      flex={!isWideLayout}
    />
  ));
  const hasButtons = buttons.length > 0;
  return (
    <Screen
      header={
        hasButtons && isWideLayout ? (
          <Row gap="sm" style={styles.headerWithButtons}>
            <Column flex>{header}</Column>
            {buttons}
          </Row>
        ) : (
          header
        )
      }
      footer={hasButtons && !isWideLayout && buttons}
      width={width}
      layout="fill"
    >
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <QueryList {...listProps} />
      {children}
    </Screen>
  );
}
