export interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** What one conjunction of a query needs from an index. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  equalityFields: IndexField[];
  orderFields: IndexField[];
}

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** Converts `filter` to disjunctive normal form, as Firestore does before it selects indexes. */
export function listConjunctions(filter) {
  if (!filter) return [[]];
  if (!filter.compositeFilter) return [[filter.fieldFilter ?? filter.unaryFilter]];
  const operands = filter.compositeFilter.filters.map(listConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((left, right) => left.flatMap((prefix) => right.map((suffix) => [...prefix, ...suffix])));
}

/** Takes a `StructuredQuery` of the Firestore API, with the `aggregations` of an aggregation query. */
export function listQueryShapes({ from: [from], where, orderBy = [], aggregations = [] }): QueryShape[] {
  return listConjunctions(where).map((filters) => {
    const equalityFields: IndexField[] = [];
    const orderFields = orderBy.map(({ field, direction }) => ({ fieldPath: field.fieldPath, order: direction }));
    for (const { field, op } of filters) {
      const { fieldPath } = field;
      if (EQUALITY_OPERATORS.includes(op)) equalityFields.push({ fieldPath, order: 'ASCENDING' });
      else if (ARRAY_OPERATORS.includes(op)) equalityFields.push({ fieldPath, arrayConfig: 'CONTAINS' });
      else if (!orderFields.some((orderField) => orderField.fieldPath === fieldPath)) {
        orderFields.push({ fieldPath, order: orderFields.at(-1)?.order ?? 'ASCENDING' });
      }
    }
    // A sum is read from the index, which must therefore end with the summed field.
    for (const { sum } of aggregations) {
      if (sum) orderFields.push({ fieldPath: sum.field.fieldPath, order: 'ASCENDING' });
    }
    // Every index ends with the document name, in the direction of its last field.
    const nameOrder = orderFields.at(-2)?.order ?? 'ASCENDING';
    return {
      collectionGroup: from.collectionId,
      queryScope: from.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
      equalityFields: equalityFields.filter(({ fieldPath }) => fieldPath !== '__name__'),
      orderFields: orderFields.filter(({ fieldPath, order }) => fieldPath !== '__name__' || order !== nameOrder),
    };
  });
}
