import type { Project } from '@tafaddal/domain';
import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import type { Stored } from '@server/infrastructure/firestore/read';
import {
  getCollection,
  type CollectionDefinition,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import type { Settings } from '@server/infrastructure/settings';
import type { ErasureSubject } from './tasks';

export interface ErasureContext extends ErasureSubject {
  projectRef: DocumentRef<Project>;
  now: Date;
  settings: Settings;
}

export interface ErasureRule {
  /** The few documents that `eraseCustomer` deletes in its own transaction, because new data could attach to them. */
  findRoots?(context: ErasureContext, transaction: Transaction): Promise<DocumentReference[]> | DocumentReference[];
  /** Runs afterwards in a task, so it must be idempotent. */
  purge?(context: ErasureContext): Promise<void>;
}

/** The rule for a project's collection whose documents have a `conversationId`. By default it deletes them. */
export function purgeByConversation<Data extends DocumentData>(
  collection: CollectionDefinition<Data>,
  purgeDocument: (document: Stored<Data>, context: ErasureContext) => Promise<unknown> = ({ ref }) => ref.delete(),
): ErasureRule {
  return {
    async purge(context) {
      for (const { id } of context.conversations) {
        const documents = getCollection(context.projectRef, collection).where('conversationId', '==', id);
        await processDocuments(documents, (document) => purgeDocument(document, context));
      }
    },
  };
}
