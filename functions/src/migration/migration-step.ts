import type { Project } from '@tafaddal/domain';
import type { DocumentData, Query, Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { EncryptionSettings } from '@server/infrastructure/encryption';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';

export interface MigrationDependencies extends Pick<Dependencies, 'db' | 'clock'> {
  settings: EncryptionSettings;
}

interface StepContext extends MigrationDependencies {
  /** As it was read before the project's first step. */
  project: Stored<Project>;
}

interface StepDefinition<Data extends DocumentData> {
  name: string;
  /** The project's candidate documents. Firestore cannot query for a missing field, so `isOutdated` selects them. */
  createQuery(context: StepContext): Query<Data, Data>;
  /** Must be false after `migrateDocument`, and for every document that the current functions create. */
  isOutdated(document: Stored<Data>): boolean;
  migrateDocument(context: StepContext & { transaction: Transaction; now: Date }, document: Stored<Data>): unknown;
}

export interface MigrationStep {
  name: string;
  run(context: StepContext, onDocument: (isChanged: boolean) => void): Promise<void>;
}

/** `migrateDocument` gets the document as its own transaction reads it, so it overwrites no concurrent change. */
export function defineMigrationStep<Data extends DocumentData>(step: StepDefinition<Data>): MigrationStep {
  const migrateCandidate = (context: StepContext, { ref }: Stored<Data>): Promise<boolean> =>
    context.db.runTransaction(async (transaction) => {
      const document = await readDocument(ref, transaction);
      if (!document || !step.isOutdated(document)) return false;
      await step.migrateDocument({ ...context, transaction, now: context.clock.now() }, document);
      return true;
    });

  return {
    name: step.name,
    run: (context, onDocument) =>
      processDocuments(step.createQuery(context), async (candidate) =>
        onDocument(step.isOutdated(candidate) && (await migrateCandidate(context, candidate))),
      ),
  };
}
