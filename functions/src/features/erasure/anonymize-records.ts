import { getRevision, type CustomerLink, type Project, type Revisioned } from '@tafaddal/domain';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument } from '@server/infrastructure/firestore/read';
import {
  getCollection,
  type CollectionDefinition,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import type { ErasureRule } from './erasure-rule';

/** Each field of `Data` is kept, replaced by a function's result or, if it is optional, deleted. */
export type FieldRules<Data> = {
  [Field in keyof Required<Data>]:
    'keep' | ((data: Data) => Data[Field]) | (undefined extends Data[Field] ? 'delete' : never);
};

/** The result has no field that `rules` does not name. */
export function applyFieldRules<Data>(rules: FieldRules<Data>, data: Data): Data {
  const entries = (Object.keys(rules) as (keyof Data)[]).map((field) => {
    const rule = rules[field];
    if (typeof rule === 'function') return [field, rule(data)];
    return [field, rule === 'keep' ? data[field] : undefined];
  });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** The rule for records that outlive their customer. `readReplacements` gives values from outside the record. */
export function anonymizeRecords<Data extends CustomerLink & Revisioned>(
  collection: CollectionDefinition<Data>,
  rules: FieldRules<NoInfer<Data>>,
  readReplacements?: (anonymized: Data, projectRef: DocumentRef<Project>) => Promise<Partial<NoInfer<Data>>>,
): ErasureRule {
  return {
    purge: ({ projectRef, customerId }) =>
      processDocuments(getCollection(projectRef, collection).where('customerId', '==', customerId), ({ ref }) =>
        projectRef.firestore.runTransaction(async (transaction) => {
          // A member may have moved the record to another customer since the query.
          const record = await readDocument(ref, transaction);
          if (record?.customerId !== customerId) return;
          const anonymized = applyFieldRules<Data>(rules, record);
          const replacements = await readReplacements?.(anonymized, projectRef);
          transaction.set(ref, { ...anonymized, ...replacements, revision: getRevision(record) + 1 });
        }),
      ),
  };
}
