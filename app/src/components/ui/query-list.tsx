import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { LoadingState } from './loading-state';
import { QueryState, type QueryResult } from './query-state';
import { Spinner } from './spinner';
import { Column } from './stack';
import { VirtualList } from './virtual-list';

export interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: QueryResult<readonly Item[]>;
  emptyState: ReactNode;
  isLoadingMore?: boolean;
}

/** A virtualized list with its loading, offline, error and empty states. */
export function QueryList<Item>({
  query,
  emptyState,
  isLoadingMore,
  ListFooterComponent,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  return (
    <QueryState query={query} loadingState={<LoadingState variant="list" />}>
      {(items) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <VirtualList
            // Lets the keyboard scroll rows that are not controls.
            tabIndex={0}
            data={items}
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={0.5}
            // FlashList's default keeps the first visible row in position, which hides a row inserted above it.
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={
              isLoadingMore ? (
                <Column padding="lg">
                  <Spinner />
                </Column>
              ) : (
                ListFooterComponent
              )
            }
            {...listProps}
          />
        )
      }
    </QueryState>
  );
}
