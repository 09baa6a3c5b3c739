import type { QueryKey } from '@tanstack/react-query';
import type { Query } from './query-builder';

export interface QueryDefinition<Item> {
  /** The collection's path segments followed by `parameters`, so a path prefix selects everything cached under it. */
  key: QueryKey;
  query: Query<Item>;
  /** The maximum number of documents; for a paged query, the size of the first page. */
  limit: number;
}

export interface QueryOptions<Item> {
  /** A name for the query, then every value that `build` depends on. */
  parameters: unknown[];
  limit: number;
  build?: (collection: Query<Item>) => Query<Item>;
}

export function defineQuery<Item>(collection: Query<Item>, options: QueryOptions<Item>): QueryDefinition<Item> {
  return {
    key: [...collection.path.split('/'), options.parameters],
    query: options.build?.(collection) ?? collection,
    limit: options.limit,
  };
}

/** The first segment of the cache key of the user's member documents. */
export const MEMBERSHIPS_KEY = 'memberships';

/** The prefix of every cache key that holds data of the project. */
export function getProjectKey(projectId: string): QueryKey {
  return ['projects', projectId];
}
