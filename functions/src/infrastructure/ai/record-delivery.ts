import type { AiDelivery, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { AI_REQUESTS } from '../firestore/collections';
import { getDocumentRef, type DocumentRef } from '../firestore/references';

/** Logs what became of a request's answer. `aiRequestId` is undefined for a message that no answer produced. */
export function recordAiDelivery(
  transaction: Transaction,
  projectRef: DocumentRef<Project>,
  aiRequestId: string | undefined,
  delivery: AiDelivery,
): void {
  if (aiRequestId) transaction.update(getDocumentRef(projectRef, AI_REQUESTS, aiRequestId), { delivery });
}
