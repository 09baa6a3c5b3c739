import { createSearchTokens } from '@tafaddal/domain';
import { isDeepStrictEqual } from 'node:util';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineMigrationStep } from '../migration-step';

export const indexCustomerSpellings = defineMigrationStep({
  name: 'Index customers by spelling',
  createQuery: ({ project }) => getCollection(project.ref, CUSTOMERS),
  isOutdated: (customer) => !isDeepStrictEqual(customer.searchTokens, createSearchTokens(customer)),
  migrateDocument: ({ transaction }, customer) =>
    transaction.update(customer.ref, { searchTokens: createSearchTokens(customer) }),
});
