import { LIMITS, type CatalogItem, type WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export function getCatalogItemsQuery(scope: ProjectScope): QueryDefinition<WithId<CatalogItem>> {
  return defineQuery(getProjectCollection(scope, 'catalogItems'), {
    parameters: ['byName'],
    limit: LIMITS.catalogItemCount,
    build: (catalogItems) => query(catalogItems, orderBy('name')),
  });
}
