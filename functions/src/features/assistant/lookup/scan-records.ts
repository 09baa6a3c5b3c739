import type { DocumentData, Query } from 'firebase-admin/firestore';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';

const MAX_SCANNED_COUNT = 300;

export interface ScanResult<Item> {
  records: Item[];
  /** The scan stopped at its limit, so more records may match. */
  isPartial: boolean;
}

/**
 * `query` applies the most selective condition and `isMatch` all of them, so that a combination of conditions needs no
 * composite index of its own.
 */
export async function scanRecords<Data extends DocumentData>(
  query: Query<Data, Data>,
  isMatch: (record: Data) => boolean,
): Promise<ScanResult<Stored<Data>>> {
  const records = await readQuery(query.limit(MAX_SCANNED_COUNT));
  return { records: records.filter(isMatch), isPartial: records.length === MAX_SCANNED_COUNT };
}
