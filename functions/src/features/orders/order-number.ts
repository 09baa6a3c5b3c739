import type { Project } from '@tafaddal/domain';
import { readDocument } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

interface Counter {
  nextNumber: number;
}

/** Four digits, so that a dictated order number is not mistaken for a quantity or an hour. */
export const FIRST_ORDER_NUMBER = 1001;

// Not a field of the project document, which every transaction reads and every member's device listens to.
const COUNTERS = defineCollection<Counter>('counters');

export function getOrderCounterRef(projectRef: DocumentRef<Project>): DocumentRef<Counter> {
  return getDocumentRef(projectRef, COUNTERS, 'orders');
}

/** Reads and then writes, so it must follow the transaction's other reads. */
export async function allocateOrderNumber({ project, transaction }: ProjectTransaction): Promise<number> {
  const counterRef = getOrderCounterRef(project.ref);
  const orderNumber = (await readDocument(counterRef, transaction))?.nextNumber ?? FIRST_ORDER_NUMBER;
  transaction.set(counterRef, { nextNumber: orderNumber + 1 });
  return orderNumber;
}
