import { isDeepStrictEqual } from 'node:util';
import projectIndexes from '../../../firestore.indexes.json';
import { listQueryShapes, type IndexField, type QueryShape } from './query-shape';

const AUTOMATIC_INDEXES = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }].map(
  (mode) => ({
    ...mode,
    queryScope: 'COLLECTION',
  }),
);

/** The field lists of the composite and single-field indexes in the scope of `shape`. */
function listCandidates(shape: QueryShape, { indexes, fieldOverrides }): IndexField[][] {
  const findOverride = (fieldPath) =>
    fieldOverrides.find((entry) => entry.collectionGroup === shape.collectionGroup && entry.fieldPath === fieldPath);
  const singleFieldIndexes = [...shape.equalityFields, ...shape.orderFields].flatMap(({ fieldPath }) =>
    ((findOverride(fieldPath) ?? findOverride('*'))?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes.filter((index) => index.collectionGroup === shape.collectionGroup), ...singleFieldIndexes]
    .filter((index) => index.queryScope === shape.queryScope)
    .map((index) => index.fields);
}

/** Firestore merges indexes that end with the query's order and together start with all its equality fields. */
function isCovered(shape: QueryShape, config) {
  const { equalityFields, orderFields } = shape;
  if (equalityFields.length + orderFields.length === 0) return true;
  const includesAll = (fields, subset) =>
    subset.every((field) => fields.some((other) => isDeepStrictEqual(field, other)));
  const prefixes = listCandidates(shape, config)
    .filter((fields) => isDeepStrictEqual(fields.slice(fields.length - orderFields.length), orderFields))
    .map((fields) => fields.slice(0, fields.length - orderFields.length))
    .filter((prefix) => includesAll(equalityFields, prefix));
  return prefixes.length > 0 && includesAll(prefixes.flat(), equalityFields);
}

/** The indexes that production Firestore would require for `structuredQuery`. The emulator requires none. */
export function findMissingIndexes(structuredQuery, config = projectIndexes) {
  return listQueryShapes(structuredQuery)
    .filter((shape) => !isCovered(shape, config))
    .map(({ equalityFields, orderFields, ...scope }) => ({ ...scope, fields: [...equalityFields, ...orderFields] }));
}
