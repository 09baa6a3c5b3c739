import type { QueryClient, QueryKey } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import type { PagedData } from './sdk/paged-listener';

interface CachedDocument {
  id: string;
}

type CachedData = CachedDocument | CachedDocument[] | PagedData<CachedDocument>;

/** A query's key has its parameters array after the collection's path, and a document's key has its id. */
export function getCollectionPath(queryKey: QueryKey): string {
  const parametersIndex = queryKey.findIndex(Array.isArray);
  return queryKey.slice(0, parametersIndex < 0 ? queryKey.length - 1 : parametersIndex).join('/');
}

function listDocuments(data: CachedData): CachedDocument[] {
  if (Array.isArray(data)) return data;
  return 'id' in data ? [data] : data.items;
}

function mapDocuments(data: CachedData, mapDocument: (document: CachedDocument) => CachedDocument): CachedData {
  if (Array.isArray(data)) return data.map(mapDocument);
  return 'id' in data ? mapDocument(data) : { ...data, items: data.items.map(mapDocument) };
}

/** Writes the documents at `sourceKey` over their copies in the entries for which `hasListener` is false. */
export function updateCachedCopies(
  client: QueryClient,
  sourceKey: QueryKey,
  hasListener: (entry: object) => boolean,
): void {
  const sourceData = client.getQueryData<CachedData | null>(sourceKey);
  const collectionPath = getCollectionPath(sourceKey);
  const copies = client.getQueriesData<CachedData | null>({
    predicate: (entry) => !hasListener(entry) && getCollectionPath(entry.queryKey) === collectionPath,
  });
  if (!sourceData || copies.length === 0) return;

  const documentsById = new Map(listDocuments(sourceData).map((document) => [document.id, document]));
  const getCurrent = (copy: CachedDocument): CachedDocument => documentsById.get(copy.id) ?? copy;
  for (const [queryKey, data] of copies) {
    if (!data || listDocuments(data).every((copy) => isEqual(copy, getCurrent(copy)))) continue;
    // `dataUpdatedAt` ranks the entries for persistence by their last use.
    const updatedAt = client.getQueryState(queryKey)?.dataUpdatedAt;
    client.setQueryData(queryKey, mapDocuments(data, getCurrent), { updatedAt });
  }
}
