import type { Firestore } from 'firebase-admin/firestore';
import { findMissingIndexes } from './find-missing-indexes';

/** Returns a set that collects, as JSON, each missing index that a query of `db` needs. Call it before `db` is used. */
export function recordMissingIndexes(db: Firestore) {
  const missingIndexes = new Set<string>();
  db.settings({
    'grpc.callInvocationTransformer': (call) => {
      const { structuredQuery, aggregations } = call.argument?.structuredAggregationQuery ?? call.argument ?? {};
      for (const index of structuredQuery ? findMissingIndexes({ ...structuredQuery, aggregations }) : []) {
        missingIndexes.add(JSON.stringify(index));
      }
      return call;
    },
  });
  return missingIndexes;
}
