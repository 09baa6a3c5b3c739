import { expect, it } from 'vitest';
import { findMissingIndexes } from './find-missing-indexes';

const CONFIG = {
  indexes: [
    {
      collectionGroup: 'items',
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'status', order: 'ASCENDING' },
        { fieldPath: 'time', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: 'items', fieldPath: 'text', indexes: [] }],
};

const createFilter = (fieldPath, op = 'EQUAL') => ({ fieldFilter: { field: { fieldPath }, op } });
const combineFilters = (op, ...filters) => ({ compositeFilter: { op, filters } });
const orderByTime = (direction) => [{ field: { fieldPath: 'time' }, direction }];
const [status, owner] = [createFilter('status'), createFilter('owner')];

it.each([
  ['equality filters alone', { where: combineFilters('AND', status, owner) }, []],
  ['a declared composite index', { where: status, orderBy: orderByTime('DESCENDING') }, []],
  ['the opposite direction', { where: status, orderBy: orderByTime('ASCENDING') }, ['status,time']],
  ['a range filter', { where: combineFilters('AND', status, createFilter('time', 'LESS_THAN')) }, ['status,time']],
  [
    'each side of an OR',
    { where: combineFilters('OR', status, owner), orderBy: orderByTime('DESCENDING') },
    ['owner,time'],
  ],
  ['an exempt field', { where: createFilter('text') }, ['text']],
  ['a collection group', { from: [{ collectionId: 'items', allDescendants: true }], where: owner }, ['owner']],
])('finds the missing indexes for %s', (_title, query, expected) => {
  const missingIndexes = findMissingIndexes({ from: [{ collectionId: 'items' }], ...query }, CONFIG);
  expect(missingIndexes.map(({ fields }) => fields.map(({ fieldPath }) => fieldPath).join())).toEqual(expected);
});
