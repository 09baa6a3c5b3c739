import { createNameTokens } from '@tafaddal/domain';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineMigrationStep } from '../migration-step';

export const indexOrderNames = defineMigrationStep({
  name: 'Index orders by customer name',
  createQuery: ({ project }) => getCollection(project.ref, ORDERS),
  isOutdated: ({ customerNameTokens }) => !customerNameTokens,
  migrateDocument: ({ transaction }, { ref, customerName }) =>
    transaction.update(ref, { customerNameTokens: createNameTokens(customerName) }),
});
