import type { DocumentData, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { toStored, type Stored } from './read';

const PAGE_SIZE = 200;
const CONCURRENCY = 16;

export function throwCollectedErrors(errors: unknown[]): void {
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed`, { cause: errors[0] });
}

/**
 * Calls `processDocument` for every match of `query`, a page at a time. A document that fails does not stop the
 * others; the failures are thrown together at the end.
 */
export async function processDocuments<Data extends DocumentData>(
  query: Query<Data, Data>,
  processDocument: (document: Stored<Data>) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  let page = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await page.get();
    const documents = docs.flatMap((snapshot) => toStored(snapshot) ?? []);
    await pMap(documents, (document) => processDocument(document).catch((error: unknown) => errors.push(error)), {
      concurrency: CONCURRENCY,
    });
    if (docs.length < PAGE_SIZE) break;
    page = page.startAfter(docs.at(-1));
  }
  throwCollectedErrors(errors);
}
