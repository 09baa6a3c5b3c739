import { createTextSearch, type CatalogItem, type WithId } from '@tafaddal/domain';
import { useMemo } from 'react';
import { useLiveQuery, type LiveResult } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { getCatalogItemsQuery } from '../services/catalog.service';

/** The items that match `searchText`, by name and including unavailable ones. `itemCount` counts the whole catalog. */
export function useCatalogItems(searchText = ''): LiveResult<WithId<CatalogItem>[]> & { itemCount: number } {
  const { data: items, ...queryState } = useLiveQuery(getCatalogItemsQuery(useProjectScope()));
  const searchItems = useMemo(() => items && createTextSearch(items, ({ name, unit }) => `${name} ${unit}`), [items]);
  return { ...queryState, data: searchItems?.(searchText), itemCount: items?.length ?? 0 };
}
